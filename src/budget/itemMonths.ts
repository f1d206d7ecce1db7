import { ascending, groupBy, type NonEmpty, sumBy } from './collections';
import type { BookedEntry } from './entries';
import type { BookedMonth } from './month';
import type { RecurringItem } from '../types/item';

/** All that one item books in one month. */
export interface ItemMonth {
  item: RecurringItem;
  entries: NonEmpty<BookedEntry>;
  cents: number;
}

export function toItemMonth(entries: NonEmpty<BookedEntry>): ItemMonth {
  return { item: entries[0].item, entries, cents: sumBy(entries, (entry) => entry.amountCents) };
}

const byItem = (entries: readonly BookedEntry[]) => groupBy(entries, (entry) => entry.itemId);

const isOnlyAShare = ({ entries }: ItemMonth) => entries[0].paymentDates.length === 0;

/** One row for each item, by due date. Shares of bills that fall in other months come last. */
export function itemMonthsOf(entries: readonly BookedEntry[]): ItemMonth[] {
  return Array.from(byItem(entries).values(), toItemMonth).sort(
    (a, b) =>
      Number(isOnlyAShare(a)) - Number(isOnlyAShare(b)) ||
      ascending(a.entries[0].dueDate, b.entries[0].dueDate) ||
      b.cents - a.cents,
  );
}

interface ItemChange {
  item: RecurringItem;
  beforeCents: number;
  afterCents: number;
  cents: number;
}

/** The cents that a cycle's last month takes are no news. */
function differsOnlyByRemainder(a: BookedEntry | undefined, b: BookedEntry | undefined): boolean {
  return !!a && !!b && a.spread && a.terms === b.terms && !a.overridden && !b.overridden;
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
