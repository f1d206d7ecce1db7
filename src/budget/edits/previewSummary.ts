// Reduces an edit's preview to the few rows that a sheet can show.
import { type DroppedChanges, type MonthRun, type PaymentDiff, previewEdit } from './preview';
import type { Day, Month } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { getMonth, countMonthsBetween, shiftMonth } from '../calendar';
import { pickEarlier, pickLater, sumBy } from '../collections';

const MAX_PAYMENT_ROWS = 3;
const MAX_MONTH_ROWS = 4;

interface EditSummary {
  /** Of the earliest differences, the first changed, the first removed and the first added one. */
  payments: PaymentDiff[];
  /** The first changed runs, between the unchanged ones that lead up to them and follow them. */
  months: MonthRun[];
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

export function summarizeEdit(
  before: RecurringItem,
  after: RecurringItem,
  today: Day,
  roundingUnit: number,
): EditSummary {
  const { payments, months, dropped } = previewEdit(before, after, today, roundingUnit);
  const thisMonth = getMonth(today);
  const bookedRuns = months.filter((run) => run.beforeCents > 0 || run.afterCents > 0);
  const isChanged = (run: MonthRun) =>
    run.beforeCents !== run.afterCents || before.kind !== after.kind;

  const firstIndex = bookedRuns.findIndex(isChanged);
  const runs = bookedRuns.filter(isChanged);
  const next = bookedRuns[bookedRuns.findLastIndex(isChanged) + 1];
  if (next && runs.length > 0) runs.push(next);
  const previous = bookedRuns[firstIndex - 1];
  if (previous?.to && previous.to >= thisMonth) {
    runs.unshift({ ...previous, from: pickLater(previous.from, thisMonth) });
  }

  return {
    payments: payments
      .slice(0, MAX_PAYMENT_ROWS)
      .filter((diff, index, diffs) => diffs.map(getDiffType).indexOf(getDiffType(diff)) === index),
    months: runs.slice(0, MAX_MONTH_ROWS),
    hasLaterChanges: runs.slice(MAX_MONTH_ROWS).some(isChanged),
    changedPastMonthCount: sumBy(runs.filter(isChanged), (run) =>
      countMonthsBefore(run, thisMonth),
    ),
    dropped,
  };
}
