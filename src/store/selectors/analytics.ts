import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectFirstMonth, selectPeople, selectThisMonth } from './household';
import { selectLedger } from './months';
import { createReport } from '../../budget/analytics';
import { shiftMonth } from '../../budget/calendar';
import { pickLater } from '../../budget/collections';
import { MONTH_REACH } from '../../constants/limits';
import type { Month } from '../../types/calendar';
import type { RootState } from '../rootReducer';

export const selectFirstReportMonth = (state: RootState): Month =>
  pickLater(selectFirstMonth(state), shiftMonth(selectThisMonth(state), -MONTH_REACH));

/** Returns a function, so that only the reports in view are created. They are small, and all kept. */
export const selectReportGetter = createSelector(
  [selectLedger, selectPeople, selectFirstMonth],
  (ledger, people, firstMonth) =>
    weakMapMemoize((startMonth: Month) => createReport(ledger, people, firstMonth, startMonth)),
);
