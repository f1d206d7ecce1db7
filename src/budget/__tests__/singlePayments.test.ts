import { cost, createLedger, listPaymentRows, TODAY, yearly } from '../../../test/builders';
import { pauseItem } from '../edits/lifecycle';
import { overridePayment } from '../edits/overrides';
import { changePayment, listRelatedBills, skipEntryPayments } from '../edits/singlePayments';
import { calculatePlanProgress } from '../itemOutlook';
import { bookMonth } from '../month';
import { findPayment } from '../payments';
import { listMadePayments } from '../paymentTotals';
import { getTerms } from '../terms';

const getEntry = (item, month) => bookMonth(createLedger([item]), month).expenses[0];

test('the planned amount and the shifted due date leave no override', () => {
  const rent = cost('Rent', 1000, { weekendShift: 'before' });
  const changed = overridePayment(rent, '2027-05', { amountCents: 0, dueDate: '2027-05-10' });
  const planned = { amountCents: 100_000, dueDate: '2027-04-30', isPaid: false };
  expect(changePayment(findPayment(changed, '2027-05'), planned)).toEqual(rent);
});

test("skipping an average's payments leaves those of the next month", () => {
  const nanny = cost('Nanny', 150, { intervalUnit: 'week', startDate: '2027-01-04' });
  const item = skipEntryPayments(getEntry(nanny, '2027-01'));
  expect(listPaymentRows(item, '2027-01-01', '2027-02-01')).toEqual([['2027-02-01', 150]]);
});

test.each([
  ['2026-03-15', '2027-03', ['2027-03']],
  ['2026-03-15', '2027-01', ['2026-03', '2027-03']],
  ['2027-01-01', '2027-01', ['2027-03']],
])('a yearly bill counted from %s offers in %s the bills %j', (startDate, month, expected) => {
  const item = cost('Insurance', 1200, { ...yearly, startDate, anchorDate: '2027-03-15' });
  expect(listRelatedBills(getEntry(item, month)).map(({ key }) => key)).toEqual(expected);
});

describe("a one-off's payment", () => {
  const repair = cost('Repair', 240, { intervalUnit: 'once', startDate: '2027-03-20' });
  const change = (values) =>
    changePayment(findPayment(repair, '2027-03'), {
      amountCents: 24_000,
      dueDate: '2027-03-20',
      isPaid: false,
      ...values,
    });

  test.each(['2027-02-03', '2027-04-05'])(
    'moved to %s changes the terms that the editor shows',
    (dueDate) => {
      expect(getTerms(change({ amountCents: 25_000, dueDate }), dueDate)).toMatchObject({
        amountCents: 25_000,
        schedule: { anchorDate: dueDate },
      });
    },
  );

  test('keeps its tick in another month', () => {
    const item = change({ dueDate: '2027-04-05', isPaid: true });
    expect(findPayment(item, '2027-04').override).toEqual({ isPaid: true });
  });

  test('can be 0', () => {
    expect(listPaymentRows(change({ amountCents: 0 }), TODAY, '2027-12-31')).toEqual([
      ['2027-03-20', 0],
    ]);
  });
});

describe('48 × 289 monthly from 15 June 2024', () => {
  const loan = cost('Loan', 289, { startDate: '2024-06-15', end: { paymentCount: 48 } });

  test('has 31 payments made', () => {
    expect(listMadePayments(loan, TODAY)).toHaveLength(31);
  });

  test('has 4,913 left', () => {
    expect(calculatePlanProgress(loan, TODAY).remainingCents).toBe(491_300);
  });

  test('still owes the instalments of an open-ended pause', () => {
    expect(calculatePlanProgress(pauseItem(loan, '2026-12'), TODAY).remainingCents).toBe(520_200);
  });

  test('counts a payment that is ticked before its due date as made', () => {
    const item = overridePayment(loan, '2027-01', { isPaid: true });
    expect(listMadePayments(item, TODAY)).toHaveLength(32);
  });
});
