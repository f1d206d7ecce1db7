import { useState } from 'react';

import { useThisMonth } from './store';
import { shiftMonth } from '../budget/calendar';
import { MONTH_REACH } from '../constants/limits';
import type { Month } from '../types/calendar';

/** A month that the user can move within reach. On this month, it moves on with the calendar. */
export function useShownMonth() {
  const thisMonth = useThisMonth();
  const [chosen, setChosen] = useState<Month>();
  const min = shiftMonth(thisMonth, -MONTH_REACH);
  const max = shiftMonth(thisMonth, MONTH_REACH);
  const wanted = chosen ?? thisMonth;
  return {
    month: wanted < min ? min : wanted > max ? max : wanted,
    thisMonth,
    min,
    max,
    show: (month: Month) => setChosen(month === thisMonth ? undefined : month),
  };
}

export type ShownMonth = ReturnType<typeof useShownMonth>;
