import { pickLater, sumBy } from './collections';
import { findPayment, listPayments, type Payment } from './payments';
import { getPaymentStatus } from './paymentStatus';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

export const sumPayments = (payments: readonly Payment[]): number =>
  sumBy(payments, ({ amountCents, isSkipped }) => (isSkipped ? 0 : amountCents));

/** Lists the payments that are made, ascending by due date. A tick can precede its due date. */
export function listMadePayments(item: RecurringItem, today: Day): Payment[] {
  const tickedDates = Object.entries(item.paymentOverrides ?? {}).flatMap(
    ([key, { isPaid }]) => (isPaid && findPayment(item, key)?.dueDate) || [],
  );
  return listPayments(item, { to: tickedDates.reduce(pickLater, today) }).filter(
    (payment) => getPaymentStatus(payment, today) === 'made',
  );
}
