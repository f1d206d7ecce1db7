import * as fc from 'fast-check';

import { anyItems, anyMonth } from '../../../test/arbitraries';
import { cost, createLedger, household, TODAY } from '../../../test/builders';
import { sumBy } from '../collections';
import { listSections } from '../itemMonths';
import { buildLegend } from '../legend';
import { bookMonth, calculateIncomeShares } from '../month';

const { categories } = household();

const listItemMonths = (entries) =>
  listSections(entries, ({ dueDate }) => dueDate >= TODAY).flatMap(({ itemMonths }) => itemMonths);

test.each([
  [3000, 1000, { fixed: 33, available: 67 }],
  [1000, 335, { fixed: 34, available: 66 }],
  [1000, 1500, { fixed: 150, available: -50 }],
  [0, 1000, undefined],
])('of an income of %d, costs of %d give the shares %j', (incomeCents, expenseCents, shares) => {
  expect(calculateIncomeShares({ incomeCents, expenseCents })).toEqual(shares);
});

describe('the legend', () => {
  const legendFor = (count) =>
    buildLegend(
      bookMonth(
        createLedger(categories.slice(0, count).map(({ id }) => cost(id, 10, { categoryId: id }))),
        '2027-01',
      ).expenses,
      categories,
    );

  test('orders ties by name, and has Other only beyond five categories', () => {
    expect(legendFor(5).top.map(({ category }) => category.name)).toEqual([
      'Housing',
      'Insurance',
      'Phone & internet',
      'Transport',
      'Utilities',
    ]);
    expect(legendFor(5).other).toBeUndefined();
    expect(legendFor(6).other).toEqual({ categoryIds: ['utilities'], cents: 1000 });
  });

  test('and the entries add up to the totals', () => {
    fc.assert(
      fc.property(anyItems(40), anyMonth, (items, month) => {
        const totals = bookMonth(createLedger(items), month);
        const { top, other } = buildLegend(totals.expenses, categories);
        const centsOf = (rows) => sumBy(rows, ({ cents }) => cents);
        expect(centsOf(top) + (other?.cents ?? 0)).toBe(totals.expenseCents);
        expect(centsOf(listItemMonths(totals.expenses))).toBe(totals.expenseCents);
        expect(centsOf(listItemMonths(totals.income)) - totals.expenseCents).toBe(
          totals.availableCents,
        );
      }),
    );
  });
});
