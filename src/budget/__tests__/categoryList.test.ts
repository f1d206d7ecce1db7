import { calculateCategoryTotals, sortCategoriesByTotal } from '../categoryList';

const createSummary = (monthlyCents, status = 'active', kind = 'expense') => ({
  item: { kind },
  status,
  monthlyCents,
});

const totals = calculateCategoryTotals(
  new Map([
    ['media', [createSummary(1000), createSummary(999, 'ended'), createSummary(599, 'ended')]],
    ['housing', [createSummary(3000), createSummary(5000, 'active', 'income')]],
    ['work', [createSummary(9000, 'active', 'income')]],
  ]),
);

test('ended items are counted apart and add nothing', () => {
  expect(totals.get('media')).toMatchObject({ itemCount: 1, endedCount: 2, expenseCents: 1000 });
});

test('a share is taken of all expenses, and income does not reduce it', () => {
  expect([...totals.values()].map(({ expenseShare }) => expenseShare)).toEqual([0.25, 0.75, 0]);
});

test('a share is 0 in a household without expenses', () => {
  const incomeOnly = new Map([['work', [createSummary(9000, 'active', 'income')]]]);
  expect(calculateCategoryTotals(incomeOnly).get('work').expenseShare).toBe(0);
});

test('the order by total is expenses, then income, then empty categories', () => {
  const categories = ['empty', 'work', 'media', 'housing'].map((id) => ({ id }));
  const sortedIds = sortCategoriesByTotal(categories, totals).map(({ id }) => id);
  expect(sortedIds).toEqual(['housing', 'media', 'work', 'empty']);
});
