import type { AppThunk } from '..';
import { endItemsOfPerson } from '../../budget/personRemoval';
import { itemsSaved } from '../events';
import { selectItems, selectToday } from '../selectors/household';
import { personRemoved } from '../slices/peopleSlice';

/** Removes the second person. Their payments, past ones included, go to the first person. */
export const removePerson =
  (personId: string, itemAction: 'handOver' | 'end'): AppThunk =>
  (dispatch, getState, { clock }) => {
    if (itemAction === 'end') {
      const updatedAt = clock.now().toISOString();
      const ended = endItemsOfPerson(selectItems(getState()), personId, selectToday(getState()));
      dispatch(itemsSaved({ items: ended.map((item) => ({ ...item, updatedAt })) }));
    }
    dispatch(personRemoved({ personId }));
  };
