import { sumBy } from './collections';
import { type ItemSummary, sumMonthlyCents } from './itemList';
import type { Category } from '../types/category';

/** What a category's items come to in an ordinary month. Income is never netted against costs. */
export interface CategoryTotals {
  /** Excludes ended items. */
  itemCount: number;
  endedCount: number;
  expenseCents: number;
  incomeCents: number;
  /** `expenseCents` as a fraction of all categories' expenses, from 0 to 1. */
  expenseShare: number;
}

export const EMPTY_CATEGORY_TOTALS: CategoryTotals = {
  itemCount: 0,
  endedCount: 0,
  expenseCents: 0,
  incomeCents: 0,
  expenseShare: 0,
};

export function calculateCategoryTotals(
  summariesByCategory: ReadonlyMap<string, readonly ItemSummary[]>,
): Map<string, CategoryTotals> {
  const groups = [...summariesByCategory];
  const allExpenseCents = sumBy(groups, ([, summaries]) => sumMonthlyCents(summaries, 'expense'));
  return new Map(
    groups.map(([categoryId, summaries]) => {
      const endedCount = summaries.filter(({ status }) => status === 'ended').length;
      const expenseCents = sumMonthlyCents(summaries, 'expense');
      const totals: CategoryTotals = {
        itemCount: summaries.length - endedCount,
        endedCount,
        expenseCents,
        incomeCents: sumMonthlyCents(summaries, 'income'),
        expenseShare: allExpenseCents === 0 ? 0 : expenseCents / allExpenseCents,
      };
      return [categoryId, totals];
    }),
  );
}

/** By expenses, then income, then item count, all descending. Ties keep the order of `categories`. */
export function sortCategoriesByTotal(
  categories: readonly Category[],
  totalsByCategory: ReadonlyMap<string, CategoryTotals>,
): Category[] {
  const getTotals = ({ id }: Category) => totalsByCategory.get(id) ?? EMPTY_CATEGORY_TOTALS;
  return [...categories].sort((firstCategory, secondCategory) => {
    const [first, second] = [getTotals(firstCategory), getTotals(secondCategory)];
    return (
      second.expenseCents - first.expenseCents ||
      second.incomeCents - first.incomeCents ||
      second.itemCount - first.itemCount
    );
  });
}
