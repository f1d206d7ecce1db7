import { cost, fortnightly } from '../../../test/builders';
import { overridePayment } from '../edits/overrides';
import { changeAmount } from '../edits/values';
import { listPayments } from '../payments';
import { findPreviousPrice } from '../previousPrice';

const listPreviousPrices = (item) => listPayments(item, { limit: 3 }).map(findPreviousPrice);

test('only the first payment at a new price has a previous price', () => {
  const item = changeAmount(cost('Cleaning', 50, fortnightly), '2027-01-15', 5500);
  expect(listPreviousPrices(item)).toEqual([undefined, 5000, undefined]);
});

test('a skipped payment is not the first at a new price', () => {
  const raised = changeAmount(cost('Gym', 30), '2027-02', 3500);
  const item = overridePayment(raised, '2027-02', { isSkipped: true });
  expect(listPreviousPrices(item)).toEqual([undefined, 3000, undefined]);
});
