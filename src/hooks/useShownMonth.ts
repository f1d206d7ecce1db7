import { useCallback, useState } from 'react';

import { useThisMonth } from './store';
import { shiftMonth } from '../budget/calendar';
import { MONTH_REACH } from '../constants/limits';
import type { Month } from '../types/calendar';

interface Selection {
  month: Month;
  selectedIn: Month;
}

const getShownMonth = ({ month, selectedIn }: Selection, thisMonth: Month) =>
  selectedIn === thisMonth ? month : thisMonth;

/** The month that Home shows. It resets to the current month whenever that changes. */
export function useShownMonth() {
  const thisMonth = useThisMonth();
  const [selection, setSelection] = useState<Selection>({
    month: thisMonth,
    selectedIn: thisMonth,
  });
  const stepMonth = useCallback(
    (step: number) =>
      setSelection((previous) => ({
        month: shiftMonth(getShownMonth(previous, thisMonth), step),
        selectedIn: thisMonth,
      })),
    [thisMonth],
  );

  return {
    month: getShownMonth(selection, thisMonth),
    thisMonth,
    min: shiftMonth(thisMonth, -MONTH_REACH),
    max: shiftMonth(thisMonth, MONTH_REACH),
    showMonth: (month: Month) => setSelection({ month, selectedIn: thisMonth }),
    stepMonth,
  };
}

export type ShownMonth = ReturnType<typeof useShownMonth>;
