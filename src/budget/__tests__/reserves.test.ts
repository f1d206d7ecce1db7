import {
  cost,
  createLedger,
  endOn,
  fortnightly,
  income,
  TODAY,
  yearly,
} from '../../../test/builders';
import { getMonth, listMonthsFrom } from '../calendar';
import { changeAmount } from '../edits/values';
import { calculateReserves } from '../reserves';

const dueInJune = cost('Insurance', 1200, { ...yearly, anchorDate: '2027-06-25' });
const findReserve = (item, month, today = TODAY) =>
  calculateReserves(createLedger([item]), month, today)[0];

test.each([
  [TODAY, 80_000],
  ['2027-06-24', 120_000],
  ['2027-06-25', 120_000],
  ['2027-06-26', 10_000],
])('on %s, the reserve for a bill due on 25 June is %d cents', (today, expectedCents) => {
  expect(findReserve(dueInJune, getMonth(today), today).cents).toBe(expectedCents);
});

test('in another month, the reserve is as of its end', () => {
  expect(['2027-05', '2027-06'].map((month) => findReserve(dueInJune, month).cents)).toEqual([
    120_000, 10_000,
  ]);
});

test('the months before the item was entered are caught up before the due month', () => {
  expect(
    ['2027-01', '2027-05', '2027-06'].map((month) => findReserve(dueInJune, month).catchUp),
  ).toEqual([
    { remainingCents: 70_000, monthlyCents: 14_000 },
    { remainingCents: 14_000, monthlyCents: 14_000 },
    undefined,
  ]);
});

test('a bill in due mode has the same reserve', () => {
  const item = { ...dueInJune, bookingMode: 'due', startDate: '2027-06-25' };
  expect(findReserve(item, '2027-01').cents).toBe(80_000);
});

test('there is no reserve before the month in which the item was entered', () => {
  expect(findReserve(dueInJune, '2026-12')).toBeUndefined();
});

test('the reserve saves for the price of the next bill', () => {
  expect(findReserve(changeAmount(dueInJune, '2027-06', 240_000), '2027-01').cents).toBe(160_000);
});

test('a week unit saves over the months between two payments', () => {
  const item = cost('Lenses', 90, { intervalUnit: 'week', intervalCount: 13 });
  expect(listMonthsFrom('2027-01', 4).map((month) => findReserve(item, month).cents)).toEqual([
    3000, 6000, 9000, 3000,
  ]);
});

test.each([
  ['a monthly cost', cost('Rent', 900)],
  ['a short cycle', cost('Cleaning', 50, fortnightly)],
  ['income', income('Bonus', 1200, { ...yearly, anchorDate: '2027-03-15' })],
  [
    'a bill that ends before it is due again',
    cost('Tax', 120, { ...yearly, ...endOn('2027-12-31') }),
  ],
  ['a bill over a cycle away', cost('Tax', 120, { ...yearly, startDate: '2029-01-01' })],
])('there is no reserve for %s', (_, item) => {
  expect(findReserve(item, '2027-01')).toBeUndefined();
});
