import { countMonthsBetween, shiftMonth } from './calendar';
import { pickLater, sumBy } from './collections';
import { type Entry, getCentsPaidBy, sumEntries } from './entries';
import { divideHalfUp, calculateMedian, calculatePercent } from './money';
import { calculateIncomeShares, type Ledger, type MonthTotals } from './month';
import { createMonthSums, mapItemMonths, toMonthTotals } from './monthSeries';
import type { Month } from '../types/calendar';
import type { Person } from '../types/household';

export const REPORT_MONTH_COUNT = 12;
const BASELINE_MONTH_COUNT = 12;

export interface MonthTrend extends MonthTotals {
  /** How many of the preceding months the deviation compares with. */
  baselineMonthCount: number;
  /** Expenses less the median of those months. Undefined if there are none. */
  deviationCents: number | undefined;
}

export interface Report {
  trends: MonthTrend[];
  /** The expenses of all months of `trends`, by category id. */
  centsByCategory: Map<string, number>;
  /** The same expenses, by the id of their payer. */
  centsByPerson: Map<string, number>;
}

function createTrend(totals: MonthTotals, index: number, months: MonthTotals[]): MonthTrend {
  const baseline = months.slice(Math.max(index - BASELINE_MONTH_COUNT, 0), index);
  const medianCents = calculateMedian(baseline.map(({ expenseCents }) => expenseCents));
  return {
    ...totals,
    baselineMonthCount: baseline.length,
    deviationCents: medianCents === undefined ? undefined : totals.expenseCents - medianCents,
  };
}

const addToSum = (sums: Map<string, number>, id: string, cents: number) =>
  sums.set(id, (sums.get(id) ?? 0) + cents);

/**
 * Analyses `REPORT_MONTH_COUNT` months from `startMonth`, which must not precede `firstMonth`.
 * The months before the household's `firstMonth` are incomplete and enter no figure.
 */
export function createReport(
  { items, roundingUnit }: Ledger,
  people: readonly Person[],
  firstMonth: Month,
  startMonth: Month,
): Report {
  const baselineStart = pickLater(shiftMonth(startMonth, -BASELINE_MONTH_COUNT), firstMonth);
  const startIndex = countMonthsBetween(baselineStart, startMonth);
  const range = { firstMonth: baselineStart, monthCount: startIndex + REPORT_MONTH_COUNT };
  const sums = createMonthSums(range);
  const centsByCategory = new Map<string, number>();
  const centsByPerson = new Map<string, number>();
  const [first, second] = people;
  const summarizeEntries = (entries: Entry[]) => ({
    cents: sumEntries(entries),
    firstCents: first ? sumBy(entries, (entry) => getCentsPaidBy(entry, first.id)) : 0,
  });

  for (const item of items) {
    const kindSums = sums[item.kind];
    let cents = 0;
    let firstCents = 0;
    mapItemMonths(item, range, roundingUnit, summarizeEntries).forEach((itemMonth, index) => {
      kindSums[index] = (kindSums[index] ?? 0) + itemMonth.cents;
      if (index < startIndex) return;
      cents += itemMonth.cents;
      firstCents += itemMonth.firstCents;
    });
    if (item.kind === 'income') continue;

    addToSum(centsByCategory, item.categoryId, cents);
    if (first) addToSum(centsByPerson, first.id, firstCents);
    // The second person takes the remainder, as in Fair Split.
    if (second) addToSum(centsByPerson, second.id, cents - firstCents);
  }
  const trends = toMonthTotals(sums, range).map(createTrend).slice(startIndex);
  return { trends, centsByCategory, centsByPerson };
}

/** Monthly averages over one month or more. Available is the difference of the other two. */
export function calculateKeyFigures(months: readonly MonthTotals[]) {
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
    fixedShare: calculateIncomeShares(sums)?.fixed,
  };
}

/** The monthly average of each category or person that has a sum in a `Report`, largest first. */
export function listAverageCosts<Owner extends { id: string }>(
  owners: readonly Owner[],
  centsById: ReadonlyMap<string, number>,
) {
  const totalCents = sumBy([...centsById.values()], (cents) => cents);
  return owners
    .flatMap((owner) => {
      const sum = centsById.get(owner.id);
      if (!sum) return [];
      const cents = divideHalfUp(sum, REPORT_MONTH_COUNT);
      return [{ owner, cents, share: calculatePercent(sum, totalCents) ?? 0 }];
    })
    .sort((a, b) => b.cents - a.cents);
}
