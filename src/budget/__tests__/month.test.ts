import * as fc from 'fast-check';

import { anyAmount, anyDay, anyItems, anyMonth } from '../../../test/arbitraries';
import {
  booked,
  cost,
  entryEdit,
  fortnightly,
  household,
  income,
  ledgerOf,
  yearly,
} from '../../../test/builders';
import { monthsFrom, shiftMonth } from '../calendar';
import { sumBy } from '../collections';
import { monthlyShare, yearlyCost } from '../interval';
import { changesBetween, itemMonthsOf } from '../itemMonths';
import { legendOf } from '../legend';
import { bookMonth, incomeShares } from '../month';
import { reservesAt } from '../setAside';

const YEAR = monthsFrom('2027-01', 12);
const inMarch = { ...yearly, startDate: '2027-03-15' };
const { categories } = household();

describe('what a month books', () => {
  test('due mode books each payment in full in its month', () => {
    const insurance = cost('Insurance', 1200, { ...inMarch, yearlyMode: 'due' });
    expect(booked(insurance, ['2027-01', '2027-03', '2027-04'])).toEqual([0, 1200, 0]);
    expect(booked(cost('Cleaning', 50, { ...fortnightly, yearlyMode: 'due' }), YEAR)).toEqual([
      150, 100, 100, 100, 100, 100, 150, 100, 100, 100, 100, 150,
    ]);
  });

  test('a bill is spread from its stored month, or else from its due month', () => {
    expect(
      booked(cost('Insurance', 1200, { ...inMarch, spreadFrom: '2027-01' }), ['2026-12', ...YEAR]),
    ).toEqual([0, ...YEAR.map(() => 100)]);
    expect(booked(cost('Insurance', 1200, inMarch), ['2027-02', '2027-03'])).toEqual([0, 100]);
  });

  test("a cycle's last month takes the remainder", () => {
    expect(booked(cost('Insurance', 487, inMarch), monthsFrom('2027-03', 12))).toEqual([
      ...Array(11).fill(40.58),
      40.62,
    ]);
    expect(
      booked(cost('Insurance', 487, { ...inMarch, spreadFrom: '2027-01' }), ['2027-01', '2027-02']),
    ).toEqual([40.58, 40.62]);
  });

  test('days and weeks are spread over 30.4375 days, rounded half up', () => {
    const cleaning = cost('Cleaning', 50, fortnightly);
    expect(booked(cleaning, YEAR)).toEqual(YEAR.map(() => 108.71));
    expect(yearlyCost(cleaning)).toBe(130_446);
    expect(monthlyShare({ amountCents: 8, intervalUnit: 'day', intervalCount: 1 })).toBe(244);
  });

  test('a spread item is active through its end month', () => {
    expect(
      booked(cost('Insurance', 1200, { ...inMarch, endDate: '2027-05-02' }), [
        '2027-05',
        '2027-06',
      ]),
    ).toEqual([100, 0]);
  });

  test('an override or tombstone holds for its own entry alone', () => {
    const edits = [
      entryEdit('rent', '2027-02', { amountCents: 500 }),
      entryEdit('rent', '2027-04', { deleted: true }),
    ];
    expect(booked(cost('Rent', 900), YEAR.slice(0, 5), edits)).toEqual([900, 5, 900, 0, 900]);
    const cleaning = cost('Cleaning', 50, { ...fortnightly, yearlyMode: 'due' });
    expect(
      booked(cleaning, ['2027-01'], [entryEdit('cleaning', '2027-01-15', { deleted: true })]),
    ).toEqual([100]);
  });

  test("a cycle's shares add up to its amount", () => {
    fc.assert(
      fc.property(
        anyAmount,
        anyDay,
        fc.integer({ min: 1, max: 40 }),
        fc.nat(3),
        (amountCents, startDate, intervalCount, cycle) => {
          const ledger = ledgerOf([cost('Bill', 1, { amountCents, startDate, intervalCount })]);
          const months = monthsFrom(shiftMonth(startDate, cycle * intervalCount), intervalCount);
          expect(sumBy(months, (month) => bookMonth(ledger, month).expenseCents)).toBe(amountCents);
        },
      ),
    );
  });
});

