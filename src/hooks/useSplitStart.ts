import { useEffect } from 'react';

import { useRootDispatch, useRootSelector, useThisMonth } from './store';
import { selectCouple, selectSplitSettings } from '../store/selectors/split';
import { splitStarted } from '../store/slices/splitSlice';

/** Switches Fair Split on in the first month in which the household has two people and Pro. */
export function useSplitStart(): void {
  const dispatch = useRootDispatch();
  const thisMonth = useThisMonth();
  const shouldStart = useRootSelector(
    (state) => !!selectCouple(state) && !selectSplitSettings(state).startMonth,
  );
  useEffect(() => {
    if (shouldStart) dispatch(splitStarted(thisMonth));
  }, [dispatch, shouldStart, thisMonth]);
}
