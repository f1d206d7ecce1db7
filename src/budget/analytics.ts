import { calendarMonth, firstDayOf, monthIndex, monthOf, monthsFrom, shiftMonth } from './calendar';
import { sumBy } from './collections';
import type { EntryEdits } from './edits';
import { type BookedEntry, itemEntriesIn } from './entries';
import { divideHalfUp, median, percentOf } from './money';
import { type BookedMonth, incomeShares, type Ledger, type MonthTotals } from './month';
import { nextPayment } from './payments';
import { firstMonthOf } from './terms';
import type { Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

const TYPICAL_MONTHS = 12;

interface MonthTrend extends MonthTotals {
  /** Expenses less the median of the twelve months before. Absent where there are none. */
  deviationCents?: number;
}

function firstEntryMonthOf(item: RecurringItem, edits: EntryEdits): Month | undefined {
  const start = firstMonthOf(item);
  // Shares can come before the first payment, and an item may end without ever being paid.
  const last = nextPayment(item, edits, firstDayOf(start))?.dueDate ?? item.endDate ?? start;
  for (let index = monthIndex(start); index <= monthIndex(monthOf(last)); index += 1) {
    const calendar = calendarMonth(index);
    if (itemEntriesIn(item, calendar, edits).some((entry) => !entry.deleted)) return calendar.month;
  }
  return undefined;
}

/** The month of the household's first entry. */
export function firstEntryMonth({ items, edits }: Ledger): Month | undefined {
  let first: Month | undefined;
  for (const item of items) {
    if (first && firstMonthOf(item) >= first) continue;
    const own = firstEntryMonthOf(item, edits);
    if (own && (!first || own < first)) first = own;
  }
  return first;
}

export function trendOf(
  month: Month,
  firstMonth: Month,
  totalsOf: (month: Month) => MonthTotals,
): MonthTrend {
  const earlier = monthsFrom(shiftMonth(month, -TYPICAL_MONTHS), TYPICAL_MONTHS);
  const typical = median(
    earlier.filter((other) => other >= firstMonth).map((other) => totalsOf(other).expenseCents),
  );
  const totals = totalsOf(month);
  return {
    ...totals,
    deviationCents: typical === undefined ? undefined : totals.expenseCents - typical,
  };
}

/** Monthly averages over one month or more. Available is the difference of the other two. */
export function keyFigures(months: readonly MonthTotals[]) {
  const sums = {
    incomeCents: sumBy(months, (totals) => totals.incomeCents),
    expenseCents: sumBy(months, (totals) => totals.expenseCents),
  };
  const incomeCents = divideHalfUp(sums.incomeCents, months.length);
  const expenseCents = divideHalfUp(sums.expenseCents, months.length);
  return {
    incomeCents,
    expenseCents,
    availableCents: incomeCents - expenseCents,
    fixedShare: incomeShares(sums)?.fixed,
  };
}

/** Average monthly fixed costs for each category or person that has any, largest first. */
export function averageCostsBy<Owner extends { id: string }>(
  months: readonly BookedMonth[],
  owners: readonly Owner[],
  ownerIdOf: (entry: BookedEntry) => string,
) {
  const sums = new Map<string, number>();
  for (const { expenses } of months) {
    for (const entry of expenses) {
      sums.set(ownerIdOf(entry), (sums.get(ownerIdOf(entry)) ?? 0) + entry.amountCents);
    }
  }
  const total = sumBy(months, ({ expenseCents }) => expenseCents);
  return owners
    .flatMap((owner) => {
      const sum = sums.get(owner.id);
      return sum
        ? [{ owner, cents: divideHalfUp(sum, months.length), share: percentOf(sum, total) ?? 0 }]
        : [];
    })
    .sort((a, b) => b.cents - a.cents);
}
