import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { householdReplaced } from './events';
import type { RootState } from './rootReducer';
import { listExceededLimits } from '../budget/householdLimits';
import type { LimitName } from '../constants/limits';
import type { Household } from '../types/household';
import { pickHousehold } from './selectors/household';

/** A limit that `previous` already exceeds is ignored, so that older stored data stays editable. */
function findNewlyExceededLimit(previous: Household, next: Household): LimitName | undefined {
  if (shallowEqual(previous, next)) return undefined;
  return listExceededLimits(next).find((limit) => !listExceededLimits(previous).includes(limit));
}

/**
 * Discards an action that would take the household past a limit, so that its export can always be
 * imported. It records the limit in `session.exceededLimit`.
 */
export function withLimitEnforcement(reducer: Reducer<RootState>): Reducer<RootState> {
  return (state, action) => {
    const next = reducer(state, action);
    if (!state || householdReplaced.match(action)) return next;
    const exceededLimit = findNewlyExceededLimit(pickHousehold(state), pickHousehold(next));
    return exceededLimit ? { ...state, session: { ...state.session, exceededLimit } } : next;
  };
}
