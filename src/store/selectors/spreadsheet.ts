import { selectCategories, selectCategorySuggester, selectStarterCategory } from './categories';
import { createSelector } from './createSelector';
import {
  pickHousehold,
  selectFirstPerson,
  selectFormat,
  selectItems,
  selectPeople,
  selectProOwned,
  selectToday,
} from './household';
import { findNewlyExceededLimit } from '../../budget/householdLimits';
import { getDefaultCategoryKey } from '../../budget/newItem';
import type { ExportSource } from '../../services/spreadsheet/exportItems';
import type { Additions, ImportTarget } from '../../services/spreadsheet/preview';
import type { RootState } from '../rootReducer';

export const selectExportSource = createSelector(
  [selectFormat, selectToday, selectItems, selectCategories, selectPeople],
  (format, today, items, categories, people): ExportSource => ({
    format,
    today,
    items,
    categories,
    people,
  }),
);

/** The first limit that the household would exceed with `additions`. */
export function findExceededLimit(state: RootState, { items, categories }: Additions) {
  const household = pickHousehold(state);
  return findNewlyExceededLimit(household, {
    ...household,
    recurringItems: [...state.recurringItems, ...items],
    categories: [...state.categories, ...categories],
  });
}

export const selectImportTarget = createSelector(
  [
    selectExportSource,
    selectCategorySuggester,
    (state: RootState) => selectStarterCategory(state, getDefaultCategoryKey('income')),
    (state: RootState) => selectStarterCategory(state, getDefaultCategoryKey('expense')),
    selectFirstPerson,
    selectProOwned,
  ],
  (household, suggestCategory, income, expense, firstPerson, proOwned): ImportTarget => ({
    ...household,
    suggestCategory,
    defaultCategories: { income, expense },
    people: [firstPerson, ...household.people.slice(1)],
    canAddPerson: proOwned,
  }),
);
