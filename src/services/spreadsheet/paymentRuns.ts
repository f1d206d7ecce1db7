import { getFirstDay, getLastDay, getMonth, shiftDay } from '../../budget/calendar';
import { createHistory } from '../../budget/history';
import { findNextPayment, listPayments, type Payment } from '../../budget/payments';
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';

/** A weekend shift moves a payment by at most this many days. */
const MAX_SHIFT_DAYS = 2;

/** Consecutive payments on one schedule, which one row of an export can describe. */
export interface PaymentRun {
  first: Payment;
  /** Set only if importing the row as a running item would give other payments. */
  startDate?: Day;
  endDate?: Day;
  paymentsLeft?: number;
}

/** Returns `undefined` if no pause or schedule change follows `first`. */
function findLastBeforeInterruption(first: Payment): Payment | undefined {
  const { item, key, schedule, scheduledDate, dueDate } = first;
  const pauseStart = item.pauses.find(({ from }) => from > scheduledDate)?.from;
  const changeKey = item.schedules.find(({ from }) => from > key)?.from;
  const boundary = pauseStart ?? changeKey;
  if (!boundary) return undefined;

  const to = shiftDay(getLastDay(getMonth(boundary)), MAX_SHIFT_DAYS);
  return listPayments(item, { from: dueDate, to })
    .filter((payment) => payment.schedule === schedule)
    .filter((payment) => !pauseStart || payment.scheduledDate < pauseStart)
    .at(-1);
}

function findFollowingPayment({ item, key, dueDate }: Payment): Payment | undefined {
  // Up to three daily payments share a due date after a weekend shift.
  const payments = listPayments(item, { from: dueDate, limit: MAX_SHIFT_DAYS + 2 });
  return payments.find((payment) => payment.key > key);
}

function findStartDate({ item, schedule, scheduledDate }: Payment, today: Day): Day | undefined {
  const startDate = getFirstDay(getMonth(today));
  const schedules = createHistory(schedule);
  const running = { ...item, startDate, schedules, pauses: [], end: undefined };
  const isRunning =
    getMonth(item.startDate) <= getMonth(today) &&
    findNextPayment(running, today)?.scheduledDate === scheduledDate;
  return isRunning ? undefined : scheduledDate;
}

/** Splits the payments from `today` on at each pause and schedule change. Ignores overrides. */
export function listPaymentRuns(storedItem: RecurringItem, today: Day): PaymentRun[] {
  const item = { ...storedItem, paymentOverrides: undefined };
  const runs: PaymentRun[] = [];
  let first = findNextPayment(item, today);
  while (first) {
    const startDate = runs.length === 0 ? findStartDate(first, today) : first.scheduledDate;
    const last = findLastBeforeInterruption(first);
    if (last) {
      runs.push({ first, startDate, endDate: last.scheduledDate });
    } else if (item.end?.paymentCount) {
      const { key, dueDate } = first;
      const remaining = listPayments(item, { from: dueDate }).filter(
        (payment) => payment.key >= key,
      );
      runs.push({ first, startDate, paymentsLeft: remaining.length });
    } else {
      runs.push({ first, startDate, endDate: item.end?.date });
    }
    first = last && findFollowingPayment(last);
  }
  return runs;
}
