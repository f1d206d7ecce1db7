import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectThisMonth, selectToday } from './household';
import { selectLedger } from './months';
import { groupBy } from '../../budget/collections';
import { sortItems, summariseItem } from '../../budget/itemList';
import { calculateReminderThreshold } from '../../budget/reminders';
import { findEndDate } from '../../budget/terms';

/** Memoised, so that saving one item redraws only its row. */
const summaryOf = weakMapMemoize(summariseItem);

/** Every item as it stands today, largest first. */
export const selectItemSummaries = createSelector([selectLedger, selectToday], (ledger, today) =>
  sortItems(
    ledger.items.map((item) => summaryOf(item, today, ledger.roundingUnit)),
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

export const selectReminderThreshold = createSelector(
  [selectItemSummaries],
  calculateReminderThreshold,
);
