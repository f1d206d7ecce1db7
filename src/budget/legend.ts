import { groupBy, sumBy } from './collections';
import { type Entry, sumEntries } from './entries';
import type { Category } from '../types/category';

const LEGEND_LENGTH = 5;

export interface CategoryTotal {
  category: Category;
  cents: number;
}

export interface Legend {
  top: CategoryTotal[];
  other?: { categoryIds: string[]; cents: number };
}

/** The categories that have entries, largest first, with ties by name. */
export function sumByCategory(
  entries: readonly Entry[],
  categories: readonly Category[],
): CategoryTotal[] {
  const groups = groupBy(entries, (entry) => entry.item.categoryId);
  return categories
    .flatMap((category) => {
      const group = groups.get(category.id);
      return group ? [{ category, cents: sumEntries(group) }] : [];
    })
    .sort((a, b) => b.cents - a.cents || a.category.name.localeCompare(b.category.name));
}

export function buildLegend(entries: readonly Entry[], categories: readonly Category[]): Legend {
  const totals = sumByCategory(entries, categories);
  const remaining = totals.slice(LEGEND_LENGTH);
  if (remaining.length === 0) return { top: totals };
  return {
    top: totals.slice(0, LEGEND_LENGTH),
    other: {
      categoryIds: remaining.map(({ category }) => category.id),
      cents: sumBy(remaining, ({ cents }) => cents),
    },
  };
}

export function isSameLegend(a: Legend, b: Legend): boolean {
  const isSameTotal = ({ category, cents }: CategoryTotal, index: number) =>
    category === b.top[index]?.category && cents === b.top[index].cents;
  return (
    a.top.length === b.top.length &&
    a.top.every(isSameTotal) &&
    a.other?.cents === b.other?.cents &&
    a.other?.categoryIds.join() === b.other?.categoryIds.join()
  );
}
