import { ascending, groupBy, type NonEmpty, sumBy } from './collections';
import { type Entry, listEntryPayments } from './entries';
import { getCycleLength } from './interval';
import type { BookedMonth } from './month';
import { LAST_DAY } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** All that one item books in one month. */
export interface ItemMonth {
  item: RecurringItem;
  entries: NonEmpty<Entry>;
  /** The first due date in the month. A share outside its due month has none. */
  dueDate?: Day;
  cents: number;
}

export function toItemMonth(entries: NonEmpty<Entry>): ItemMonth {
  return {
    item: entries[0].item,
    entries,
    dueDate: listEntryPayments(entries[0])[0]?.dueDate,
    cents: sumBy(entries, (entry) => entry.amountCents),
  };
}

const byItem = (entries: readonly Entry[]) => groupBy(entries, (entry) => entry.item.id);

/** One row for each item, by due date. Shares of bills that fall in other months come last. */
export function itemMonthsOf(entries: readonly Entry[]): ItemMonth[] {
  return Array.from(byItem(entries).values(), toItemMonth).sort(
    (a, b) => ascending(a.dueDate ?? LAST_DAY, b.dueDate ?? LAST_DAY) || b.cents - a.cents,
  );
}

interface ItemChange {
  item: RecurringItem;
  beforeCents: number;
  afterCents: number;
  cents: number;
}

/** The cents that a cycle's last month takes are no news. */
function differsOnlyByRemainder(a: Entry | undefined, b: Entry | undefined): boolean {
  return (
    a?.basis === 'share' &&
    b?.basis === 'share' &&
    a.payment.amountCents === b.payment.amountCents &&
    Math.abs(a.amountCents - b.amountCents) < getCycleLength(a.payment.schedule)
  );
}

/** The items that book another amount than in the month before, largest change first. */
export function changesBetween(before: BookedMonth, after: BookedMonth): ItemChange[] {
  const earlier = byItem([...before.income, ...before.expenses]);
  const later = byItem([...after.income, ...after.expenses]);
  if (earlier.size === 0) return [];

  const changes: ItemChange[] = [];
  for (const [id, [{ item }]] of new Map([...earlier, ...later])) {
    const [was = [], is = []] = [earlier.get(id), later.get(id)];
    const beforeCents = sumBy(was, (entry) => entry.amountCents);
    const afterCents = sumBy(is, (entry) => entry.amountCents);
    if (beforeCents === afterCents || differsOnlyByRemainder(was[0], is[0])) continue;
    changes.push({ item, beforeCents, afterCents, cents: afterCents - beforeCents });
  }
  return changes.sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents));
}
