import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { householdReplaced } from './events';
import type { RootState } from './rootReducer';
import { findNewlyExceededLimit } from '../budget/householdLimits';
import { pickHousehold } from './selectors/household';

/**
 * Discards an action that would take the household past a limit, so that its export can always be
 * imported. It records the limit in `session.exceededLimit`.
 */
export function withLimitEnforcement(reducer: Reducer<RootState>): Reducer<RootState> {
  return (state, action) => {
    const next = reducer(state, action);
    if (!state || householdReplaced.match(action)) return next;
    const [before, after] = [pickHousehold(state), pickHousehold(next)];
    if (shallowEqual(before, after)) return next;
    const exceededLimit = findNewlyExceededLimit(before, after);
    return exceededLimit ? { ...state, session: { ...state.session, exceededLimit } } : next;
  };
}
