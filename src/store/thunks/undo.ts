import type { UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { AppThunk } from '..';
import type { Household } from '../../types/household';
import { householdReplaced } from '../events';
import type { RootState } from '../rootReducer';
import { pickHousehold } from '../selectors/household';

/** The household on either side of a change. The two share every row that it left alone. */
interface Undoable {
  before: Household;
  after: Household;
}

export const runUndoable =
  (action: UnknownAction | AppThunk): AppThunk<Undoable> =>
  (dispatch, getState) => {
    const before = pickHousehold(getState());
    dispatch(action);
    return { before, after: pickHousehold(getState()) };
  };

/** Only the latest change can be undone, so an undo never takes a later edit with it. */
export const canUndo = (state: RootState, { after }: Undoable): boolean =>
  shallowEqual(pickHousehold(state), after);

export const undo =
  (undoable: Undoable): AppThunk =>
  (dispatch, getState) => {
    if (canUndo(getState(), undoable)) dispatch(householdReplaced(undoable.before));
  };
