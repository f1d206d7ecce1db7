import {
  type CalendarMonth,
  getCalendarMonth,
  getDate,
  getFirstDay,
  getLastDay,
  getMonthIndex,
} from './calendar';
import { compareText, pickLater } from './collections';
import { type CompiledItem, compileItem } from './compiledItem';
import { applyWeekendShift } from './dayRules';
import { getChangeAt } from './history';
import { isOneOff } from './interval';
import { memoizeByIdentity } from './memoize';
import {
  filterPeriods,
  findNextCandidateIndex,
  findPreviousCandidateIndex,
  getOccurrenceKey,
  getSecondKey,
  listOccurrences,
  type Occurrence,
  type SchedulePeriod,
} from './occurrences';
import { findPause, getPauseEnd } from './pauses';
import { LAST_MONTH_INDEX, listDueDays } from './schedule';
import { FIRST_DAY, LAST_DAY, LAST_MONTH } from '../constants/limits';
import type { Day, Month } from '../types/calendar';
import type { PaymentKey, PaymentOverride, RecurringItem } from '../types/item';

/** Money that moves on one day. Entries, shares, reserves and reminders all derive from these. */
export interface Payment extends Occurrence {
  item: RecurringItem;
  /** `scheduledDate` after any weekend shift or manual move. */
  dueDate: Day;
  amountCents: number;
  /** The amount without an override. */
  plannedCents: number;
  personId: string;
  isSkipped: boolean;
  override: PaymentOverride | undefined;
}

/** The index of the first month after `index` that can have a payment. */
function findNextMonthIndex(item: RecurringItem, index: number): number {
  const pause =
    item.pauses.length > 0 && findPause(item, getLastDay(getCalendarMonth(index).month));
  const minIndex = Math.max(index + 1, pause ? getMonthIndex(getPauseEnd(pause)) : 0);
  return findNextCandidateIndex(item.schedules, minIndex);
}

/** The index of the last month before `index` that can have a payment. */
function findPreviousMonthIndex(item: RecurringItem, index: number): number {
  const pause = findPause(item, getFirstDay(getCalendarMonth(index).month));
  const maxIndex = Math.min(index - 1, pause ? getMonthIndex(pause.from) : Infinity);
  return findPreviousCandidateIndex(item.schedules, maxIndex);
}

/** The key at which an end by `paymentCount` is reached. Paused payments do not count. */
const getLastKey = memoizeByIdentity((item: RecurringItem): PaymentKey => {
  let remainingCount = item.end?.paymentCount ?? 0;
  let index = getMonthIndex(item.startDate);
  for (; index <= LAST_MONTH_INDEX; index = findNextMonthIndex(item, index)) {
    for (const { key, scheduledDate } of listOccurrences(item.schedules, getCalendarMonth(index))) {
      if (scheduledDate >= item.startDate && !findPause(item, scheduledDate)) remainingCount -= 1;
      if (remainingCount === 0) return key;
    }
  }
  return getSecondKey(LAST_MONTH);
});

function isPausedOrEnded(item: RecurringItem, key: PaymentKey, scheduledDate: Day): boolean {
  const { end } = item;
  if (findPause(item, scheduledDate)) return true;
  if (!end) return false;
  if (!end.date) return key > getLastKey(item);
  // A cancelled trial ends before its start, and must not book an earlier payment's shares either.
  return scheduledDate > end.date || end.date < item.startDate;
}

/**
 * Creates the payment of `day`, which is at `position` among the month's due days in `period`.
 * Returns undefined if it is replaced by another period, paused or after the end.
 */
export function createPayment(
  compiled: CompiledItem,
  period: SchedulePeriod,
  calendar: CalendarMonth,
  day: number,
  position: number,
): Payment | undefined {
  const { item } = compiled;
  const scheduledDate = calendar.dates[day] ?? getDate(calendar, day);
  const key = getOccurrenceKey(period, calendar.month, scheduledDate, position);
  if (!key || (compiled.hasEndOrPause && isPausedOrEnded(item, key, scheduledDate))) {
    return undefined;
  }

  const override = compiled.paymentOverrides?.get(key);
  const plannedCents = getChangeAt(compiled.amounts, key).value;
  const { schedule } = period.grid;
  const { weekendShift } = schedule;
  return {
    item,
    key,
    schedule,
    scheduledDate,
    dueDate:
      override?.dueDate ??
      (weekendShift ? applyWeekendShift(scheduledDate, weekendShift) : scheduledDate),
    amountCents: override?.amountCents ?? plannedCents,
    plannedCents,
    personId: compiled.constantPayerId ?? getChangeAt(item.payers, key).value,
    isSkipped: override?.isSkipped ?? false,
    override,
  };
}

/** Generates the payments that one period schedules in one month. */
export function generatePeriodPayments(
  compiled: CompiledItem,
  period: SchedulePeriod,
  calendar: CalendarMonth,
): Payment[] {
  const payments: Payment[] = [];
  const days = listDueDays(period.grid, calendar);
  // Without a JIT, `for...of` would cost more than the body of this loop.
  for (let position = 0, day = days[0]; day; day = days[(position += 1)]) {
    const payment = createPayment(compiled, period, calendar, day, position);
    if (payment) payments.push(payment);
  }
  return payments;
}

