import { calendarMonth, monthIndex } from './calendar';
import type { EntryEdits } from './edits';
import { itemEntriesIn } from './entries';
import type { RegularEntry } from '../types/entry';
import type { RecurringItem } from '../types/item';

interface EditConflicts {
  /** Overrides and tombstones whose entry would no longer exist. */
  stranded: RegularEntry[];
  /** Overridden amounts that would turn from a payment into a share, or the other way round. */
  reinterpreted: RegularEntry[];
}

/** The user's changes to single entries that saving an item would affect. */
export function editConflicts(
  before: RecurringItem,
  after: RecurringItem,
  edits: EntryEdits,
): EditConflicts {
  const conflicts: EditConflicts = { stranded: [], reinterpreted: [] };
  for (const edit of edits.all) {
    if (edit.itemId !== before.id) continue;
    const calendar = calendarMonth(monthIndex(edit.month));
    const [was, is] = [before, after].map((item) =>
      itemEntriesIn(item, calendar, edits).find(({ id }) => id === edit.id),
    );
    if (!was) continue;
    if (!is) conflicts.stranded.push(edit);
    else if (!edit.deleted && was.spread !== is.spread) conflicts.reinterpreted.push(edit);
  }
  return conflicts;
}
