import {
  cost,
  listBookedAmounts,
  listPaymentRows,
  THIS_MONTH,
  TODAY,
  yearly,
} from '../../../test/builders';
import { setDueDate } from '../edits/anchors';
import { summarizeEdit } from '../edits/previewSummary';
import { findScopeOptions, getCorrectionStart, listStartPayments } from '../edits/scopes';
import { changeAmount } from '../edits/values';
import { getReferencePayment } from '../terms';

const rent = cost('Rent', 1000, { startDate: '2026-01-01' });

function createEdit(item, { dueDate, interval, ...fields }) {
  const shown = getReferencePayment(item, THIS_MONTH);
  return {
    shown,
    schedule: dueDate && setDueDate({ ...shown.schedule, ...interval }, dueDate),
    ...fields,
  };
}

const findOptions = (item, fields) => findScopeOptions(item, createEdit(item, fields), TODAY);

test('an edit of no term has no options', () => {
  expect(findOptions(rent, {})).toBeUndefined();
});

test('a correction is not offered if it equals the default', () => {
  expect(findOptions(cost('Rent', 1000), { amountCents: 110_000 }).correction).toBeUndefined();
});

test('a correction starts with the price step that is shown', () => {
  const item = changeAmount(rent, '2026-07', 105_000);
  expect(getCorrectionStart(item, createEdit(item, { amountCents: 106_000 }))).toBe('2026-07');
});

test('only payments of the shown frequency can start a change', () => {
  const item = findOptions(rent, { dueDate: '2027-04-01', interval: yearly }).default;
  expect(listStartPayments(item, getReferencePayment(item, THIS_MONTH)).at(-1).key).toBe('2027-03');
});

describe('a later start', () => {
  test('is not offered after the first payment', () => {
    expect(findOptions(rent, { dueDate: '2027-03-15' }).postponed).toBeUndefined();
  });

  test.each([
    ['2027-03-01', 'postponed'],
    ['2027-01-01', 'default'],
  ])('on a scheduled date of an item from %s preselects "%s"', (startDate, expected) => {
    const item = cost('Gym', 30, { startDate });
    expect(findOptions(item, { dueDate: '2027-05-01' }).preselected).toBe(expected);
  });

  test('takes the edited amount and interval', () => {
    const item = cost('Gym', 30, { startDate: '2027-03-01' });
    const { postponed } = findOptions(item, {
      dueDate: '2027-05-15',
      interval: yearly,
      amountCents: 30_000,
    });
    expect(listPaymentRows(postponed, '2027-01-01', '2028-12-31')).toEqual([
      ['2027-05-15', 300],
      ['2028-05-15', 300],
    ]);
  });

  test('leaves no share of a running bill before it', () => {
    const item = cost('Insurance', 1200, { ...yearly, anchorDate: '2027-03-15' });
    const { postponed } = findOptions(item, { dueDate: '2028-03-15' });
    expect(listBookedAmounts(postponed, ['2027-03', '2028-02', '2028-03'])).toEqual([0, 0, 100]);
  });
});

describe('the summary of an edit', () => {
  test('counts the earlier months that change', () => {
    const edited = changeAmount(rent, '2026-10', 110_000);
    expect(summarizeEdit(rent, edited, TODAY, 1).changedPastMonthCount).toBe(3);
  });

  test('leads up to the first changed month from the current one', () => {
    expect(summarizeEdit(rent, changeAmount(rent, '2027-04', 110_000), TODAY, 1).months).toEqual([
      { from: '2027-01', to: '2027-03', beforeCents: 100_000, afterCents: 100_000 },
      { from: '2027-04', beforeCents: 100_000, afterCents: 110_000 },
    ]);
  });

  test('treats another kind as a change of every month', () => {
    expect(summarizeEdit(rent, { ...rent, kind: 'income' }, TODAY, 1).changedPastMonthCount).toBe(
      12,
    );
  });
});
