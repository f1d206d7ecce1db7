import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectFirstMonth } from './household';
import { selectLedger, selectMonthBooker } from './months';
import { trendOf } from '../../budget/analytics';
import { pickTotals } from '../../budget/month';
import type { Month } from '../../types/calendar';

/** The household's figures over time. Undefined if it has no items. */
export const selectTimeline = createSelector(
  [selectLedger, selectMonthBooker, selectFirstMonth],
  (ledger, book, firstMonth) => {
    if (ledger.items.length === 0) return undefined;

    // Totals are small, so those of every month looked at are kept.
    const totalsOf = weakMapMemoize((month: Month) => pickTotals(book(month)));
    return { firstMonth, book, trendIn: (month: Month) => trendOf(month, firstMonth, totalsOf) };
  },
);

export type Timeline = NonNullable<ReturnType<typeof selectTimeline>>;
