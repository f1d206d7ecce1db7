// Compares an item before and after an edit, to find what the edit changes in months up to today.

import {
  calendarMonth,
  getLaterMonth,
  listMonths,
  monthIndex,
  monthOf,
  shiftMonth,
} from './calendar';
import { type EntryEdits, NO_EDITS } from './edits';
import { type BookedEntry, itemEntriesIn } from './entries';
import { bookMonth } from './month';
import { endsBeforeMonth, firstMonthOf, firstMonthUnder } from './terms';
import type { Day, Month } from '../types/calendar';
import type { Pause, RecurringItem, Terms } from '../types/item';

export interface Revision {
  before: RecurringItem;
  after: RecurringItem;
}

interface RemovedEntries {
  entryCount: number;
  from: Month;
  to: Month;
  /** The `EditScope.scheduleFrom` with which none of the entries is removed. */
  scheduleFrom: Month;
}

function listEntries(item: RecurringItem, month: Month, edits = NO_EDITS): BookedEntry[] {
  return itemEntriesIn(item, calendarMonth(monthIndex(month)), edits);
}

/** Whether the revision changes the available amount of any month before `thisMonth`. */
export function changesPastTotals({ before, after }: Revision, thisMonth: Month): boolean {
  const getAvailableCents = (item: RecurringItem, month: Month) =>
    bookMonth({ items: [item], edits: NO_EDITS }, month).availableCents;
  const [firstMonth = thisMonth] = [firstMonthOf(before), firstMonthOf(after)].sort();
  return listMonths(firstMonth, thisMonth).some(
    (month) => getAvailableCents(before, month) !== getAvailableCents(after, month),
  );
}

/**
 * Finds the entries due by `today` that disappear because they precede `edited.startDate`.
 * An entry that only moves to another day of its month does not count.
 */
export function findRemovedEntries(
  { before, after }: Revision,
  edited: Terms,
  edits: EntryEdits,
  today: Day,
): RemovedEntries | undefined {
  const months = listMonths(firstMonthOf(before), shiftMonth(monthOf(today), 1));
  const removed = months
    .filter((month) => month <= monthOf(edited.startDate))
    .flatMap((month) => {
      const previous = listEntries(before, month, edits);
      const removedCount = previous.length - listEntries(after, month).length;
      return previous.slice(0, Math.max(removedCount, 0));
    })
    .filter(({ deleted, dueDate }) => !deleted && dueDate <= today && dueDate < edited.startDate)
    .filter(({ dueDate }) => after.endDate === undefined || dueDate <= after.endDate);

  const first = removed.at(0);
  const last = removed.at(-1);
  if (!first || !last) return undefined;
  return {
    entryCount: removed.length,
    from: first.month,
    to: last.month,
    scheduleFrom: getLaterMonth(shiftMonth(last.month, 1), firstMonthUnder(after, edited)),
  };
}

/** Finds the months before `thisMonth` that get entries because an ended item continues. */
export function findRestartGap(
  { before, after }: Revision,
  thisMonth: Month,
): Required<Pause> | undefined {
  if (before.endDate === undefined || endsBeforeMonth(after, thisMonth)) return undefined;

  const endMonth = monthOf(before.endDate);
  const from = listEntries(before, endMonth).length > 0 ? shiftMonth(endMonth, 1) : endMonth;
  const addsEntries = listMonths(from, thisMonth).some(
    (month) => listEntries(after, month).length > 0,
  );
  return addsEntries ? { from, to: shiftMonth(thisMonth, -1) } : undefined;
}
