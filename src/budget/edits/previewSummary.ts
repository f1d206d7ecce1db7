// Reduces an edit's preview to the few rows that a sheet can show.
import type { DroppedChanges } from './droppedChanges';
import { type ExactMonthRun, type MonthRun, type PaymentDiff, previewEdit } from './preview';
import type { Day, Month } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { getMonth, countMonthsBetween, shiftMonth } from '../calendar';
import { pickEarlier, pickLater, sumBy } from '../collections';

const MAX_PAYMENT_ROWS = 3;
const MAX_MONTH_ROWS = 4;

interface SummaryRun extends MonthRun {
  /** Whether some of its months differ from its amounts by a rounding remainder. */
  omitsRemainder?: boolean;
}

interface EditSummary {
  /** Of the earliest differences, the first changed, the first removed and the first added one. */
  payments: PaymentDiff[];
  /** The first changed runs, between the unchanged ones that lead up to them and follow them. */
  months: SummaryRun[];
  hasLaterChanges: boolean;
  /** The number of months before the current one that book another amount. */
  changedPastMonthCount: number;
  dropped: DroppedChanges;
}

const getDiffType = ({ before, after }: PaymentDiff) =>
  before && after ? 'changed' : before ? 'removed' : 'added';

function countMonthsBefore({ from, to }: MonthRun, month: Month): number {
  const end = to ? pickEarlier(shiftMonth(to, 1), month) : month;
  return Math.max(countMonthsBetween(from, end), 0);
}

const subtractRemainders = (run: ExactMonthRun) => ({
  beforeCents: run.beforeCents - run.beforeRemainderCents,
  afterCents: run.afterCents - run.afterRemainderCents,
});

/** Merges adjacent runs that differ only by their remainders. A single run keeps its amounts. */
function mergeRemainderRuns(runs: readonly ExactMonthRun[]): SummaryRun[] {
  const merged: SummaryRun[] = [];
  let lastShares: ReturnType<typeof subtractRemainders> | undefined;
  for (const run of runs) {
    const { from, to, beforeCents, afterCents } = run;
    const shares = subtractRemainders(run);
    const hasSameShares =
      lastShares?.beforeCents === shares.beforeCents && lastShares.afterCents === shares.afterCents;
    const continued = hasSameShares ? merged.pop() : undefined;
    merged.push(
      continued
        ? { from: continued.from, to, ...shares, omitsRemainder: true }
        : { from, to, beforeCents, afterCents },
    );
    lastShares = shares;
  }
  return merged;
}

/** Returns the part of `runs` from `month` on. */
function sliceRuns(runs: readonly ExactMonthRun[], month: Month): ExactMonthRun[] {
  return runs
    .filter(({ to }) => !to || to >= month)
    .map((run) => ({ ...run, from: pickLater(run.from, month) }));
}

export function summarizeEdit(
  before: RecurringItem,
  after: RecurringItem,
  today: Day,
  roundingUnit: number,
): EditSummary {
  const { payments, months, dropped } = previewEdit(before, after, today, roundingUnit);
  const thisMonth = getMonth(today);
  const isBooked = (run: MonthRun) => run.beforeCents > 0 || run.afterCents > 0;
  const isChanged = (run: MonthRun) =>
    run.beforeCents !== run.afterCents || before.kind !== after.kind;

  const changedRuns = months.filter(isBooked).filter(isChanged);
  const firstMonth = pickEarlier(changedRuns[0]?.from ?? thisMonth, thisMonth);
  const bookedRuns = mergeRemainderRuns(sliceRuns(months, firstMonth)).filter(isBooked);
  const runs = bookedRuns.filter(isChanged);
  const previous = bookedRuns[bookedRuns.findIndex(isChanged) - 1];
  const next = bookedRuns[bookedRuns.findLastIndex(isChanged) + 1];
  if (next && runs.length > 0) runs.push(next);
  if (previous) runs.unshift(previous);

  return {
    payments: payments
      .slice(0, MAX_PAYMENT_ROWS)
      .filter((diff, index, diffs) => diffs.map(getDiffType).indexOf(getDiffType(diff)) === index),
    months: runs.slice(0, MAX_MONTH_ROWS),
    hasLaterChanges: runs.slice(MAX_MONTH_ROWS).some(isChanged),
    changedPastMonthCount: sumBy(changedRuns, (run) => countMonthsBefore(run, thisMonth)),
    dropped,
  };
}
