// figures.json holds seeded households, with each item's payments and month totals from 1.0.0.
import { readFileSync } from 'node:fs';

import { readHousehold } from '..';
import { listBookedAmounts } from '../../../../test/builders';
import { evaluateItem } from '../../../../test/naiveModel';
import { getFirstDay, getLastDay, listMonthsFrom } from '../../../budget/calendar';
import { listPayments } from '../../../budget/payments';
import { DEFAULT_SETTINGS } from '../../../constants/defaults';

const { firstMonth, monthCount, households } = JSON.parse(
  readFileSync('test/fixtures/v1/figures.json', 'utf8'),
);
const MONTHS = listMonthsFrom(firstMonth, monthCount);

const cases = households.flatMap(({ file, items }) =>
  readHousehold(file, DEFAULT_SETTINGS).recurringItems.map((item, index) => ({
    item,
    original: file.payload.recurringItems[index],
    hasTombstone: file.payload.entries.some(({ itemId, deleted }) => itemId === item.id && deleted),
    recorded: items[index],
  })),
);

const toUnits = (cents) => cents / 100;

/** Whether version 1 could book shares for the item that do not add up to its payments. */
function canHaveUnmatchedShares({ original, hasTombstone }) {
  const isMonthly = ({ intervalUnit, intervalCount }) =>
    intervalUnit === 'month' && intervalCount === 1;
  const hasShares =
    original.yearlyMode === 'spread' && ![original, ...original.changes].every(isMonthly);
  const hasPartialMonth =
    (original.endDate || original.spreadFrom) && ['day', 'week'].includes(original.intervalUnit);
  const endsBeforeDueDay = original.endDate?.slice(8) < original.startDate.slice(8);
  return (
    hasShares &&
    (original.changes.length > 0 ||
      original.pauses.length > 0 ||
      hasTombstone ||
      hasPartialMonth ||
      endsBeforeDueDay)
  );
}

test('every payment keeps its date, amount and payer', () => {
  const range = { from: getFirstDay(firstMonth), to: getLastDay(MONTHS.at(-1)) };
  for (const { item, recorded } of cases) {
    const payments = listPayments(item, range).map(
      ({ dueDate, amountCents, personId }) => `${dueDate} ${amountCents} ${personId}`,
    );
    expect({ id: item.id, payments }).toEqual({ id: recorded.id, payments: recorded.payments });
  }
});

test('month totals stay where the shares added up to the payments', () => {
  const unaffected = cases.filter((row) => !canHaveUnmatchedShares(row));
  expect(unaffected.length).toBeGreaterThan(cases.length / 2);
  for (const { item, recorded } of unaffected) {
    expect([item.id, listBookedAmounts(item, MONTHS)]).toEqual([
      item.id,
      recorded.monthCents.map(toUnits),
    ]);
  }
});

test('the other month totals equal those of the naive model', () => {
  for (const { item } of cases.filter(canHaveUnmatchedShares)) {
    const { getMonthCents } = evaluateItem(item);
    const months = MONTHS.filter((month) => !item.shareOverrides?.[month]);
    expect([item.id, listBookedAmounts(item, months)]).toEqual([
      item.id,
      months.map(getMonthCents).map(toUnits),
    ]);
  }
});

describe('a version 1 entry', () => {
  const { file } = households[0];
  const rent = file.payload.recurringItems.find(({ name }) => name === 'Rent');
  const tombstone = {
    id: 'any id',
    kind: 'regular',
    itemId: rent.id,
    month: '2027-06',
    dueDate: '2027-06-01',
    amountCents: 1,
    overridden: false,
    deleted: true,
  };
  const readWithEntry = (entry) =>
    readHousehold({ ...file, payload: { ...file.payload, entries: [entry] } }, DEFAULT_SETTINGS);

  test('applies whatever its id', () => {
    const migrated = readWithEntry(tombstone).recurringItems.find(({ id }) => id === rent.id);
    expect(listBookedAmounts(migrated, ['2027-06'])).toEqual([0]);
  });

  test('is refused if its item does not exist', () => {
    expect(() => readWithEntry({ ...tombstone, itemId: 'unknown' })).toThrow('dangling');
  });
});
