import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectItems, selectThisMonth, selectToday } from './household';
import { selectLedger } from './months';
import { groupBy } from '../../budget/collections';
import { sortItems, summariseItem } from '../../budget/itemList';
import { reminderThreshold } from '../../budget/reminders';
import { endsBeforeMonth } from '../../budget/terms';

/** Memoised, so that saving one item redraws only its row. */
const summaryOf = weakMapMemoize(summariseItem);

/** Every item as it stands today, largest first. */
export const selectItemSummaries = createSelector([selectLedger, selectToday], (ledger, today) =>
  sortItems(
    ledger.items.map((item) => summaryOf(item, ledger.edits, today)),
    'amount',
  ),
);

/** The items that can still book something, this month or later. */
export const selectCurrentSummaries = createSelector(
  [selectItemSummaries, selectThisMonth],
  (summaries, thisMonth) => summaries.filter(({ item }) => !endsBeforeMonth(item, thisMonth)),
);

export const selectSummariesByCategory = createSelector([selectItemSummaries], (summaries) =>
  groupBy(summaries, ({ item }) => item.categoryId),
);

export const selectReminderThreshold = createSelector(
  [selectItems, selectToday],
  reminderThreshold,
);
