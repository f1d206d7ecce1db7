import { cost, household, income, createLedger, yearly } from '../../../test/builders';
import { averageCostsBy, keyFigures, trendOf } from '../analytics';
import { monthsFrom } from '../calendar';
import { bookMonth } from '../month';

const ledger = createLedger([
  income('Pay', 3000),
  cost('Rent', 1000, {
    categoryId: 'housing',
    paymentOverrides: { '2027-02': { amountCents: 112_000 } },
  }),
  cost('Insurance', 1200, {
    ...yearly,
    startDate: '2027-03-15',
    bookingMode: 'due',
    categoryId: 'insurance',
  }),
]);
const book = (month) => bookMonth(ledger, month);
const year = monthsFrom('2027-01', 12).map(book);

test('the deviation leaves the months before the first month out of its median', () => {
  expect(
    monthsFrom('2027-01', 4).map((month) => trendOf(month, '2027-01', book).deviationCents),
  ).toEqual([undefined, 12_000, 114_000, -12_000]);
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
