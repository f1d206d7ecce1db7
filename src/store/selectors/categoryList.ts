import { selectCategories } from './categories';
import { createSelector } from './createSelector';
import { selectSummariesByCategory } from './items';
import { calculateCategoryTotals, sortCategoriesByTotal } from '../../budget/categoryList';
import type { RootState } from '../rootReducer';

export const selectCategorySort = (state: RootState) => state.device.categorySort ?? 'name';

/** Has no entry for a category without items. */
export const selectCategoryTotals = createSelector(
  [selectSummariesByCategory],
  calculateCategoryTotals,
);

export const selectSortedCategories = createSelector(
  [selectCategories, selectCategoryTotals, selectCategorySort],
  (categories, totals, sort) =>
    sort === 'total' ? sortCategoriesByTotal(categories, totals) : categories,
);
