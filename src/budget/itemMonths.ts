import { compareText, groupBy, type NonEmpty } from './collections';
import { type Entry, listEntryPayments, sumEntries } from './entries';
import type { Payment } from './payments';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** All that one item books in one month. */
export interface ItemMonth {
  item: RecurringItem;
  entries: NonEmpty<Entry>;
  /** Ascending by due date, without skipped ones. A share outside its due month has none. */
  payments: Payment[];
  cents: number;
}

const SECTION_NAMES = ['pending', 'past', 'shares'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

export interface Section {
  name: SectionName;
  itemMonths: ItemMonth[];
}

export function createItemMonth(entries: NonEmpty<Entry>): ItemMonth {
  const payments = entries.flatMap(listEntryPayments).filter(({ isSkipped }) => !isSkipped);
  if (payments.length > 1) payments.sort((a, b) => compareText(a.dueDate, b.dueDate));
  const cents = sumEntries(entries);
  return { item: entries[0].item, entries, payments, cents };
}

/**
 * Groups one month's `entries` by item, and the items into those with a pending payment, those with
 * only past ones, and shares without a payment. Each is ascending by date, then descending by amount.
 */
export function listSections(
  entries: readonly Entry[],
  isPending: (payment: Payment) => boolean,
): Section[] {
  const rowsBySection: Record<SectionName, { itemMonth: ItemMonth; date: Day }[]> = {
    pending: [],
    past: [],
    shares: [],
  };
  for (const itemEntries of groupBy(entries, ({ item }) => item.id).values()) {
    const itemMonth = createItemMonth(itemEntries);
    const pending = itemMonth.payments.find(isPending);
    const last = itemMonth.payments.at(-1);
    if (pending) rowsBySection.pending.push({ itemMonth, date: pending.dueDate });
    else if (last) rowsBySection.past.push({ itemMonth, date: last.dueDate });
    else rowsBySection.shares.push({ itemMonth, date: '' });
  }

  return SECTION_NAMES.map((name) => ({
    name,
    itemMonths: rowsBySection[name]
      .sort((a, b) => compareText(a.date, b.date) || b.itemMonth.cents - a.itemMonth.cents)
      .map(({ itemMonth }) => itemMonth),
  })).filter(({ itemMonths }) => itemMonths.length > 0);
}
