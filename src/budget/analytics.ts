import { monthsFrom, shiftMonth } from './calendar';
import { sumBy } from './collections';
import type { Entry } from './entries';
import { divideHalfUp, median, percentOf } from './money';
import { type BookedMonth, incomeShares, type MonthTotals } from './month';
import type { Month } from '../types/calendar';

const TYPICAL_MONTHS = 12;

interface MonthTrend extends MonthTotals {
  /** Expenses less the median of the twelve months before. Absent where there are none. */
  deviationCents?: number;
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
  ownerIdOf: (entry: Entry) => string,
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
