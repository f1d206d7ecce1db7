import {
  getCalendarMonth,
  getFirstDay,
  getLastDay,
  getMonthIndex,
  getMonth,
  shiftDay,
} from './calendar';
import { pickEarlier } from './collections';
import { createHistory } from './history';
import { canSpread, isDayBased, isLongerThanAMonth, isOneOff } from './interval';
import { bookMonth } from './month';
import { generatePayments, type Payment } from './payments';
import { findScheduledDate } from './schedule';
import type { Terms } from './terms';
import { DEFAULT_REMINDER_DAYS } from '../constants/defaults';
import { MAX_PAYMENT_COUNT } from '../constants/limits';
import type { Day, Timestamp } from '../types/calendar';
import type { BookingMode, ItemEnd, ItemKind, RecurringItem } from '../types/item';
import type { Schedule } from '../types/schedule';

/** Only an open-ended expense without chosen months is spread by default. */
export function getDefaultMode(kind: ItemKind, schedule: Schedule, end?: ItemEnd): BookingMode {
  return kind === 'income' || schedule.months || isOneOff(schedule) || end ? 'due' : 'spread';
}

export const getDefaultCategoryKey = (kind: ItemKind) =>
  kind === 'income' ? 'work' : 'uncategorised';

/** Replaces every history of an unsaved item. Its first payment is the schedule's anchor. */
export function setInitialTerms<Item>(item: Item, { schedule, ...terms }: Terms) {
  return {
    ...item,
    startDate: schedule.anchorDate,
    schedules: createHistory(schedule),
    amounts: createHistory(terms.amountCents),
    payers: createHistory(terms.personId),
    shared: createHistory(terms.isShared),
  };
}

type ItemFields = Pick<RecurringItem, 'id' | 'kind' | 'name' | 'categoryId' | 'end'>;

export function createItem(fields: ItemFields, terms: Terms, now: Timestamp): RecurringItem {
  return {
    ...setInitialTerms(fields, terms),
    bookingMode: getDefaultMode(fields.kind, terms.schedule, fields.end),
    pauses: [],
    remind: false,
    remindDaysBefore: DEFAULT_REMINDER_DAYS,
    createdAt: now,
    updatedAt: now,
  };
}

/**
 * Treats the first date of a new item as the next due date of one that is already running, so that
 * the month of `today` counts whole. Returns `item` itself if its previous payment would fall after
 * that month. An end by count keeps its last payment.
 */
export function countAsRunning(item: RecurringItem, today: Day): RecurringItem {
  const { value: schedule } = item.schedules[0];
  const thisMonth = getMonth(today);
  const startDate = pickEarlier(item.startDate, getFirstDay(thisMonth));
  const nextDate = findScheduledDate(schedule, shiftDay(getLastDay(thisMonth), 1));
  const startsLater = nextDate !== undefined && nextDate < item.startDate;
  if (isOneOff(schedule) || startsLater || startDate === item.startDate) return item;

  const running = { ...item, startDate };
  if (!item.end?.paymentCount) return running;
  const addedCount = listAddedPayments(item, { ...running, end: undefined }).length;
  const paymentCount = Math.min(item.end.paymentCount + addedCount, MAX_PAYMENT_COUNT);
  return { ...running, end: { paymentCount } };
}

function listAddedPayments(item: RecurringItem, running: RecurringItem): Payment[] {
  return generatePayments(running, getCalendarMonth(getMonthIndex(running.startDate))).filter(
    ({ scheduledDate }) => scheduledDate < item.startDate,
  );
}

export interface RunningOption {
  /** The item as already running. */
  item: RecurringItem;
  /** The payments in the current month that it has in addition. */
  addedPayments: Payment[];
  /** True for a spread bill that is due within one cycle. Otherwise the user must be asked. */
  isDefault: boolean;
}

/** Returns undefined unless `countAsRunning` would change the current month's available amount. */
export function findRunningOption(item: RecurringItem, today: Day): RunningOption | undefined {
  const running = countAsRunning(item, today);
  const [typedCents, runningCents] = [item, running].map(
    (variant) => bookMonth({ items: [variant], roundingUnit: 1 }, getMonth(today)).availableCents,
  );
  if (typedCents === runningCents) return undefined;

  const { value: schedule } = item.schedules[0];
  const addedPayments = listAddedPayments(item, running);
  const spansMonths = isDayBased(schedule) ? isLongerThanAMonth(schedule) : canSpread(schedule);
  const isDefault =
    item.bookingMode === 'spread' &&
    spansMonths &&
    addedPayments.every(({ scheduledDate }) => scheduledDate <= today);
  return { item: running, addedPayments, isDefault };
}

/**
 * Returns a new item as it is stored, given the answer to its `RunningOption`. Without an option,
 * the current month counts if that adds no payment, so that a later switch to spread books it.
 */
export function resolveStart(item: RecurringItem, today: Day, isRunning?: boolean): RecurringItem {
  const running = countAsRunning(item, today);
  return (isRunning ?? listAddedPayments(item, running).length === 0) ? running : item;
}