/**
 * Generates the payments that are scheduled in one month. It includes those that are skipped, and
 * those before `item.startDate`, whose shares can reach into counted months.
 */
export function generatePayments(item: RecurringItem, calendar: CalendarMonth): Payment[] {
  const compiled = compileItem(item);
  const onlyPeriod = compiled.periods.length === 1 && compiled.periods[0];
  if (onlyPeriod) return generatePeriodPayments(compiled, onlyPeriod, calendar);
  return filterPeriods(compiled.periods, calendar.month).flatMap((period) =>
    generatePeriodPayments(compiled, period, calendar),
  );
}

export const isCounted = ({ item, scheduledDate }: Payment) => scheduledDate >= item.startDate;

/** Whether `dueDate` is only a placeholder for a day that the user has not given. */
export const isUndated = ({ schedule, override }: Payment): boolean =>
  !!schedule.isUndated && !override?.dueDate;

const isPayable = (payment: Payment) => isCounted(payment) && !payment.isSkipped;

/** Returns the payment with `key`, even if it is skipped. */
export function findPayment(item: RecurringItem, key: PaymentKey): Payment | undefined {
  return generatePayments(item, getCalendarMonth(getMonthIndex(key))).find(
    (payment) => payment.key === key && isCounted(payment),
  );
}

/** The payments that the user moved. Each can be due any distance from its scheduled month. */
export const listMovedPayments = memoizeByIdentity((item: RecurringItem): Payment[] =>
  Object.entries(item.paymentOverrides ?? {}).flatMap(
    ([key, { dueDate }]) => (dueDate && findPayment(item, key)) || [],
  ),
);

/** The index of the last month that can have a payment. */
function getLastIndex(item: RecurringItem): number {
  return item.end ? getMonthIndex(item.end.date ?? getLastKey(item)) : LAST_MONTH_INDEX;
}

interface PaymentQuery {
  /** The inclusive range of due dates. */
  from?: Day;
  to?: Day;
  limit?: number;
  includesSkipped?: boolean;
}

/** Lists the payments of `item`, ascending by due date. Pass `to` or `limit` if it has no end. */
export function listPayments(item: RecurringItem, query: PaymentQuery): Payment[] {
  const { from = FIRST_DAY, to = LAST_DAY, limit = Infinity, includesSkipped = false } = query;
  const matches = ({ dueDate, isSkipped }: Payment) =>
    dueDate >= from && dueDate <= to && (includesSkipped || !isSkipped);

  // A weekend shift can move a payment into an adjacent month.
  const margin = item.schedules.some(({ value }) => value.weekendShift) ? 1 : 0;
  const lastIndex = Math.min(getMonthIndex(to) + margin, getLastIndex(item));
  const payments: Payment[] = [];
  let index = Math.max(getMonthIndex(from) - margin, getMonthIndex(item.startDate));
  while (index <= lastIndex) {
    for (const payment of generatePayments(item, getCalendarMonth(index))) {
      if (!payment.override?.dueDate && isCounted(payment) && matches(payment))
        payments.push(payment);
    }
    if (index === lastIndex || payments.length >= limit) break;
    index = findNextMonthIndex(item, index);
  }

  if (item.paymentOverrides) {
    for (const payment of listMovedPayments(item)) if (matches(payment)) payments.push(payment);
  }
  if (payments.length <= 1) return payments;
  return payments.sort((a, b) => compareText(a.dueDate, b.dueDate)).slice(0, limit);
}

/** Returns the first payment that is due on or after `from` and is not skipped. */
export function findNextPayment(item: RecurringItem, from: Day): Payment | undefined {
  return listPayments(item, { from, limit: 1 })[0];
}

/** Returns the first payment that is scheduled in or after `month` and is not skipped. */
export function findScheduledPayment(item: RecurringItem, month: Month): Payment | undefined {
  let index = Math.max(getMonthIndex(month), getMonthIndex(item.startDate));
  for (; index <= getLastIndex(item); index = findNextMonthIndex(item, index)) {
    const payment = generatePayments(item, getCalendarMonth(index)).find(isPayable);
    if (payment) return payment;
  }
  return undefined;
}

/** Returns the last payment that is not skipped. Undefined if payments continue indefinitely. */
export function findLastPayment(item: RecurringItem): Payment | undefined {
  const { from, value: lastSchedule } = getChangeAt(item.schedules, LAST_DAY);
  const openPause = findPause(item, LAST_DAY);
  const lastIndex = Math.min(
    item.end ? getLastIndex(item) : Infinity,
    openPause ? getMonthIndex(openPause.from) : Infinity,
    isOneOff(lastSchedule) ? getMonthIndex(pickLater(lastSchedule.anchorDate, from)) : Infinity,
  );
  if (lastIndex === Infinity) return undefined;
  const firstIndex = getMonthIndex(item.startDate);
  for (let index = lastIndex; index >= firstIndex; index = findPreviousMonthIndex(item, index)) {
    const payment = generatePayments(item, getCalendarMonth(index)).filter(isPayable).at(-1);
    if (payment) return payment;
  }
  return undefined;
}
