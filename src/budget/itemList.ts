import { getMonth } from './calendar';
import { compareText, pickLater, sumBy } from './collections';
import {
  getCycleLength,
  getIntervalName,
  isDayBased,
  isLongerThanAMonth,
  isOneOff,
  isTwiceAMonth,
} from './interval';
import { toSearchKey } from './names';
import { countAsRunning } from './newItem';
import { findPause } from './pauses';
import { findNextPayment, type Payment } from './payments';
import { calculateMonthlyCents, calculateYearlyCents } from './rates';
import { findEndDate, getReferencePayment, getTerms, type Terms } from './terms';
import type { Day } from '../types/calendar';
import type { Category } from '../types/category';
import type { ItemKind, ItemSort, RecurringItem } from '../types/item';
import type { Schedule } from '../types/schedule';

export const ITEM_STATUSES = ['active', 'upcoming', 'paused', 'ended'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** The values of the interval filter. Day rules and chosen months do not affect them. */
export const FREQUENCIES = [
  'weekly',
  'twoWeekly',
  'fourWeekly',
  'twiceAMonth',
  'monthly',
  'quarterly',
  'halfYearly',
  'yearly',
  'once',
  'custom',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

const FREQUENCIES_BY_DAY_COUNT: Record<number, Frequency> = {
  7: 'weekly',
  14: 'twoWeekly',
  28: 'fourWeekly',
};

/** An item as it stands today. */
export interface ItemSummary {
  item: RecurringItem;
  /** The terms of the next payment, or of the last one if none is left. */
  terms: Terms;
  status: ItemStatus;
  frequency: Frequency;
  monthlyCents: number;
  yearlyCents: number;
  nextPayment?: Payment;
  /** The `searchKey` of the name. */
  nameKey: string;
  /** The `searchKey` of the note. */
  noteKey: string;
}

export interface ItemFilter {
  search: string;
  kind?: ItemKind;
  categoryId?: string;
  personId?: string;
  interval?: Frequency;
  status?: ItemStatus;
}

/** A cancelled trial ends before its start. A moved or shifted payment can be due after the end. */
function hasEnded(item: RecurringItem, today: Day): boolean {
  const endDate = findEndDate(item);
  return !!endDate && endDate < pickLater(today, item.startDate) && !findNextPayment(item, today);
}

function getItemStatus(item: RecurringItem, today: Day): ItemStatus {
  if (hasEnded(item, today)) return 'ended';
  if (findPause(item, today)) return 'paused';
  if (getMonth(item.startDate) <= getMonth(today)) return 'active';
  // A yearly or quarterly bill that is due within one cycle already costs money each month.
  const isWithinOneCycle = countAsRunning(item, today) !== item;
  return isWithinOneCycle && isLongerThanAMonth(item.schedules[0].value) ? 'active' : 'upcoming';
}

export function summarizeItem(item: RecurringItem, today: Day, roundingUnit: number): ItemSummary {
  const nextPayment = findNextPayment(item, today);
  const terms = getTerms(item, (nextPayment ?? getReferencePayment(item, getMonth(today))).key);
  return {
    item,
    terms,
    status: getItemStatus(item, today),
    frequency: getFrequency(terms.schedule),
    monthlyCents: calculateMonthlyCents(terms.amountCents, terms.schedule, roundingUnit),
    yearlyCents: calculateYearlyCents(terms.amountCents, terms.schedule, roundingUnit),
    nextPayment,
    nameKey: toSearchKey(item.name),
    noteKey: item.note ? toSearchKey(item.note) : '',
  };
}

function getFrequency(schedule: Schedule): Frequency {
  if (isOneOff(schedule)) return 'once';
  if (isTwiceAMonth(schedule)) return 'twiceAMonth';
  if (isDayBased(schedule)) return FREQUENCIES_BY_DAY_COUNT[getCycleLength(schedule)] ?? 'custom';
  return getIntervalName(schedule);
}

/** Each word of `filter.search` must occur in the item's name, note or category name. */
export function filterItems(
  summaries: readonly ItemSummary[],
  filter: ItemFilter,
  categories: readonly Category[],
): ItemSummary[] {
  const words = toSearchKey(filter.search).split(' ');
  const categoryKeys = new Map(categories.map(({ id, name }) => [id, toSearchKey(name)]));
  const isMatch = (expected: string | undefined, actual: string) =>
    !expected || expected === actual;
  const containsWord = ({ item, nameKey, noteKey }: ItemSummary, word: string) =>
    nameKey.includes(word) ||
    noteKey.includes(word) ||
    categoryKeys.get(item.categoryId)?.includes(word);

  return summaries.filter(
    (summary) =>
      isMatch(filter.kind, summary.item.kind) &&
      isMatch(filter.categoryId, summary.item.categoryId) &&
      isMatch(filter.personId, summary.terms.personId) &&
      isMatch(filter.interval, summary.frequency) &&
      isMatch(filter.status, summary.status) &&
      words.every((word) => containsWord(summary, word)),
  );
}

/** Sorts after every day. */
const NEVER = 'never';

const getEndedRank = ({ status }: ItemSummary) => Number(status === 'ended');

const COMPARATORS: Record<ItemSort, (a: ItemSummary, b: ItemSummary) => number> = {
  amount: (a, b) => getEndedRank(a) - getEndedRank(b) || b.monthlyCents - a.monthlyCents,
  name: (a, b) => compareText(a.nameKey, b.nameKey),
  nextDue: (a, b) => compareText(a.nextPayment?.dueDate ?? NEVER, b.nextPayment?.dueDate ?? NEVER),
};

export function sortItems(summaries: readonly ItemSummary[], sort: ItemSort): ItemSummary[] {
  return [...summaries].sort((a, b) => COMPARATORS[sort](a, b) || COMPARATORS.name(a, b));
}

/** Sums `monthlyCents` over the active items of `kind`. */
export function sumMonthlyCents(summaries: readonly ItemSummary[], kind: ItemKind): number {
  return sumBy(summaries, ({ item, status, monthlyCents }) =>
    item.kind === kind && status === 'active' ? monthlyCents : 0,
  );
}
