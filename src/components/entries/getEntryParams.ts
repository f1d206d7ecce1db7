import { getBookingMonth, getEntryId } from '../../budget/entries';
import type { Payment } from '../../budget/payments';
import type { StackRoutes } from '../../types/routes';

/** The route parameters that open `payment` within its entry. */
export function getEntryParams(payment: Payment): StackRoutes['EntryDetail'] {
  return { month: getBookingMonth(payment), entryId: getEntryId(payment), paymentKey: payment.key };
}
