import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectThisMonth, selectToday } from './household';
import { selectLedger } from './months';
import { groupBy } from '../../budget/collections';
import { FREQUENCIES, sortItems, summarizeItem } from '../../budget/itemList';
import { calculateReminderThreshold } from '../../budget/reminders';
import { findEndDate } from '../../budget/terms';
import type { RootState } from '../rootReducer';

/** Memoised, so that saving one item redraws only its row. */
const getSummary = weakMapMemoize(summarizeItem);

/** Every item as it stands today, largest first. */
export const selectItemSummaries = createSelector([selectLedger, selectToday], (ledger, today) =>
  sortItems(
    ledger.items.map((item) => getSummary(item, today, ledger.roundingUnit)),
    'amount',
  ),
);

/** The items that can still book something, this month or later. */
export const selectCurrentSummaries = createSelector(
  [selectItemSummaries, selectThisMonth],
  (summaries, thisMonth) =>
    summaries.filter(({ item }) => (findEndDate(item) ?? thisMonth) >= thisMonth),
);

export const selectSummariesByCategory = createSelector([selectItemSummaries], (summaries) =>
  groupBy(summaries, ({ item }) => item.categoryId),
);

export const selectUsedFrequencies = createSelector([selectItemSummaries], (summaries) => {
  const used = new Set(summaries.map(({ frequency }) => frequency));
  return FREQUENCIES.filter((frequency) => used.has(frequency));
});

export const selectItemSort = (state: RootState) => state.device.itemSort ?? 'amount';

export const selectSortedSummaries = createSelector(
  [selectItemSummaries, selectItemSort],
  sortItems,
);

export const selectReminderThreshold = createSelector(
  [selectItemSummaries],
  calculateReminderThreshold,
);
