// Books a range of months faster than `bookMonth` would, by reusing the months that repeat.
import { getCalendarMonth, getMonthIndex, listMonthsFrom } from './calendar';
import { type CompiledItem, compileItem } from './compiledItem';
import { type Entry, forEachEntry, sumEntries } from './entries';
import { getCycleLength, isDayBased, isOneOff } from './interval';
import type { Ledger, MonthTotals } from './month';
import { findPreviousDueIndex } from './schedule';
import type { Day, Month } from '../types/calendar';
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

/** Calls `visit` with each date that `item` names. Only these interrupt the repetition. */
function forEachEventDate(
  { item, paymentOverrides, shareOverrides }: CompiledItem,
  visit: (date: Day | Month | undefined) => void,
) {
  visit(item.startDate);
  visit(item.end?.date);
  item.amounts.forEach(({ from }) => visit(from));
  item.payers.forEach(({ from }) => visit(from));
  item.schedules.forEach(({ from, value }) => [from, value.anchorDate].forEach(visit));
  item.pauses.forEach(({ from, to, formerEnd }) => [from, to, formerEnd?.date].forEach(visit));
  paymentOverrides?.forEach(({ dueDate }, key) => [key, dueDate].forEach(visit));
  shareOverrides?.forEach((_, month) => visit(month));
}

/** The position of the month `index` in the item's cycle, if all its schedules agree on it. */
function findCyclePosition({ periods }: CompiledItem, index: number): number | undefined {
  const positions = periods.map(({ grid }) => index - findPreviousDueIndex(grid, index));
  return positions.every((position) => position === positions[0]) ? positions[0] : undefined;
}

/**
 * For each month of the range, the distance to an earlier one with the same amounts and payers, or
 * 0. A month repeats the one a period earlier unless an event falls into either period. Between the
 * second and the last month of a cycle, it repeats the previous one unless either has an event.
 */
function listRepeatDistances(compiled: CompiledItem, firstIndex: number, monthCount: number) {
  const distances = new Array<number>(monthCount).fill(0);
  const period = getItemPeriod(compiled.item);
  if (!period) return distances;

  const eventOffsets: number[] = [];
  const minMonth = getCalendarMonth(firstIndex - Math.min(period, monthCount)).month;
  forEachEventDate(compiled, (date) => {
    if (date && date >= minMonth) eventOffsets.push(getMonthIndex(date) - firstIndex);
  });
  const clearAfterEvents = (count: number) =>
    eventOffsets.forEach((offset) =>
      distances.fill(0, Math.max(offset, 0), Math.max(offset + count, 0)),
    );

  distances.fill(period, period);
  clearAfterEvents(2 * period);
  const firstPosition = period > 3 ? findCyclePosition(compiled, firstIndex) : undefined;
  if (firstPosition === undefined) return distances;
  for (let offset = 1; offset < monthCount; offset += 1) {
    const position = (firstPosition + offset) % period;
    if (position > 1 && position < period - 1) distances[offset] = 1;
  }
  clearAfterEvents(2);
  return distances;
}

/**
 * Returns `summarize(entries)` for each month of the range, without deleted entries. Months that
 * repeat share one result, so `summarize` must depend only on amounts and payers.
 */
export function mapItemMonths<Result extends number | object>(
  item: RecurringItem,
  { firstMonth, monthCount }: MonthRange,
  roundingUnit: number,
  summarize: (entries: Entry[]) => Result,
): Result[] {
  const compiled = compileItem(item);
  const firstIndex = getMonthIndex(firstMonth);
  const distances = listRepeatDistances(compiled, firstIndex, monthCount);
  const results: Result[] = [];
  let entries: Entry[] = [];
  function addEntry(entry: Entry): void {
    if (!entry.isDeleted) entries.push(entry);
  }
  for (let offset = 0; offset < monthCount; offset += 1) {
    const distance = distances[offset];
    let result = distance ? results[offset - distance] : undefined;
    if (result === undefined) {
      entries = [];
      forEachEntry(compiled, getCalendarMonth(firstIndex + offset), roundingUnit, addEntry);
      result = summarize(entries);
    }
    results.push(result);
  }
  return results;
}

/** The income and the expenses of each month of a range. */
type MonthSums = Record<ItemKind, number[]>;

export const createMonthSums = ({ monthCount }: MonthRange): MonthSums => ({
  income: new Array<number>(monthCount).fill(0),
  expense: new Array<number>(monthCount).fill(0),
});

export function toMonthTotals(sums: MonthSums, range: MonthRange): MonthTotals[] {
  return listMonthsFrom(range.firstMonth, range.monthCount).map((month, index) => {
    const incomeCents = sums.income[index] ?? 0;
    const expenseCents = sums.expense[index] ?? 0;
    return { month, incomeCents, expenseCents, availableCents: incomeCents - expenseCents };
  });
}

/** The totals that `bookMonth` gives for each month of `range`. */
export function listMonthTotals({ items, roundingUnit }: Ledger, range: MonthRange): MonthTotals[] {
  const sums = createMonthSums(range);
  for (const item of items) {
    const kindSums = sums[item.kind];
    mapItemMonths(item, range, roundingUnit, sumEntries).forEach((cents, index) => {
      kindSums[index] = (kindSums[index] ?? 0) + cents;
    });
  }
  return toMonthTotals(sums, range);
}
