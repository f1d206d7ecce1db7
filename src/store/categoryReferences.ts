import type { CategoryReplacement } from './slices/categoryReplacementsSlice';
import { hasSameTables, mapAllItems } from './tables';
import type { Household } from '../types/household';

const TABLES = ['categories', 'recurringItems', 'scenarioAdjustments'] as const;

interface State extends Pick<Household, (typeof TABLES)[number]> {
  categoryReplacements: CategoryReplacement[];
}

/** Returns `categoryId` if it exists, else the id that it was merged into, else Uncategorised's. */
export function resolveCategoryId(state: State, categoryId: string): string {
  const exists = (id: string) => state.categories.some((category) => category.id === id);
  let resolvedId = categoryId;
  for (const replacement of state.categoryReplacements) {
    if (replacement.categoryId === resolvedId && !exists(resolvedId)) {
      resolvedId = replacement.replacementId;
    }
  }
  if (exists(resolvedId)) return resolvedId;
  return state.categories.find(({ isSystem }) => isSystem)?.id ?? categoryId;
}

/** Enforces that every item, also a scenario's own, is in a category that exists. */
export function repairCategoryReferences<Root extends State>(state: Root, previous: Root): Root {
  if (hasSameTables(state, previous, TABLES)) return state;

  const categoryIds = new Set(state.categories.map(({ id }) => id));
  return mapAllItems(state, (item) =>
    categoryIds.has(item.categoryId)
      ? item
      : { ...item, categoryId: resolveCategoryId(state, item.categoryId) },
  );
}
