import { lruMemoize } from '@reduxjs/toolkit';

import { shiftMonth } from '../../budget/calendar';
import { ascending } from '../../budget/collections';
import { indexEdits } from '../../budget/edits';
import { changesBetween } from '../../budget/itemMonths';
import { legendOf } from '../../budget/legend';
import { bookMonth, type Ledger } from '../../budget/month';
import { paymentsOf } from '../../budget/payments';
import { reservesAt } from '../../budget/setAside';
import type { Month } from '../../types/calendar';
import type { RootState } from '../rootReducer';
import { selectCategories } from './categories';
import { createSelector } from './createSelector';
import { selectItems } from './household';

/** Enough for the screens that are open at once. Paging through months must not grow the heap. */
const MONTHS_KEPT = 26;

export const selectEdits = createSelector([(state: RootState) => state.entries], indexEdits);

export const selectLedger = createSelector([selectItems, selectEdits], (items, edits): Ledger => ({
  items,
  edits,
}));

/** It depends on items and entries alone, so a category's rename generates nothing again. */
export const selectMonthBooker = createSelector([selectLedger], (ledger) =>
  lruMemoize((month: Month) => bookMonth(ledger, month), { maxSize: MONTHS_KEPT }),
);

export const selectMonth = (state: RootState, month: Month) => selectMonthBooker(state)(month);

export const selectLegend = createSelector([selectMonth, selectCategories], (booked, categories) =>
  legendOf(booked.expenses, categories),
);

/** The fixed costs that are really paid in a month, by day. */
export const selectDuePayments = createSelector([selectMonth], ({ expenses }) =>
  expenses.flatMap(paymentsOf).sort((a, b) => ascending(a.dueDate, b.dueDate)),
);

export const selectReserves = createSelector(
  [selectLedger, (_: RootState, month: Month) => month],
  reservesAt,
);

export const selectChanges = createSelector(
  [(state: RootState, month: Month) => selectMonth(state, shiftMonth(month, -1)), selectMonth],
  changesBetween,
);
