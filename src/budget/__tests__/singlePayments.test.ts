import { cost, createLedger, listPaymentRows, TODAY, yearly } from '../../../test/builders';
import { overridePayment } from '../edits/overrides';
import { changePayment, listRelatedBills, skipEntryPayments } from '../edits/singlePayments';
import { bookMonth } from '../month';
import { findPayment } from '../payments';
import { listMadePayments, listRemainingPayments, sumPayments } from '../paymentTotals';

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

describe('48 × 289 monthly from 15 June 2024', () => {
  const loan = cost('Loan', 289, { startDate: '2024-06-15', end: { paymentCount: 48 } });

  test('has 31 payments made', () => {
    expect(listMadePayments(loan, TODAY)).toHaveLength(31);
  });

  test('has 4,913 left', () => {
    expect(sumPayments(listRemainingPayments(loan, TODAY))).toBe(491_300);
  });

  test('counts a payment that is ticked before its due date as made', () => {
    const item = overridePayment(loan, '2027-01', { isPaid: true });
    expect(listMadePayments(item, TODAY)).toHaveLength(32);
  });
});
