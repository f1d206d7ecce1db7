import { lruMemoize } from '@reduxjs/toolkit';

import { selectCategories } from './categories';
import { createSelector } from './createSelector';
import { selectItems, selectRoundingUnit, selectToday } from './household';
import { firstDayOf, getLastDay, shiftMonth } from '../../budget/calendar';
import { ascending } from '../../budget/collections';
import { changesBetween } from '../../budget/itemMonths';
import { legendOf } from '../../budget/legend';
import { bookMonth, type Ledger } from '../../budget/month';
import { listPayments } from '../../budget/payments';
import { calculateReserves } from '../../budget/reserves';
import type { Month } from '../../types/calendar';
import type { RootState } from '../rootReducer';

/** Enough for the screens that are open at once. Paging through months must not grow the heap. */
const MONTHS_KEPT = 26;

export const selectLedger = createSelector(
  [selectItems, selectRoundingUnit],
  (items, roundingUnit): Ledger => ({ items, roundingUnit }),
);

const getMonthArgument = (_: RootState, month: Month) => month;

/** It depends on the items alone, so a category's rename generates nothing again. */
export const selectMonthBooker = createSelector([selectLedger], (ledger) =>
  lruMemoize((month: Month) => bookMonth(ledger, month), { maxSize: MONTHS_KEPT }),
);

export const selectMonth = (state: RootState, month: Month) => selectMonthBooker(state)(month);

export const selectLegend = createSelector([selectMonth, selectCategories], (booked, categories) =>
  legendOf(booked.expenses, categories),
);

/** The fixed costs that are really paid in a month, by day. */
export const selectDuePayments = createSelector([selectItems, getMonthArgument], (items, month) => {
  const range = { from: firstDayOf(month), to: getLastDay(month) };
  return items
    .flatMap((item) => (item.kind === 'expense' ? listPayments(item, range) : []))
    .sort((a, b) => ascending(a.dueDate, b.dueDate));
});

export const selectReserves = createSelector(
  [selectLedger, getMonthArgument, selectToday],
  calculateReserves,
);

export const selectChanges = createSelector(
  [(state: RootState, month: Month) => selectMonth(state, shiftMonth(month, -1)), selectMonth],
  changesBetween,
);
