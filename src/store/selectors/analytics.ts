import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectLedger, selectMonthBooker } from './months';
import { firstEntryMonth, trendOf } from '../../budget/analytics';
import { pickTotals } from '../../budget/month';
import type { Month } from '../../types/calendar';

/** The household's figures over time. There are none before its first entry. */
export const selectTimeline = createSelector([selectLedger, selectMonthBooker], (ledger, book) => {
  const firstMonth = firstEntryMonth(ledger);
  if (!firstMonth) return undefined;

  // Totals are small, so those of every month looked at are kept.
  const totalsOf = weakMapMemoize((month: Month) => pickTotals(book(month)));
  return { firstMonth, book, trendIn: (month: Month) => trendOf(month, firstMonth, totalsOf) };
});

export type Timeline = NonNullable<ReturnType<typeof selectTimeline>>;
