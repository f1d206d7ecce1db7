import type { Payment } from './payments';
import type { Day } from '../types/calendar';

export type PaymentStatus = 'made' | 'open' | 'overdue';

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
