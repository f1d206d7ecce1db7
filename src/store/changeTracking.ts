import type { Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { RootState } from './rootReducer';
import { pickHousehold } from './selectors/household';

/** A changed theme or language is not worth a new copy, so `settings` are excluded. */
const pickTrackedTables = (state: RootState) => ({ ...pickHousehold(state), settings: undefined });

/** Records in `device` when the household changes, which the backup reminder depends on. */
export function withChangeTracking(reducer: Reducer<RootState>): Reducer<RootState> {
  return (state, action) => {
    const next = reducer(state, action);
    if (!state || shallowEqual(pickTrackedTables(state), pickTrackedTables(next))) return next;

    const { today } = next.session;
    const device = { ...next.device, lastChangedOn: today };
    // Without a copy the reminder counts from the household's creation instead.
    if (device.externalCopyAt) device.uncopiedSince ??= today;
    return shallowEqual(device, next.device) ? next : { ...next, device };
  };
}
