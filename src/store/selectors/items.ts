import { monthOf } from '../../budget/calendar';
import { groupBy } from '../../budget/collections';
import { sortItems, summariseItems } from '../../budget/itemList';
import { reminderThreshold } from '../../budget/reminders';
import { createSelector } from './createSelector';
import { selectItems, selectThisMonth, selectToday } from './household';
import { selectLedger } from './months';

/** Every item as it stands today, largest first. */
export const selectItemSummaries = createSelector([selectLedger, selectToday], (ledger, today) =>
  sortItems(summariseItems(ledger, today), 'amount'),
);

/** The items that can still book something, this month or later. */
export const selectCurrentSummaries = createSelector(
  [selectItemSummaries, selectThisMonth],
  (summaries, thisMonth) =>
    summaries.filter(({ item }) => !item.endDate || monthOf(item.endDate) >= thisMonth),
);

export const selectSummariesByCategory = createSelector([selectItemSummaries], (summaries) =>
  groupBy(summaries, ({ item }) => item.categoryId),
);

export const selectReminderThreshold = createSelector(
  [selectItems, selectToday],
  reminderThreshold,
);
