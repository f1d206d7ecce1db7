import { useEffect } from 'react';

import { useRootStore } from './store';
import { shiftMonth } from '../budget/calendar';
import type { RootState } from '../store/rootReducer';
import { selectMonth } from '../store/selectors/months';
import { selectSectionLister } from '../store/selectors/upcoming';
import type { Month } from '../types/calendar';

/** After the switch has settled, and before the next tap of someone who pages through months. */
const PREFETCH_DELAY_MS = 120;

function prefetchMonth(state: RootState, month: Month): void {
  const { income, expenses } = selectMonth(state, month);
  [income, expenses].forEach(selectSectionLister(state));
}

/** Books and sorts the months next to `month`, so that a switch finds them cached. */
export function useMonthPrefetch(month: Month): void {
  const store = useRootStore();
  useEffect(() => {
    const timeout = setTimeout(() => {
      prefetchMonth(store.getState(), shiftMonth(month, 1));
      prefetchMonth(store.getState(), shiftMonth(month, -1));
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [store, month]);
}
