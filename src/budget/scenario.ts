import { buildHistory, getChangeAt } from './history';
import { calculateProportion } from './money';
import type { Ledger } from './month';
import { getPaymentRate } from './rates';
import { MAX_AMOUNT_CENTS } from '../constants/limits';
import type { PaymentKey, RecurringItem } from '../types/item';
import type { Scenario, ScenarioAdjustment } from '../types/scenario';
import type { Schedule } from '../types/schedule';

/** A scenario's override replaces every payment, also those that the user changed one by one. */
const omitAmounts = <Override>(overrides: Record<string, Override> = {}) =>
  Object.fromEntries(
    Object.entries(overrides).map(([key, override]) => [
      key,
      { ...override, amountCents: undefined },
    ]),
  );

/** The amount per payment of `to` that has the monthly value of `cents` per payment of `from`. */
function convertAmount(cents: number, from: Schedule, to: Schedule, roundingUnit: number): number {
  const [fromRate, toRate] = [getPaymentRate(from), getPaymentRate(to)];
  const numerator = fromRate.paymentCount * toRate.monthCount;
  const denominator = fromRate.monthCount * toRate.paymentCount;
  // A one-off has no monthly value.
  if (numerator === denominator || numerator === 0 || denominator === 0) return cents;
  const units = Math.max(calculateProportion(cents, numerator, denominator * roundingUnit), 1);
  return Math.min(units * roundingUnit, MAX_AMOUNT_CENTS);
}

/** The override per payment of `schedule`, or `undefined` if `adjustment` has none. */
export function findOverrideCents(
  adjustment: ScenarioAdjustment | undefined,
  schedule: Schedule,
  roundingUnit: number,
): number | undefined {
  const { overrideAmountCents: cents, overrideSchedule = schedule } = adjustment ?? {};
  return cents && convertAmount(cents, overrideSchedule, schedule, roundingUnit);
}

function applyAdjustment(
  item: RecurringItem,
  adjustment: ScenarioAdjustment | undefined,
  roundingUnit: number,
): RecurringItem[] {
  if (adjustment?.enabled === false) return [];
  const changes = item.schedules.flatMap(({ from, value: schedule }) => {
    const value = findOverrideCents(adjustment, schedule, roundingUnit);
    return value ? { from, value } : [];
  });
  if (changes.length === 0) return [item];
  return [
    {
      ...item,
      amounts: buildHistory(item.amounts[0], changes),
      paymentOverrides: omitAmounts(item.paymentOverrides),
      shareOverrides: omitAmounts(item.shareOverrides),
    },
  ];
}

/** Whether `item` already has `amountCents` at the payment `key` and at every later one. */
export function isRedundantOverride(
  item: RecurringItem,
  amountCents: number,
  key: PaymentKey,
): boolean {
  const laterChanges = item.amounts.filter(({ from }) => from > key);
  return [getChangeAt(item.amounts, key), ...laterChanges].every(
    ({ value }) => value === amountCents,
  );
}

/** Applies the adjustments of `scenario` to a copy of `real`. */
export function createScenarioLedger(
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
      ...base.flatMap((item) => applyAdjustment(item, byItem.get(item.id), real.roundingUnit)),
      ...adjustments.flatMap((own) =>
        own.ownItem ? applyAdjustment(own.ownItem, own, real.roundingUnit) : [],
      ),
    ],
  };
}
