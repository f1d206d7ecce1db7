import { useState } from 'react';

import { useThisMonth } from './store';
import { shiftMonth } from '../budget/calendar';
import { MONTH_REACH } from '../constants/limits';
import type { Month } from '../types/calendar';

/** The month that Home shows. It resets to the current month whenever that changes. */
export function useShownMonth() {
  const thisMonth = useThisMonth();
  const [selection, setSelection] = useState({ month: thisMonth, selectedIn: thisMonth });
  return {
    month: selection.selectedIn === thisMonth ? selection.month : thisMonth,
    thisMonth,
    min: shiftMonth(thisMonth, -MONTH_REACH),
    max: shiftMonth(thisMonth, MONTH_REACH),
    showMonth: (month: Month) => setSelection({ month, selectedIn: thisMonth }),
  };
}

export type ShownMonth = ReturnType<typeof useShownMonth>;
