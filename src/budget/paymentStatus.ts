import { shiftDay } from './calendar';
import { listPayments, type Payment } from './payments';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

type PaymentStatus = 'made' | 'open' | 'overdue';

/** Whether `payment` has a checkbox: it is ticked, or stays open until it is. */
export function isPaidManually({ item, dueDate, override }: Payment): boolean {
  if (item.kind === 'income') return false;
  return !!override?.isPaid || (!!item.paidManuallyFrom && dueDate >= item.paidManuallyFrom);
}

/** A payment is made once its due date has passed or, if it `isPaidManually`, once it is ticked. */
export function getPaymentStatus(payment: Payment, today: Day): PaymentStatus {
  const isPastDue = payment.dueDate < today;
  if (!isPaidManually(payment)) return isPastDue ? 'made' : 'open';
  if (payment.override?.isPaid) return 'made';
  return isPastDue ? 'overdue' : 'open';
}

/** Unique within the household. */
export const getPaymentId = ({ item, key }: Payment): string => `${item.id}@${key}`;

/** Lists the payments from `item.paidManuallyFrom` up to `today`, exclusive: overdue or ticked. */
export function listPastManualPayments(item: RecurringItem, today: Day): Payment[] {
  if (item.kind === 'income' || !item.paidManuallyFrom) return [];
  return listPayments(item, { from: item.paidManuallyFrom, to: shiftDay(today, -1) });
}

/** Keeps the expenses that are open or overdue. */
export function filterUnpaidBills(payments: readonly Payment[], today: Day): Payment[] {
  return payments.filter(
    (payment) => payment.item.kind === 'expense' && getPaymentStatus(payment, today) !== 'made',
  );
}
