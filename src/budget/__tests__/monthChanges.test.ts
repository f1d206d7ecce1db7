import { cost, createLedger, endOn, income, yearly } from '../../../test/builders';
import { overrideShare } from '../edits/overrides';
import { changeAmount } from '../edits/values';
import { bookMonth } from '../month';
import { listMonthChanges } from '../monthChanges';

const dueInMarch = { ...yearly, anchorDate: '2027-03-15' };

/** The changes from January to February, as item name and effect in cents. */
function listEffects(items, roundingUnit = 1) {
  const ledger = createLedger(items, roundingUnit);
  const [january, february] = ['2027-01', '2027-02'].map((month) => bookMonth(ledger, month));
  return listMonthChanges(january, february, roundingUnit).map(({ item, effectCents }) => [
    item.name,
    effectCents,
  ]);
}

test('a higher cost lowers the available amount, and more income or an end raises it', () => {
  const items = [
    cost('Gym', 30, endOn('2027-01-31')),
    changeAmount(cost('Rent', 900), '2027-02', 95_000),
    changeAmount(income('Salary', 3000), '2027-02', 310_000),
  ];
  expect(listEffects(items)).toEqual([
    ['Salary', 10_000],
    ['Rent', -5000],
    ['Gym', 3000],
  ]);
});

test.each([
  [487, 1],
  [10_000, 100],
])('the remainder of %d a year is no change at a rounding unit of %d', (amount, roundingUnit) => {
  expect(listEffects([cost('Insurance', amount, dueInMarch)], roundingUnit)).toEqual([]);
});

test('an overridden share is a change however small', () => {
  const item = overrideShare(cost('Tax', 120, dueInMarch), '2027-02', { amountCents: 1005 });
  expect(listEffects([item])).toEqual([['Tax', -5]]);
});
