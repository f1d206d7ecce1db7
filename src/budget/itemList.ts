import { monthOf } from './calendar';
import { ascending, sumBy } from './collections';
import type { EntryEdits } from './edits';
import { type IntervalName, intervalName, isLongerThanAMonth, monthlyShare } from './interval';
import { searchKey } from './names';
import { pauseIn } from './pauses';
import { nextPayment } from './payments';
import { startsWithinACycle } from './schedule';
import { firstMonthOf, termsIn } from './terms';
import type { Day } from '../types/calendar';
import type { ItemKind, RecurringItem, Terms } from '../types/item';

export const ITEM_STATUSES = ['active', 'upcoming', 'paused', 'ended'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const ITEM_SORTS = ['amount', 'name', 'nextDue'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

/** An item as it stands today. */
export interface ItemSummary {
  item: RecurringItem;
  terms: Terms;
  status: ItemStatus;
  monthlyCents: number;
  nextDue?: Day;
  searchKey: string;
}

export interface ItemFilter {
  search: string;
  kind?: ItemKind;
  categoryId?: string;
  personId?: string;
  interval?: IntervalName;
  status?: ItemStatus;
}

export function getItemStatus(item: RecurringItem, today: Day): ItemStatus {
  const thisMonth = monthOf(today);
  if (item.endDate && item.endDate < today) return 'ended';
  if (pauseIn(item, thisMonth)) return 'paused';
  if (firstMonthOf(item) <= thisMonth) return 'active';

  // For an existing yearly or quarterly bill, users enter the next due date as `startDate`.
  const terms = termsIn(item, thisMonth);
  return isLongerThanAMonth(terms) && startsWithinACycle(terms, today) ? 'active' : 'upcoming';
}

export function summariseItem(item: RecurringItem, edits: EntryEdits, today: Day): ItemSummary {
  const terms = termsIn(item, monthOf(today));
  return {
    item,
    terms,
    status: getItemStatus(item, today),
    monthlyCents: monthlyShare(terms),
    nextDue: nextPayment(item, edits, today)?.dueDate,
    searchKey: searchKey(item.name),
  };
}

export function filterItems(summaries: readonly ItemSummary[], filter: ItemFilter): ItemSummary[] {
  const words = searchKey(filter.search).split(' ');
  const allows = (wanted: string | undefined, actual: string) => !wanted || wanted === actual;
  return summaries.filter(
    (summary) =>
      allows(filter.kind, summary.item.kind) &&
      allows(filter.categoryId, summary.item.categoryId) &&
      allows(filter.personId, summary.terms.personId) &&
      allows(filter.interval, intervalName(summary.terms)) &&
      allows(filter.status, summary.status) &&
      words.every((word) => summary.searchKey.includes(word)),
  );
}

/** Sorts after every day. */
const NEVER = 'never';

const ORDERS: Record<ItemSort, (a: ItemSummary, b: ItemSummary) => number> = {
  amount: (a, b) => b.monthlyCents - a.monthlyCents,
  name: (a, b) => ascending(a.searchKey, b.searchKey),
  nextDue: (a, b) => ascending(a.nextDue ?? NEVER, b.nextDue ?? NEVER),
};

export function sortItems(summaries: readonly ItemSummary[], sort: ItemSort): ItemSummary[] {
  return [...summaries].sort((a, b) => ORDERS[sort](a, b) || ORDERS.name(a, b));
}

/** What the active items of one kind come to in an ordinary month. */
export function monthlyTotal(summaries: readonly ItemSummary[], kind: ItemKind): number {
  return sumBy(summaries, ({ item, status, monthlyCents }) =>
    item.kind === kind && status === 'active' ? monthlyCents : 0,
  );
}
