import { useEffect } from 'react';

import { useRootDispatch, useRootSelector, useToday } from './store';
import { selectCouple, selectSplitSettings } from '../store/selectors/split';
import { settleEndedMonths } from '../store/thunks/settle';

export function useSettlementBooking(): void {
  const dispatch = useRootDispatch();
  const today = useToday();
  const couple = useRootSelector(selectCouple);
  const { openMonth } = useRootSelector(selectSplitSettings);
  useEffect(() => dispatch(settleEndedMonths()), [dispatch, today, couple, openMonth]);
}
