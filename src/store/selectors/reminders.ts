import { createSelector } from './createSelector';
import { selectItems, selectToday } from './household';
import { findCancelDeadline } from '../../budget/contracts';
import { findNextPayment } from '../../budget/payments';

/** Whether any payment or last day to cancel is still to be announced. */
export const selectHasReminders = createSelector([selectItems, selectToday], (items, today) =>
  items.some(
    (item) => (item.remind && findNextPayment(item, today)) || findCancelDeadline(item, today),
  ),
);
