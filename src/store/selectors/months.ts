import { lruMemoize } from '@reduxjs/toolkit';

import { selectCategories } from './categories';
import { createSelector } from './createSelector';
import { selectFirstMonth, selectItems, selectRoundingUnit, selectToday } from './household';
import { shiftMonth } from '../../budget/calendar';
import { buildLegend } from '../../budget/legend';
import { memoizeByIdentity } from '../../budget/memoize';
import { bookMonth, type Ledger } from '../../budget/month';
import { listMonthChanges } from '../../budget/monthChanges';
import { listMonthPayments } from '../../budget/monthPayments';
import { calculateReserves } from '../../budget/reserves';
import type { Month } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import type { RootState } from '../rootReducer';

/** Enough for the screens that are open at once. Paging through months must not grow the heap. */
const MONTH_CACHE_OPTIONS = { maxSize: 26 };

export const selectLedger = createSelector(
  [selectItems, selectRoundingUnit],
  (items, roundingUnit): Ledger => ({ items, roundingUnit }),
);

const getMonthArgument = (_: RootState, month: Month) => month;

/** Depends on the items alone, so renaming a category does not invalidate its cache. */
export const selectMonthBooker = createSelector([selectLedger], (ledger) =>
  lruMemoize((month: Month) => bookMonth(ledger, month), MONTH_CACHE_OPTIONS),
);

export const selectMonth = (state: RootState, month: Month) => selectMonthBooker(state)(month);

export const selectLegend = createSelector([selectMonth, selectCategories], (booked, categories) =>
  buildLegend(booked.expenses, categories),
);

/** Memoised by month and item, so that a change to one item lists only its payments again. */
const getItemPaymentLookup = lruMemoize(
  (month: Month) => memoizeByIdentity((item: RecurringItem) => listMonthPayments([item], month)),
  MONTH_CACHE_OPTIONS,
);

/** Returns a cached `listMonthPayments` for the household's items. */
export const selectMonthPaymentLookup = createSelector([selectItems], (items) =>
  lruMemoize((month: Month) => items.flatMap(getItemPaymentLookup(month)), MONTH_CACHE_OPTIONS),
);

/** The expenses that are due in a month, in full and unsorted. */
export const selectDueBills = createSelector(
  [selectMonthPaymentLookup, getMonthArgument],
  (getMonthPayments, month) =>
    getMonthPayments(month).filter(({ item }) => item.kind === 'expense'),
);

export const selectReserves = createSelector(
  [selectLedger, getMonthArgument, selectToday],
  calculateReserves,
);

/** Empty if the previous month is incomplete. */
export const selectMonthChanges = createSelector(
  [selectMonthBooker, getMonthArgument, selectFirstMonth, selectRoundingUnit],
  (getBookedMonth, month, firstMonth, roundingUnit) => {
    if (month <= firstMonth) return [];
    const previous = getBookedMonth(shiftMonth(month, -1));
    return listMonthChanges(previous, getBookedMonth(month), roundingUnit);
  },
);
