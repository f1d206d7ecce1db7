// What lies ahead for an item beyond its next payment.
import { countDaysBetween, getMonth } from './calendar';
import { compareText } from './collections';
import { findOccurrence } from './occurrences';
import { removeOpenPause } from './pauses';
import { findNextPayment, findPayment, listPayments, type Payment } from './payments';
import { listMadePayments, sumPayments } from './paymentTotals';
import type { Day } from '../types/calendar';
import type { History, RecurringItem } from '../types/item';

const DAYS_IN_YEAR = 365;

export type PlannedChange =
  | { type: 'amount' | 'schedule' | 'payer'; date: Day; payment: Payment }
  | { type: 'pause' | 'end'; date: Day };

/** Returns the first payment to which a change of `history` after `next` applies. */
function findChangedPayment({ item, key: nextKey }: Payment, history: History<unknown>) {
  const from = history.find((change) => change.from > nextKey)?.from;
  const first = from && findOccurrence(item.schedules, getMonth(from), ({ key }) => key >= from);
  if (!first) return undefined;
  return findPayment(item, first.key) ?? findNextPayment(item, first.scheduledDate);
}

/** Lists the next change of each history after `next`, and the next pause and end, by date. */
export function listPlannedChanges(
  item: RecurringItem,
  next: Payment | undefined,
  today: Day,
): PlannedChange[] {
  const changes: PlannedChange[] = [];
  const histories = [
    ['schedule', item.schedules],
    ['amount', item.amounts],
    ['payer', item.payers],
  ] as const;
  for (const [type, history] of histories) {
    const payment = next && findChangedPayment(next, history);
    if (payment) changes.push({ type, date: payment.dueDate, payment });
  }

  const pause = item.pauses.find(({ from }) => from > today);
  if (pause) changes.push({ type: 'pause', date: pause.from });
  if (item.end?.date && item.end.date >= today) changes.push({ type: 'end', date: item.end.date });
  return changes.sort((a, b) => compareText(a.date, b.date));
}

export interface PlanProgress {
  madeCount: number;
  paymentCount: number;
  remainingCents: number;
  totalCents: number;
}

/** Returns undefined unless `item` ends by count, or within a year of its start. */
export function calculatePlanProgress(item: RecurringItem, today: Day): PlanProgress | undefined {
  const { end, startDate } = item;
  if (!end || (end.date && countDaysBetween(startDate, end.date) >= DAYS_IN_YEAR)) return undefined;

  // The instalments behind an open-ended pause are still owed.
  const owed = end.paymentCount ? removeOpenPause(item) : item;
  const payments = listPayments(owed, {});
  const madePayments = listMadePayments(item, today);
  const totalCents = sumPayments(payments);
  return {
    madeCount: madePayments.length,
    paymentCount: payments.length,
    remainingCents: totalCents - sumPayments(madePayments),
    totalCents,
  };
}
