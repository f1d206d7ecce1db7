import { monthOf } from './calendar';
import { ascending, sumBy } from './collections';
import { getIntervalName, type IntervalName, isLongerThanAMonth } from './interval';
import { searchKey } from './names';
import { countAsRunning } from './newItem';
import { findPause } from './pauses';
import { findNextPayment, type Payment } from './payments';
import { calculateMonthlyCents, calculateYearlyCents } from './rates';
import { findEndDate, getReferencePayment, getTerms, type Terms } from './terms';
import type { Day } from '../types/calendar';
import type { ItemKind, RecurringItem } from '../types/item';

export const ITEM_STATUSES = ['active', 'upcoming', 'paused', 'ended'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

export const ITEM_SORTS = ['amount', 'name', 'nextDue'] as const;
export type ItemSort = (typeof ITEM_SORTS)[number];

/** An item as it stands today. */
export interface ItemSummary {
  item: RecurringItem;
  /** The terms of the next payment, or of the last one if none is left. */
  terms: Terms;
  status: ItemStatus;
  monthlyCents: number;
  yearlyCents: number;
  nextPayment?: Payment;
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
  const endDate = findEndDate(item);
  if (endDate && endDate < today) return 'ended';
  if (findPause(item, today)) return 'paused';
  if (monthOf(item.startDate) <= monthOf(today)) return 'active';
  // A yearly or quarterly bill that is due within one cycle already costs money each month.
  const isWithinOneCycle = countAsRunning(item, today) !== item;
  return isWithinOneCycle && isLongerThanAMonth(item.schedules[0].value) ? 'active' : 'upcoming';
}

export function summariseItem(item: RecurringItem, today: Day, roundingUnit: number): ItemSummary {
  const nextPayment = findNextPayment(item, today);
  const terms = getTerms(item, (nextPayment ?? getReferencePayment(item, monthOf(today))).key);
  return {
    item,
    terms,
    status: getItemStatus(item, today),
    monthlyCents: calculateMonthlyCents(terms.amountCents, terms.schedule, roundingUnit),
    yearlyCents: calculateYearlyCents(terms.amountCents, terms.schedule, roundingUnit),
    nextPayment,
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
      allows(filter.interval, getIntervalName(summary.terms.schedule)) &&
      allows(filter.status, summary.status) &&
      words.every((word) => summary.searchKey.includes(word)),
  );
}

/** Sorts after every day. */
const NEVER = 'never';

const ORDERS: Record<ItemSort, (a: ItemSummary, b: ItemSummary) => number> = {
  amount: (a, b) => b.monthlyCents - a.monthlyCents,
  name: (a, b) => ascending(a.searchKey, b.searchKey),
  nextDue: (a, b) => ascending(a.nextPayment?.dueDate ?? NEVER, b.nextPayment?.dueDate ?? NEVER),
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
