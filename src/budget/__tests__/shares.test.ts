import {
  cost,
  createLedger,
  endOn,
  fortnightly,
  listBookedAmounts,
  yearly,
} from '../../../test/builders';
import { listMonthsFrom } from '../calendar';
import { overridePayment, overrideShare } from '../edits/overrides';
import { bookMonth } from '../month';
import { calculateYearlyCents } from '../rates';

const YEAR = listMonthsFrom('2027-01', 12);
const FROM_MARCH = { ...yearly, startDate: '2027-03-15' };

test('due mode books each payment in full in its month', () => {
  expect(
    listBookedAmounts(cost('Cleaning', 50, { ...fortnightly, bookingMode: 'due' }), YEAR),
  ).toEqual([150, 100, 100, 100, 100, 100, 150, 100, 100, 100, 100, 150]);
});

describe('a spread bill', () => {
  test('books nothing before its start', () => {
    expect(listBookedAmounts(cost('Insurance', 1200, FROM_MARCH), ['2027-02', '2027-03'])).toEqual([
      0, 100,
    ]);
  });

  test('books nothing if it ends before its start', () => {
    const fields = {
      ...yearly,
      startDate: '2027-01-10',
      anchorDate: '2027-03-15',
      ...endOn('2027-01-09'),
    };
    expect(
      listBookedAmounts(cost('Insurance', 1200, { ...fields, bookingMode: 'spread' }), ['2027-01']),
    ).toEqual([0]);
  });

  test('books the remainder in the last month of its cycle', () => {
    expect(
      listBookedAmounts(cost('Insurance', 487, FROM_MARCH), listMonthsFrom('2027-03', 12)),
    ).toEqual([...Array(11).fill(40.58), 40.62]);
  });

  test('is divided into whole yen', () => {
    const ledger = createLedger([cost('Insurance', 10_000, FROM_MARCH)], 100);
    expect(
      listMonthsFrom('2027-03', 12).map((month) => bookMonth(ledger, month).expenseCents / 100),
    ).toEqual([...Array(11).fill(833), 837]);
  });

  test('keeps its shares when its payment is moved by hand', () => {
    const item = overridePayment(cost('Insurance', 1200, FROM_MARCH), '2027-03', {
      dueDate: '2027-04-02',
    });
    expect(listBookedAmounts(item, ['2027-03', '2027-04'])).toEqual([100, 100]);
  });

  test('changes in one month only by a share override', () => {
    const item = overrideShare(cost('Insurance', 1200, FROM_MARCH), '2027-04', {
      amountCents: 500,
    });
    expect(listBookedAmounts(item, listMonthsFrom('2027-03', 3))).toEqual([100, 5, 100]);
  });
});

describe('a spread item with a week unit', () => {
  const weekly = cost('Nanny', 150, { intervalUnit: 'week' });
  const everySixWeeks = cost('Lenses', 42, {
    intervalUnit: 'week',
    intervalCount: 6,
    startDate: '2027-01-25',
  });

  test('books the average of 30.4375 days, rounded half up', () => {
    expect(listBookedAmounts(cost('Cleaning', 50, fortnightly), YEAR)).toEqual(
      YEAR.map(() => 108.71),
    );
  });

  test('costs 365.25 days a year', () => {
    expect(calculateYearlyCents(5000, fortnightly, 1)).toBe(130_446);
  });

  test('moves by the amount of a skipped payment, in that month only', () => {
    const item = overridePayment(weekly, '2027-02-05', { isSkipped: true });
    expect(listBookedAmounts(item, YEAR.slice(0, 3))).toEqual([652.23, 502.23, 652.23]);
  });

  test('follows the previous payment in a month without one', () => {
    expect(listBookedAmounts(everySixWeeks, YEAR.slice(0, 3))).toEqual([30.44, 30.44, 30.44]);
  });

  test('books nothing for a skipped payment that spans two months', () => {
    const item = overridePayment(everySixWeeks, '2027-01-25', { isSkipped: true });
    expect(listBookedAmounts(item, YEAR.slice(0, 3))).toEqual([0, 0, 30.44]);
  });

  test('books nothing in an end month without a payment', () => {
    expect(
      listBookedAmounts({ ...weekly, ...endOn('2027-03-02') }, ['2027-02', '2027-03']),
    ).toEqual([652.23, 0]);
  });
});

test('a spread bill whose chosen months are all twelve books each payment in full', () => {
  const months = Array.from({ length: 12 }, (_, index) => index + 1);
  const item = cost('Childcare', 50, { months, bookingMode: 'spread' });
  expect(bookMonth(createLedger([item]), '2027-03').expenseCents).toBe(5000);
});
