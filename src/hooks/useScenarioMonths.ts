import { useMemo } from 'react';

import { useRootSelector, useThisMonth } from './store';
import { useMonth } from './useMonth';
import { monthsFrom } from '../budget/calendar';
import { bookMonth, pickTotals } from '../budget/month';
import { selectScenarioLedger } from '../store/selectors/scenarios';

/** The totals of `count` months from this one. Without `scenarioId`, those of the real items. */
export function useScenarioMonths(scenarioId: string | undefined, count: number) {
  const thisMonth = useThisMonth();
  const ledger = useRootSelector((state) => selectScenarioLedger(state, scenarioId));
  return useMemo(
    () => monthsFrom(thisMonth, count).map((month) => pickTotals(bookMonth(ledger, month))),
    [ledger, thisMonth, count],
  );
}

/** What a scenario leaves this month, and how much more that is than really. */
export function useScenarioOutcome(scenarioId: string) {
  const real = useMonth(useThisMonth());
  const [{ availableCents } = real] = useScenarioMonths(scenarioId, 1);
  return { availableCents, gainCents: availableCents - real.availableCents };
}
