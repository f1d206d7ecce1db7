import * as fc from 'fast-check';

import { anyAmount } from '../../../test/arbitraries';
import { couple, createLedger, THIS_MONTH } from '../../../test/builders';
import { createHistory } from '../history';
import { bookMonth } from '../month';
import { splitMonth } from '../split';

const { people, recurringItems } = couple();
const split = (items, mode, customPercentPerson1?) =>
  splitMonth(bookMonth(createLedger(items), THIS_MONTH), people, { mode, customPercentPerson1 });
const owes = (from, to, amountCents) => ({
  fromPersonId: `person-${from}`,
  toPersonId: `person-${to}`,
  amountCents,
});

test('by income, whoever does not pay the rent owes their share', () => {
  expect(split(recurringItems, 'income').transfer).toEqual(owes(2, 1, 25_000));
  expect(split(couple({ personId: 'person-2' }).recurringItems, 'income').transfer).toEqual(
    owes(1, 2, 75_000),
  );
});

test('50/50 is also the fallback without any income', () => {
  expect(split(recurringItems, 'equal').transfer).toEqual(owes(2, 1, 50_000));
  expect(split(recurringItems.slice(2), 'income').transfer).toEqual(owes(2, 1, 50_000));
});

test('a custom share counts, and nothing is owed where nothing is uneven', () => {
  expect(split(recurringItems, 'custom', 0).transfer).toEqual(owes(2, 1, 100_000));
  expect(split(recurringItems, 'custom', 100).transfer).toBeUndefined();
  expect(split(couple({ isShared: false }).recurringItems, 'equal').transfer).toBeUndefined();
});

test('the shares add up to the total, and each is within half a cent of its exact value', () => {
  fc.assert(
    fc.property(fc.tuple(anyAmount, anyAmount, anyAmount), (amounts) => {
      const { parts } = split(
        recurringItems.map((item, at) => ({ ...item, amounts: createHistory(amounts[at]) })),
        'income',
      );
      const [first, second, rent] = amounts;
      expect(parts[0].shareCents + parts[1].shareCents).toBe(rent);
      expect(Math.abs(parts[0].shareCents - (rent * first) / (first + second))).toBeLessThan(
        0.5001,
      );
    }),
  );
});
