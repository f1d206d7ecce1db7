import {
  cost,
  couple,
  createLedger,
  income,
  PARTNER,
  THIS_MONTH,
  yearly,
} from '../../../test/builders';
import { calculateKeyFigures, createReport, listAverageCosts } from '../analytics';
import { changePayer } from '../edits/values';

const { people, categories } = couple();
const items = [
  income('Pay', 3000),
  cost('Rent', 1000, {
    startDate: '2025-01-01',
    categoryId: 'housing',
    paymentOverrides: { '2027-02': { amountCents: 112_000 } },
  }),
  cost('Insurance', 1200, {
    ...yearly,
    startDate: '2027-03-15',
    bookingMode: 'due',
    categoryId: 'insurance',
  }),
];

const createYearReport = (rows, startMonth = THIS_MONTH) =>
  createReport(createLedger(rows), people, THIS_MONTH, startMonth);

test('the deviation leaves the months before the first month out of its median', () => {
  const deviations = createYearReport(items).trends.map(({ deviationCents }) => deviationCents);
  expect(deviations.slice(0, 4)).toEqual([undefined, 12_000, 114_000, -12_000]);
});

test('the deviation compares with twelve months at most, also from before the report', () => {
  const { trends } = createYearReport(items, '2027-12');
  expect(trends.slice(0, 3).map((trend) => trend.baselineMonthCount)).toEqual([11, 12, 12]);
});

test('key figures are monthly averages', () => {
  expect(calculateKeyFigures(createYearReport(items).trends)).toEqual({
    incomeCents: 300_000,
    expenseCents: 111_000,
    availableCents: 189_000,
    fixedShare: 37,
  });
});

test('the category breakdown gives monthly averages, largest first', () => {
  expect(listAverageCosts(categories, createYearReport(items).centsByCategory)).toMatchObject([
    { owner: { id: 'housing' }, cents: 101_000, share: 91 },
    { owner: { id: 'insurance' }, cents: 10_000, share: 9 },
  ]);
});

test('the person breakdown divides an entry that has two payers', () => {
  // Its four payments are booked as one average of 434.82.
  const cleaner = cost('Cleaner', 100, {
    intervalUnit: 'week',
    startDate: '2027-02-01',
    bookingMode: 'spread',
    end: { date: '2027-02-28', isRefunded: false },
  });
  const { centsByPerson } = createYearReport([changePayer(cleaner, '2027-02-15', PARTNER.id)]);
  expect([...centsByPerson.values()]).toEqual([21_741, 21_741]);
});
