import { weakMapMemoize } from '@reduxjs/toolkit';

import { indexById } from '../../budget/collections';
import { sameName } from '../../budget/names';
import { translatorFor } from '../../i18n';
import type { Category, StarterKey } from '../../types/category';
import type { Language } from '../../types/settings';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';
import { selectLanguage } from './household';

/** Memoised, so that editing one category redraws only the rows of that one. */
const translated = weakMapMemoize((category: Category, language: Language): Category => {
  const { nameKey } = category;
  return nameKey
    ? { ...category, name: translatorFor(language)(`starters.category.${nameKey}`) }
    : category;
});

/** The categories under the names that the user sees, by name, with Uncategorised last. */
export const selectCategories = createSelector(
  [(state: RootState) => state.categories, selectLanguage],
  (categories, language): Category[] => {
    const { compare } = new Intl.Collator(language);
    return categories
      .map((category) => translated(category, language))
      .sort((a, b) => Number(a.isSystem) - Number(b.isSystem) || compare(a.name, b.name));
  },
);

export const selectCategoriesById = createSelector([selectCategories], (categories) =>
  indexById(categories),
);

export function selectUncategorised(state: RootState): Category {
  const category = selectCategories(state).find(({ isSystem }) => isSystem);
  if (!category) throw new Error('A household always has Uncategorised.');
  return category;
}

/** A screen or form may outlive its category, and then shows Uncategorised. */
export function selectCategory(state: RootState, categoryId: string): Category {
  return selectCategoriesById(state).get(categoryId) ?? selectUncategorised(state);
}

/** Where a preset goes: its starter category, a namesake of a deleted one, or Uncategorised. */
export function selectStarterCategory(state: RootState, key: StarterKey): Category {
  const usualName = translatorFor(selectLanguage(state))(`starters.category.${key}`);
  return (
    selectCategoriesById(state).get(key) ??
    selectCategories(state).find(({ name }) => sameName(name, usualName)) ??
    selectUncategorised(state)
  );
}

/** How many items are in a category, ended and scenario-only ones included. */
export function selectCategoryUses(state: RootState, categoryId: string): number {
  const items = [
    ...state.recurringItems,
    ...state.scenarioAdjustments.map(({ ownItem }) => ownItem),
  ];
  return items.filter((item) => item?.categoryId === categoryId).length;
}