test.each([
  [3000, 1000, { fixed: 33, available: 67 }],
  [1000, 335, { fixed: 34, available: 66 }],
  [1000, 1500, { fixed: 150, available: -50 }],
  [0, 1000, undefined],
])('of an income of %d, costs of %d give the shares %j', (incomeCents, expenseCents, shares) => {
  expect(incomeShares({ incomeCents, expenseCents })).toEqual(shares);
});

describe('the legend', () => {
  const legendFor = (count) =>
    legendOf(
      bookMonth(
        ledgerOf(categories.slice(0, count).map(({ id }) => cost(id, 10, { categoryId: id }))),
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
        const totals = bookMonth(ledgerOf(items), month);
        const { top, other } = legendOf(totals.expenses, categories);
        const centsOf = (rows) => sumBy(rows, ({ cents }) => cents);
        expect(centsOf(top) + (other?.cents ?? 0)).toBe(totals.expenseCents);
        expect(centsOf(itemMonthsOf(totals.expenses))).toBe(totals.expenseCents);
        expect(centsOf(itemMonthsOf(totals.income)) - totals.expenseCents).toBe(
          totals.availableCents,
        );
      }),
    );
  });
});

describe('set aside', () => {
  const reserved = (item, months) =>
    months.map((month) => sumBy(reservesAt(ledgerOf([item]), month), ({ cents }) => cents) / 100);

  test.each(['due', 'spread'])(
    'has the bill saved when its month begins, in %s mode',
    (yearlyMode) => {
      expect(
        reserved(cost('Insurance', 1200, { ...inMarch, yearlyMode }), YEAR.slice(0, 3)),
      ).toEqual([1100, 1200, 100]);
    },
  );

  test('is zero before the month in which the item was created', () => {
    const item = cost('Insurance', 1200, { ...inMarch, createdAt: '2027-01-07T12:00:00.000Z' });
    expect(reserved(item, ['2026-12', '2027-01'])).toEqual([0, 1100]);
  });

  test('saves for the price that the next bill will have', () => {
    const item = cost('Insurance', 1200, { ...yearly, startDate: '2026-03-15' });
    expect(
      reserved({ ...item, changes: [{ ...item, from: '2027-03', amountCents: 240_000 }] }, [
        '2027-01',
      ]),
    ).toEqual([2200]);
  });

  test('counts the months between payments that go by weeks', () => {
    expect(
      reserved(cost('Lenses', 90, { intervalUnit: 'week', intervalCount: 13 }), YEAR.slice(0, 4)),
    ).toEqual([30, 60, 90, 30]);
  });

  test.each([
    ['a monthly cost', cost('Rent', 900)],
    ['a short cycle', cost('Cleaning', 50, fortnightly)],
    ['income', income('Bonus', 1200, inMarch)],
    [
      'a bill that ends before it is due again',
      cost('Tax', 120, { ...yearly, endDate: '2027-12-31' }),
    ],
    ['a bill over a cycle away', cost('Tax', 120, { ...yearly, startDate: '2029-01-01' })],
  ])('is nothing for %s', (_, item) => {
    expect(reserved(item, ['2027-01'])).toEqual([0]);
  });
});

test('the changes since the month before leave out a rounding remainder', () => {
  const rent = cost('Rent', 900);
  const ledger = ledgerOf([
    { ...rent, changes: [{ ...rent, from: '2027-02', amountCents: 95_000 }] },
    cost('Gym', 30, { endDate: '2027-01-31' }),
    cost('Insurance', 487, { ...inMarch, spreadFrom: '2027-01' }),
  ]);
  const changesIn = (month) =>
    changesBetween(bookMonth(ledger, shiftMonth(month, -1)), bookMonth(ledger, month)).map(
      ({ item, cents }) => [item.name, cents],
    );
  expect(changesIn('2027-02')).toEqual([
    ['Rent', 5000],
    ['Gym', -3000],
  ]);
  expect(changesIn('2027-01')).toEqual([]);
});
