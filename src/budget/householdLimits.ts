import { indexById, sumBy } from './collections';
import { countPaymentsPerCycle, getCycleLength, isDayBased } from './interval';
import { memoizeByIdentity } from './memoize';
import {
  HOUSEHOLD_LIMITS,
  LIMIT_NAMES,
  type LimitName,
  MAX_STORED_BYTES,
} from '../constants/limits';
import type { Household } from '../types/household';
import type { RecurringItem } from '../types/item';
import type { Schedule } from '../types/schedule';

const MAX_MONTH_LENGTH = 31;

const maxBy = <Row>(rows: readonly Row[], getValue: (row: Row) => number) =>
  rows.reduce((max, row) => Math.max(max, getValue(row)), 0);

const countPeakMonthlyPayments = (schedule: Schedule) =>
  isDayBased(schedule)
    ? Math.ceil(MAX_MONTH_LENGTH / getCycleLength(schedule))
    : countPaymentsPerCycle(schedule);

/** Returns upper bounds: the item's highest amount on its most frequent schedule, in every month. */
const measureItem = memoizeByIdentity((item: RecurringItem) => {
  const { schedules, amounts, payers, shared, pauses, paymentOverrides, shareOverrides } = item;
  const monthlyPaymentCount = maxBy(schedules, ({ value }) => countPeakMonthlyPayments(value));
  const overrides = [
    ...Object.values(paymentOverrides ?? {}),
    ...Object.values(shareOverrides ?? {}),
  ];
  return {
    monthlyPaymentCount,
    changeCount:
      pauses.length + sumBy([schedules, amounts, payers, shared], (history) => history.length - 1),
    yearlyCents:
      maxBy(amounts, ({ value }) => value) * monthlyPaymentCount * 12 +
      sumBy(overrides, ({ amountCents = 0 }) => amountCents),
  };
});

/** The UTF-8 length of `row` as JSON, with its separating comma. */
const measureRow = memoizeByIdentity((row: object) => ({
  byteCount: new TextEncoder().encode(JSON.stringify(row)).length + 1,
}));

function sumScenarioOverrides({ recurringItems, scenarioAdjustments }: Household): number {
  const itemsById = indexById(recurringItems);
  return sumBy(scenarioAdjustments, ({ itemId = '', overrideAmountCents = 0 }) => {
    const item = itemsById.get(itemId);
    return item ? overrideAmountCents * measureItem(item).monthlyPaymentCount * 12 : 0;
  });
}

/** An upper bound of the payments that `items` have in one month. */
export const countMonthlyPayments = (items: readonly RecurringItem[]): number =>
  sumBy(items, (item) => measureItem(item).monthlyPaymentCount);

function measureHousehold(household: Household): Record<LimitName, number> {
  const { recurringItems, categories, scenarios, scenarioAdjustments } = household;
  const scenarioItems = scenarioAdjustments.flatMap(({ ownItem }) => ownItem ?? []);
  const items = [...recurringItems, ...scenarioItems];
  const rows = Object.values<object | object[]>({ ...household }).flat();
  return {
    itemCount: items.length,
    categoryCount: categories.length,
    scenarioCount: scenarios.length,
    itemChangeCount: maxBy(items, (item) => measureItem(item).changeCount),
    monthlyPaymentCount: countMonthlyPayments(items),
    yearlyCents:
      sumBy(items, (item) => measureItem(item).yearlyCents) + sumScenarioOverrides(household),
    byteCount: sumBy(rows, (row) => measureRow(row).byteCount),
  };
}

const listExceededLimits = (usage: Record<LimitName, number>) =>
  LIMIT_NAMES.filter((name) => usage[name] > HOUSEHOLD_LIMITS[name]);

/** The first of `HOUSEHOLD_LIMITS` that `household` exceeds. Unchanged rows are measured once. */
export const findExceededLimit = (household: Household): LimitName | undefined =>
  listExceededLimits(measureHousehold(household))[0];

/**
 * A limit that `previous` already exceeds is ignored, so that older stored data stays editable.
 * Such data still cannot grow past `MAX_STORED_BYTES`, so that it stays exportable.
 */
export function findNewlyExceededLimit(
  previous: Household,
  next: Household,
): LimitName | undefined {
  const usage = measureHousehold(next);
  const exceededLimits = listExceededLimits(usage);
  if (exceededLimits.length === 0) return undefined;
  const previousUsage = measureHousehold(previous);
  if (usage.byteCount > Math.max(previousUsage.byteCount, MAX_STORED_BYTES)) return 'byteCount';
  return exceededLimits.find((limit) => previousUsage[limit] <= HOUSEHOLD_LIMITS[limit]);
}
