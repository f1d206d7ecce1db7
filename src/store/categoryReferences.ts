import { mapRows } from './rows';
import type { CategoryReplacement } from './slices/categoryReplacementsSlice';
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
export function repairCategoryReferences<Root extends State>(state: Root, previous?: Root): Root {
  if (TABLES.every((table) => state[table] === previous?.[table])) return state;

  const categoryIds = new Set(state.categories.map(({ id }) => id));
  const repairItem = <Item extends { categoryId: string }>(item: Item): Item =>
    categoryIds.has(item.categoryId)
      ? item
      : { ...item, categoryId: resolveCategoryId(state, item.categoryId) };

  return {
    ...state,
    recurringItems: mapRows(state.recurringItems, repairItem),
    scenarioAdjustments: mapRows(state.scenarioAdjustments, (adjustment) => {
      const ownItem = adjustment.ownItem && repairItem(adjustment.ownItem);
      return ownItem === adjustment.ownItem ? adjustment : { ...adjustment, ownItem };
    }),
  };
}
