import {
  deriveSettlement,
  listSettledMonths,
  type SettlementContext,
} from '../../budget/settlements';
import { findCouple, isEverShared, splitMonth } from '../../budget/split';
import type { Month } from '../../types/calendar';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';
import {
  selectItems,
  selectPeople,
  selectProOwned,
  selectRoundingUnit,
  selectThisMonth,
} from './household';
import { selectMonthBooker } from './months';

export const selectSplitSettings = (state: RootState) => state.splitSettings;

/** Fair Split is shown while there are two people and Pro is owned. */
export const selectCouple = createSelector([selectPeople, selectProOwned], (people, proOwned) =>
  proOwned ? findCouple(people) : undefined,
);

export const selectHasSharedCost = createSelector([selectItems], (items) =>
  items.some(isEverShared),
);

/** Returns a function that splits a month, or `undefined` while Fair Split is hidden. */
export const selectSplitGetter = createSelector(
  [selectMonthBooker, selectCouple, selectSplitSettings, selectRoundingUnit],
  (book, couple, settings, roundingUnit) =>
    couple && ((month: Month) => splitMonth(book(month), couple, settings, roundingUnit)),
);

const selectSettlementContext = createSelector(
  [selectSplitSettings, selectThisMonth, (state: RootState) => state.settlements],
  ({ startMonth }, thisMonth, records): SettlementContext => ({ startMonth, thisMonth, records }),
);

/** Returns a function, so that only the settlements in view are derived. */
export const selectSettlementFinder = createSelector(
  [selectSettlementContext, selectSplitGetter],
  (context, getSplit) => (month: Month) => getSplit && deriveSettlement(context, month, getSplit),
);

export const selectSettledMonths = createSelector([selectSettlementContext], listSettledMonths);
