import { cost, THIS_MONTH } from '../../../test/builders';
import { changeAmount } from '../edits/values';
import { isRedundantOverride } from '../scenario';

const rent = cost('Rent', 900);

test('an override equal to the only amount is redundant', () => {
  expect(isRedundantOverride(rent, 90_000, THIS_MONTH)).toBe(true);
});

test('an override equal to the current amount is kept if a price change is planned', () => {
  const rentWithRise = changeAmount(rent, '2027-04', 95_000);
  expect(isRedundantOverride(rentWithRise, 90_000, THIS_MONTH)).toBe(false);
});
