// Books a range of months faster than `bookMonth` would, by reusing the months that repeat.
import { getCalendarMonth, getMonthIndex, listMonthsFrom } from './calendar';
import { sumBy } from './collections';
import { type Entry, listEntries } from './entries';
import { getCycleLength, isDayBased, isOneOff } from './interval';
import type { Ledger, MonthTotals } from './month';
import type { Month } from '../types/calendar';
import type { ItemKind, RecurringItem } from '../types/item';
import type { Schedule } from '../types/schedule';

interface MonthRange {
  firstMonth: Month;
  monthCount: number;
}

/** The cycle in months, or `undefined` if the schedule's months do not repeat with it. */
function getPeriod(schedule: Schedule): number | undefined {
  const isPeriodic = !isDayBased(schedule) && !isOneOff(schedule) && !schedule.months;
  return isPeriodic ? getCycleLength(schedule) : undefined;
}

function getItemPeriod({ schedules, end }: RecurringItem): number | undefined {
  const period = getPeriod(schedules[0].value);
  const hasOnePeriod = schedules.every(({ value }) => getPeriod(value) === period);
  return hasOnePeriod && !end?.paymentCount ? period : undefined;
}

/** The indexes of the months that any field of `item` names. Only these interrupt the repetition. */
function listEventIndexes(item: RecurringItem, minMonth: Month): number[] {
  const dates = [item.startDate, item.end?.date, ...Object.keys(item.shareOverrides ?? {})];
  for (const { from, value } of item.schedules) dates.push(from, value.anchorDate);
  for (const { from } of item.amounts) dates.push(from);
  for (const { from } of item.payers) dates.push(from);
  for (const { from, to, formerEnd } of item.pauses) dates.push(from, to, formerEnd?.date);
  for (const [key, { dueDate }] of Object.entries(item.paymentOverrides ?? {})) {
    dates.push(key, dueDate);
  }
  return dates.flatMap((date) => (date && date >= minMonth ? getMonthIndex(date) : []));
}

/**
 * Returns `summarize(entries)` for each month of the range, without deleted entries. A month reuses
 * the result from one period earlier unless an event falls into either period, so `summarize` must
 * depend only on amounts and payers.
 */
export function mapItemMonths<Result extends number | object>(
  item: RecurringItem,
  { firstMonth, monthCount }: MonthRange,
  roundingUnit: number,
  summarize: (entries: Entry[]) => Result,
): Result[] {
  const firstIndex = getMonthIndex(firstMonth);
  const period = Math.min(getItemPeriod(item) ?? monthCount, monthCount);
  const isRepeated = new Array<boolean>(monthCount).fill(false).fill(true, period);
  for (const index of listEventIndexes(item, getCalendarMonth(firstIndex - period).month)) {
    const offset = index - firstIndex;
    isRepeated.fill(false, Math.max(offset, 0), offset + 2 * period);
  }

  const summarizeMonth = (index: number) =>
    summarize(
      listEntries(item, getCalendarMonth(index), roundingUnit).filter((entry) => !entry.isDeleted),
    );
  const results: Result[] = [];
  for (let offset = 0; offset < monthCount; offset += 1) {
    const repeated = isRepeated[offset] ? results[offset - period] : undefined;
    results.push(repeated ?? summarizeMonth(firstIndex + offset));
  }
  return results;
}

export function createEmptyTotals({ firstMonth, monthCount }: MonthRange): MonthTotals[] {
  return listMonthsFrom(firstMonth, monthCount).map((month) => ({
    month,
    incomeCents: 0,
    expenseCents: 0,
    availableCents: 0,
  }));
}

/** Mutates `totals`. */
export function addToTotals(totals: MonthTotals, kind: ItemKind, cents: number): void {
  if (kind === 'income') totals.incomeCents += cents;
  else totals.expenseCents += cents;
  totals.availableCents = totals.incomeCents - totals.expenseCents;
}

export const sumEntries = (entries: readonly Entry[]): number =>
  sumBy(entries, ({ amountCents }) => amountCents);

/** The totals that `bookMonth` gives for each month of `range`. */
export function listMonthTotals({ items, roundingUnit }: Ledger, range: MonthRange): MonthTotals[] {
  const months = createEmptyTotals(range);
  for (const item of items) {
    const amounts = mapItemMonths(item, range, roundingUnit, sumEntries);
    months.forEach((totals, index) => addToTotals(totals, item.kind, amounts[index] ?? 0));
  }
  return months;
}
