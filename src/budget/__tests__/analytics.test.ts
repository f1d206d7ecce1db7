import { cost, entryEdit, household, income, ledgerOf, yearly } from '../../../test/builders';
import { averageCostsBy, firstEntryMonth, keyFigures, trendOf } from '../analytics';
import { monthsFrom } from '../calendar';
import { bookMonth } from '../month';

const ledger = ledgerOf(
  [
    income('Pay', 3000),
    cost('Rent', 1000, { categoryId: 'housing' }),
    cost('Insurance', 1200, {
      ...yearly,
      startDate: '2027-03-15',
      yearlyMode: 'due',
      categoryId: 'insurance',
    }),
  ],
  [entryEdit('rent', '2027-02', { amountCents: 112_000 })],
);
const book = (month) => bookMonth(ledger, month);
const year = monthsFrom('2027-01', 12).map(book);

test('the deviation leaves the months before the first entry out of its median', () => {
  expect(
    monthsFrom('2027-01', 4).map((month) => trendOf(month, '2027-01', book).deviationCents),
  ).toEqual([undefined, 12_000, 114_000, -12_000]);
});

test('the first entry is the first that counts', () => {
  const late = cost('Gym', 30, {
    startDate: '2026-01-01',
    pauses: [{ from: '2026-01', to: '2026-03' }],
  });
  expect(
    firstEntryMonth(
      ledgerOf([...ledger.items, late], [entryEdit('gym', '2026-04', { deleted: true })]),
    ),
  ).toBe('2026-05');
  expect(firstEntryMonth(ledgerOf([cost('Tax', 90, { ...yearly, spreadFrom: '2026-08' })]))).toBe(
    '2026-08',
  );
  expect(firstEntryMonth(ledgerOf([]))).toBeUndefined();
});

test('key figures and breakdowns are monthly averages', () => {
  expect(keyFigures(year)).toEqual({
    incomeCents: 300_000,
    expenseCents: 111_000,
    availableCents: 189_000,
    fixedShare: 37,
  });
  expect(averageCostsBy(year, household().categories, ({ item }) => item.categoryId)).toMatchObject(
    [
      { owner: { id: 'housing' }, cents: 101_000, share: 91 },
      { owner: { id: 'insurance' }, cents: 10_000, share: 9 },
    ],
  );
});
