import type { AppThunk } from '..';
import { saveItem } from './items';
import { overridePayment } from '../../budget/edits/overrides';
import type { Payment } from '../../budget/payments';
import { getPaymentId } from '../../budget/paymentStatus';
import { itemsSaved } from '../events';
import { selectItem, selectItems } from '../selectors/household';
import { paymentTicked } from '../slices/sessionSlice';

export const setPaymentPaid =
  (payment: Payment, isPaid: boolean): AppThunk =>
  (dispatch, getState) => {
    // `payment.item` is stale if another of its payments was ticked since the last render.
    const item = selectItem(getState(), payment.item.id);
    if (!item) return;
    if (isPaid) dispatch(paymentTicked(getPaymentId(payment)));
    dispatch(saveItem(overridePayment(item, payment.key, { isPaid })));
  };

/** With an empty `itemIds`, payday follows the largest regular income. */
export const setPaydayIncomes =
  (itemIds: readonly string[]): AppThunk =>
  (dispatch, getState, { clock }) => {
    const updatedAt = clock.now().toISOString();
    const items = selectItems(getState())
      .filter(({ id, isPayday = false }) => isPayday !== itemIds.includes(id))
      .map((item) => ({ ...item, isPayday: itemIds.includes(item.id) || undefined, updatedAt }));
    dispatch(itemsSaved({ items }));
  };
