import { freeze } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { useRootStore } from './store';
import { findExceededLimit } from '../budget/householdLimits';
import { waitForNextPaint } from '../components/common/waitForNextPaint';
import { pickHousehold } from '../store/selectors/household';

/** Freezes and measures every row after launch. The first change would otherwise wait for both. */
export function useStoreWarmUp(): void {
  const store = useRootStore();
  useEffect(() => {
    void waitForNextPaint().then(() => {
      findExceededLimit(freeze(pickHousehold(store.getState()), true));
    });
  }, [store]);
}
