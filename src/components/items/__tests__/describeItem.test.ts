import { cost, endOn, fortnightly, PARTNER, TODAY, yearly } from '../../../../test/builders';
import { changePlan } from '../../../budget/edits/termsEdit';
import { changeAmount, changePayer } from '../../../budget/edits/values';
import { summarizeItem } from '../../../budget/itemList';
import { findPayment } from '../../../budget/payments';
import { translatorFor } from '../../../i18n';
import { createFormat } from '../../../i18n/format';
import { describeItem } from '../describeItem';

const getLines = (item) =>
  describeItem(summarizeItem(item, TODAY, 1), {
    t: translatorFor('en'),
    format: createFormat('en', 'EUR'),
    today: TODAY,
    people: [PARTNER],
    categoryName: 'Home',
  });

const phone = cost('Phone', 19.99);
const loan = cost('Loan', 289, { startDate: '2024-06-15', end: { paymentCount: 48 } });
const oneOff = cost('Repair', 240, { intervalUnit: 'once', startDate: '2027-03-20' });
const councilTax = cost('Tax', 198, { months: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12] });
const ended = cost('Gym', 30, { startDate: '2025-01-01', ...endOn('2026-12-31') });
const planFields = { ...fortnightly, startDate: '2027-01-25' };
const createContract = (termEndDate) => ({ termEndDate, noticeCount: 1, noticeUnit: 'month' });

test.each([
  ['Monthly · next 1 Feb', phone],
  ['Once · 20 Mar', oneOff],
  ['Monthly, April to January · next 1 Apr', councilTax],
  ['Monthly · starts 1 May', cost('Flat', 900, { startDate: '2027-05-01' })],
  ['Monthly · Paused', { ...phone, pauses: [{ from: '2027-01-02' }] }],
  [
    'Monthly · Paused until 31 Mar',
    { ...phone, pauses: [{ from: '2027-01-02', to: '2027-03-31' }] },
  ],
  ['Monthly · Ended 31 Dec 2026', ended],
])('the timing reads "%s"', (expected, item) => {
  expect(getLines(item).detail).toBe(expected);
});

test.each([
  ['a monthly cost', phone, 'Home · €239.88 a year'],
  ['a yearly bill', cost('Car', 600, yearly), 'Home · €50.00 a month'],
  ['a bill in ten months', councilTax, 'Home · €1,980.00 a year'],
  ['a one-off', oneOff, 'Home'],
  ['an ended item', ended, 'Home'],
  [
    'four instalments',
    cost('Plan', 100, { ...planFields, end: { paymentCount: 4 } }),
    'Home · €400.00 in total',
  ],
  [
    'a short plan with an end date',
    cost('Plan', 100, { ...planFields, ...endOn('2027-03-08') }),
    'Home · €400.00 in total',
  ],
])('the cost line of %s', (_, item, expected) => {
  expect(getLines(item).footnote).toBe(expected);
});

test.each([
  ['', phone],
  ['31 of 48 · €4,913.00 left', loan],
  ['31 of 48 · €4,913.00 left', { ...loan, pauses: [{ from: '2027-01-01' }] }],
  ['€39.99 from 1 Jul', changeAmount(phone, '2027-07', 3999)],
  ['New price, was €19.99', changeAmount(phone, '2027-02', 3999)],
  ['Usually €19.99', { ...phone, paymentOverrides: { '2027-02': { amountCents: 2500 } } }],
  ['Partner from 1 Mar', changePayer(phone, '2027-03', PARTNER.id)],
  [
    'Yearly, €120.00 from 20 Apr',
    changePlan(
      phone,
      findPayment(phone, '2027-04'),
      { ...yearly, anchorDate: '2027-04-20' },
      12000,
    ),
  ],
  ['Paused from 1 Jun', { ...phone, pauses: [{ from: '2027-06-01' }] }],
  ['Ends 30 Jun', { ...changeAmount(phone, '2027-07', 3999), ...endOn('2027-06-30') }],
  ['Cancel by 14 Feb', { ...phone, contract: createContract('2027-03-14') }],
  ['', { ...phone, contract: createContract('2027-12-31') }],
])('the highlight reads "%s" (%#)', (expected, item) => {
  expect(getLines(item).highlight).toBe(expected);
});
