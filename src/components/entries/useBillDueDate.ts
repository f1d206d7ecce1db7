import { firstDayOf } from '../../budget/calendar';
import type { BookedEntry } from '../../budget/entries';
import { nextPayment } from '../../budget/payments';
import { useRootSelector } from '../../hooks/store';
import { selectEdits } from '../../store/selectors/months';

/** When the bill behind an entry is next due, seen from the entry's month. */
export function useBillDueDate({ item, month, paymentDates }: BookedEntry) {
  const edits = useRootSelector(selectEdits);
  return paymentDates[0] ?? nextPayment(item, edits, firstDayOf(month))?.dueDate;
}
