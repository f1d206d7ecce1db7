import {
  cost,
  createLedger,
  fortnightly,
  listPaymentRows,
  THIS_MONTH,
  yearly,
} from '../../../test/builders';
import { changeSchedule } from '../edits/schedules';
import { changeAmount } from '../edits/values';
import { findPayment } from '../payments';
import { createScenarioLedger, isRedundantOverride } from '../scenario';

const rent = cost('Rent', 900);

test('an override equal to the only amount is redundant', () => {
  expect(isRedundantOverride(rent, 90_000, THIS_MONTH)).toBe(true);
});

test('an override equal to the current amount is kept if a price change is planned', () => {
  const rentWithRise = changeAmount(rent, '2027-04', 95_000);
  expect(isRedundantOverride(rentWithRise, 90_000, THIS_MONTH)).toBe(false);
});

test.each([
  [fortnightly, 1609.86],
  [yearly, 42_000],
])('an override of 3,500 a month keeps its monthly value under %j', (interval, expected) => {
  const schedule = { ...interval, anchorDate: '2027-02-01' };
  const changed = changeSchedule(rent, findPayment(rent, '2027-02'), schedule);
  const adjustment = {
    scenarioId: 'move',
    itemId: rent.id,
    enabled: true,
    overrideAmountCents: 350_000,
    overrideSchedule: rent.schedules[0].value,
  };
  const scenario = { id: 'move', includesRealItems: true };
  const { items } = createScenarioLedger(createLedger([changed]), scenario, [adjustment]);
  expect(listPaymentRows(items[0], '2027-01-01', '2027-02-01')).toEqual([
    ['2027-01-01', 3500],
    ['2027-02-01', expected],
  ]);
});
