import type { AppThunk } from '..';
import { INTERVAL_PRESETS } from '../../budget/interval';
import { createItem, getDefaultCategoryKey, setInitialTerms } from '../../budget/newItem';
import { moveAnchor } from '../../budget/schedule';
import { getReferencePayment, getTerms } from '../../budget/terms';
import type { ItemKind, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import { itemsSaved } from '../events';
import { selectStarterCategory } from '../selectors/categories';
import { selectFirstPerson, selectThisMonth, selectToday } from '../selectors/household';

/** Returns an unsaved item without a name or amount. Its schedule defaults to monthly from today. */
export const draftItem =
  (kind: ItemKind, schedule?: Partial<Schedule>): AppThunk<RecurringItem> =>
  (_, getState, { newId, clock }) => {
    const state = getState();
    const categoryId = selectStarterCategory(state, getDefaultCategoryKey(kind)).id;
    const terms = {
      amountCents: 0,
      schedule: { ...INTERVAL_PRESETS.monthly, anchorDate: selectToday(state), ...schedule },
      personId: selectFirstPerson(state).id,
      isShared: false,
    };
    return createItem(
      { id: newId(), kind, name: '', categoryId },
      terms,
      clock.now().toISOString(),
    );
  };

/** Returns an unsaved item with the current terms of `original`, and none of its history. */
export const draftCopy =
  (original: RecurringItem): AppThunk<RecurringItem> =>
  (dispatch, getState) => {
    const { kind, name, categoryId, bookingMode, remind, remindDaysBefore } = original;
    const uninterrupted = { ...original, end: undefined, pauses: [], paymentOverrides: undefined };
    const next = getReferencePayment(uninterrupted, selectThisMonth(getState()));
    const schedule = moveAnchor(next.schedule, next.scheduledDate);
    const draft = setInitialTerms(dispatch(draftItem(kind)), {
      ...getTerms(original, next.key),
      schedule,
    });
    const paidManuallyFrom = original.paidManuallyFrom && selectToday(getState());
    return { ...draft, name, categoryId, bookingMode, remind, remindDaysBefore, paidManuallyFrom };
  };

export const saveItem =
  (item: RecurringItem): AppThunk =>
  (dispatch, _, { clock }) => {
    dispatch(itemsSaved({ items: [{ ...item, updatedAt: clock.now().toISOString() }] }));
  };
