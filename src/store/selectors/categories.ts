import { weakMapMemoize } from '@reduxjs/toolkit';

import { type CategorySuggester, createCategorySuggester } from '../../budget/categorySuggestion';
import { findCategoryTopic } from '../../budget/categoryTopics';
import { indexById } from '../../budget/collections';
import { isSameName } from '../../budget/names';
import { getDefaultCategoryKey } from '../../budget/newItem';
import type { CategoryTopic } from '../../constants/categoryKeywords';
import { translatorFor } from '../../i18n';
import { type Category, STARTER_KEYS, type StarterKey } from '../../types/category';
import type { ItemKind } from '../../types/item';
import { type Language, LANGUAGES } from '../../types/settings';
import { resolveCategoryId } from '../categoryReferences';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';
import { selectItems, selectLanguage } from './household';

const getStarterName = (key: StarterKey, language: Language) =>
  translatorFor(language)(`starters.category.${key}`);

/** Memoised, so that editing one category redraws only the rows of that one. */
const applyName = weakMapMemoize((category: Category, name: string): Category => ({
  ...category,
  name,
}));

/** A starter keeps its name in another language if a user-named category has the translated one. */
function translateCategories(categories: readonly Category[], language: Language): Category[] {
  const userNames = categories.filter(({ nameKey }) => !nameKey).map(({ name }) => name);
  const isAvailable = (name: string) => !userNames.some((userName) => isSameName(userName, name));
  return categories.map((category) => {
    const { nameKey } = category;
    if (!nameKey) return category;
    const names = [language, ...LANGUAGES].map((candidate) => getStarterName(nameKey, candidate));
    return applyName(category, names.find(isAvailable) ?? `${names[0]} (2)`);
  });
}

/** The categories under the names that the user sees, by name, with Uncategorised last. */
export const selectCategories = createSelector(
  [(state: RootState) => state.categories, selectLanguage],
  (categories, language): Category[] => {
    const { compare } = new Intl.Collator(language);
    return translateCategories(categories, language).sort(
      (a, b) => Number(a.isSystem) - Number(b.isSystem) || compare(a.name, b.name),
    );
  },
);

const selectCategoriesById = createSelector([selectCategories], (categories) =>
  indexById(categories),
);

export function selectUncategorised(state: RootState): Category {
  const category = selectCategories(state).find(({ isSystem }) => isSystem);
  if (!category) throw new Error('state.categories has no category with isSystem set.');
  return category;
}

/** A screen or form may outlive its category, and then gets the one that took over its items. */
export function selectCategory(state: RootState, categoryId: string): Category {
  const categoriesById = selectCategoriesById(state);
  return (
    categoriesById.get(categoryId) ??
    categoriesById.get(resolveCategoryId(state, categoryId)) ??
    selectUncategorised(state)
  );
}

/**
 * A topic's category is the one with the starter's name, else the starter unless it was renamed,
 * else the first whose name has that topic. The id is irrelevant, since a rename keeps it.
 */
export const selectCategoriesByTopic = createSelector(
  [selectCategories, selectLanguage],
  (categories, language) => {
    const categoriesByTopic = new Map<CategoryTopic | StarterKey, Category>();
    for (const key of STARTER_KEYS) {
      const starterName = getStarterName(key, language);
      const category =
        categories.find(({ name }) => isSameName(name, starterName)) ??
        categories.find(({ nameKey }) => nameKey === key);
      if (category) categoriesByTopic.set(key, category);
    }
    for (const category of categories.filter(({ nameKey }) => !nameKey)) {
      const topic =
        findCategoryTopic(category.name, 'expense') ?? findCategoryTopic(category.name, 'income');
      if (topic && !categoriesByTopic.has(topic)) categoriesByTopic.set(topic, category);
    }
    return categoriesByTopic;
  },
);

/** The category for a preset of the starter `key`, or Uncategorised if the household has none. */
export function selectStarterCategory(state: RootState, key: StarterKey): Category {
  if (key === 'uncategorised') return selectUncategorised(state);
  return selectCategoriesByTopic(state).get(key) ?? selectUncategorised(state);
}

/** Returns a function that suggests a category id for a typed item name. */
export const selectCategorySuggester = createSelector(
  [selectItems, selectUncategorised, selectCategoriesByTopic],
  (items, uncategorised, categoriesByTopic): CategorySuggester =>
    createCategorySuggester(
      items.filter(({ categoryId }) => categoryId !== uncategorised.id),
      (topic) => categoriesByTopic.get(topic)?.id,
    ),
);

/** The category of a new item until the user chooses one. */
export function selectDefaultCategoryId(state: RootState, name: string, kind: ItemKind): string {
  return (
    selectCategorySuggester(state)(name, kind) ??
    selectStarterCategory(state, getDefaultCategoryKey(kind)).id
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
