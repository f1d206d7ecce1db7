import { createHistory, getChangeAt } from './history';
import type { Ledger } from './month';
import type { Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';
import type { Scenario, ScenarioAdjustment } from '../types/scenario';

/** A scenario's override replaces every payment, also those that the user changed one by one. */
const omitAmounts = <Override>(overrides: Record<string, Override> = {}) =>
  Object.fromEntries(
    Object.entries(overrides).map(([key, override]) => [
      key,
      { ...override, amountCents: undefined },
    ]),
  );

function adjusted(item: RecurringItem, adjustment?: ScenarioAdjustment): RecurringItem[] {
  if (adjustment?.enabled === false) return [];
  const amountCents = adjustment?.overrideAmountCents;
  if (amountCents === undefined) return [item];
  return [
    {
      ...item,
      amounts: createHistory(amountCents),
      paymentOverrides: omitAmounts(item.paymentOverrides),
      shareOverrides: omitAmounts(item.shareOverrides),
    },
  ];
}

/** Whether `item` already has `amountCents` in `thisMonth` and in every later step. */
export function isRedundantOverride(
  item: RecurringItem,
  amountCents: number,
  thisMonth: Month,
): boolean {
  const laterChanges = item.amounts.filter(({ from }) => from > thisMonth);
  return [getChangeAt(item.amounts, thisMonth), ...laterChanges].every(
    ({ value }) => value === amountCents,
  );
}

/** A scenario as something that the month generator can book. The real ledger is only read. */
export function scenarioLedger(
  real: Ledger,
  scenario: Scenario,
  allAdjustments: readonly ScenarioAdjustment[],
): Ledger {
  const adjustments = allAdjustments.filter(({ scenarioId }) => scenarioId === scenario.id);
  const byItem = new Map(adjustments.map((adjustment) => [adjustment.itemId, adjustment]));
  const base = scenario.includesRealItems ? real.items : [];

  return {
    ...real,
    items: [
      ...base.flatMap((item) => adjusted(item, byItem.get(item.id))),
      ...adjustments.flatMap((own) => (own.ownItem ? adjusted(own.ownItem, own) : [])),
    ],
  };
}
