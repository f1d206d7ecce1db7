import * as fc from 'fast-check';

import { anyAmount } from '../../../test/arbitraries';
import { cost, couple, createLedger, PARTNER, THIS_MONTH, yearly } from '../../../test/builders';
import { listMonthsFrom } from '../calendar';
import { sumBy } from '../collections';
import { changePayer } from '../edits/values';
import { createHistory } from '../history';
import { bookMonth } from '../month';
import { splitMonth } from '../split';

const { people, recurringItems } = couple();

function splitItems(items, rule, { month = THIS_MONTH, roundingUnit = 1 } = {}) {
  return splitMonth(bookMonth(createLedger(items), month), people, rule, roundingUnit);
}

test.each([
  ['person-1', 25_000],
  ['person-2', -75_000],
])('by income, with the rent paid by %s, the balance is %i', (personId, expected) => {
  const items = couple({ personId }).recurringItems;
  expect(splitItems(items, { mode: 'income' }).balanceCents).toBe(expected);
});

test('by income falls back to 50/50 without any income', () => {
  expect(splitItems(recurringItems.slice(2), { mode: 'income' }).balanceCents).toBe(50_000);
});

test.each([
  [0, 100_000],
  [100, 0],
])('with a custom share of %i percent, the balance is %i', (customPercentPerson1, expected) => {
  const rule = { mode: 'custom', customPercentPerson1 };
  expect(splitItems(recurringItems, rule).balanceCents).toBe(expected);
});

test('a cost that is not shared is not split', () => {
  const items = couple({ isShared: false }).recurringItems;
  expect(splitItems(items, { mode: 'equal' }).balanceCents).toBe(0);
});

test('shares are whole units in a currency without decimals', () => {
  const items = [cost('Rent', 1001, { isShared: true })];
  const { shares } = splitItems(items, { mode: 'equal' }, { roundingUnit: 100 });
  expect(shares.map(({ shareCents }) => shareCents)).toEqual([50_100, 50_000]);
});

test('a spread bill that is handed over in July is still owed to its payer for that year', () => {
  const bill = changePayer(
    cost('Bill', 1200, { ...yearly, isShared: true }),
    '2027-07',
    PARTNER.id,
  );
  const balanceCents = sumBy(
    listMonthsFrom('2027-01', 12),
    (month) => splitItems([bill], { mode: 'equal' }, { month }).balanceCents,
  );
  expect(balanceCents).toBe(60_000);
});

test('the shares add up to the total, and each is within half a cent of its exact value', () => {
  fc.assert(
    fc.property(fc.tuple(anyAmount, anyAmount, anyAmount), (amounts) => {
      const items = recurringItems.map((item, index) => ({
        ...item,
        amounts: createHistory(amounts[index]),
      }));
      const { shares } = splitItems(items, { mode: 'income' });
      const [firstIncome, secondIncome, rent] = amounts;
      const exactCents = (rent * firstIncome) / (firstIncome + secondIncome);
      expect(shares[0].shareCents + shares[1].shareCents).toBe(rent);
      expect(Math.abs(shares[0].shareCents - exactCents)).toBeLessThan(0.5001);
    }),
  );
});
