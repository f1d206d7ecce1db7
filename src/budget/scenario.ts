import { indexEdits } from './edits';
import type { Ledger } from './month';
import { termsIn } from './terms';
import type { Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';
import type { Scenario, ScenarioAdjustment } from '../types/scenario';

function adjusted(item: RecurringItem, adjustment?: ScenarioAdjustment): RecurringItem[] {
  if (adjustment?.enabled === false) return [];
  const amountCents = adjustment?.overrideAmountCents;
  if (amountCents === undefined) return [item];
  const changes = item.changes.map((change) => ({ ...change, amountCents }));
  return [{ ...item, amountCents, changes }];
}

/** Whether `item` already has `amountCents` in `thisMonth` and in every later step. */
export function isRedundantOverride(
  item: RecurringItem,
  amountCents: number,
  thisMonth: Month,
): boolean {
  const laterSteps = item.changes.filter(({ from }) => from > thisMonth);
  return [termsIn(item, thisMonth), ...laterSteps].every(
    (terms) => terms.amountCents === amountCents,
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

  // An override replaces every payment, also those that the user changed one by one.
  const edits = indexEdits(
    real.edits.all.filter(
      ({ itemId, deleted }) => deleted || byItem.get(itemId)?.overrideAmountCents === undefined,
    ),
  );

  return {
    edits,
    items: [
      ...base.flatMap((item) => adjusted(item, byItem.get(item.id))),
      ...adjustments.flatMap((own) => (own.ownItem ? adjusted(own.ownItem, own) : [])),
    ],
  };
}
