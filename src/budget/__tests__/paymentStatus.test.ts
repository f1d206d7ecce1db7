import { cost, income } from '../../../test/builders';
import { overridePayment } from '../edits/overrides';
import { findPayment } from '../payments';
import { getPaymentStatus } from '../paymentStatus';

const dueOnThe12th = { startDate: '2026-11-12' };
const automatic = cost('Water', 90, dueOnThe12th);
const manual = { ...automatic, paidManuallyFrom: '2027-01-07' };
const getStatus = (item, key, today) => getPaymentStatus(findPayment(item, key), today);

test.each([
  ['2027-01-12', 'open'],
  ['2027-01-13', 'made'],
])('on %s, an automatic payment due on 12 January is %s', (today, expected) => {
  expect(getStatus(automatic, '2027-01', today)).toBe(expected);
});

test.each([
  ['2027-01-12', 'open'],
  ['2027-01-13', 'overdue'],
])('on %s, a manual payment due on 12 January is %s', (today, expected) => {
  expect(getStatus(manual, '2027-01', today)).toBe(expected);
});

test.each(['2027-01-07', '2027-03-01'])('on %s, a ticked payment is made', (today) => {
  const ticked = overridePayment(manual, '2027-01', { isPaid: true });
  expect(getStatus(ticked, '2027-01', today)).toBe('made');
});

test('a payment due before paidManuallyFrom is made', () => {
  expect(getStatus(manual, '2026-12', '2027-01-07')).toBe('made');
});

test('an income is never overdue', () => {
  const salary = income('Salary', 3000, { ...dueOnThe12th, paidManuallyFrom: '2027-01-07' });
  expect(getStatus(salary, '2027-01', '2027-01-13')).toBe('made');
});
