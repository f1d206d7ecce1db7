import {
  cost,
  fortnightly,
  listBookedAmounts,
  listPaymentRows,
  quarterly,
  THIS_MONTH,
  TODAY,
  yearly,
} from '../../../test/builders';
import { setDueDate } from '../edits/anchors';
import { pauseItem, unpauseItem } from '../edits/lifecycle';
import { removeSupersededPlans } from '../edits/plannedFrequencies';
import { findScopeOptions, getCorrectionStart, listStartPayments } from '../edits/scopes';
import { applyTermsEdit } from '../edits/termsEdit';
import { changeAmount } from '../edits/values';
import { listPayments } from '../payments';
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

/** Saves the editor's form, and takes the preselected scope. */
function saveWithDefaults(stored, fields) {
  const edit = createEdit(stored, fields);
  const item = removeSupersededPlans(stored, edit, TODAY);
  const options = findScopeOptions(item, edit, TODAY);
  return options ? options[options.preselected] : applyTermsEdit(item, edit);
}

describe('a bill that was entered today with the default date', () => {
  const months = ['2027-01', '2027-02', '2027-03'];

  test('goes on counting this month when its date is set to March', () => {
    const item = cost('Insurance', 1200, { ...yearly, startDate: TODAY });
    expect(listBookedAmounts(saveWithDefaults(item, { dueDate: '2027-03-15' }), months)).toEqual([
      100, 100, 100,
    ]);
  });

  test('keeps no monthly payment when it is corrected to yearly', () => {
    const item = cost('Insurance', 1200, { startDate: TODAY });
    const saved = saveWithDefaults(item, { dueDate: '2027-03-15', interval: yearly });
    expect(listBookedAmounts(saved, months)).toEqual([100, 100, 100]);
  });

  test('books nothing during a trial that is extended to March', () => {
    const item = cost('Video', 120, { ...yearly, startDate: TODAY, trialEndDate: '2027-01-06' });
    expect(listBookedAmounts(saveWithDefaults(item, { dueDate: '2027-03-15' }), months)).toEqual([
      0, 0, 10,
    ]);
  });
});

describe('a yearly bill that counts from this month and is first due in March', () => {
  const months = ['2027-01', '2027-02', '2027-03'];
  const item = cost('Insurance', 120, { ...yearly, anchorDate: '2027-03-15' });
  const amountCents = 120_000;

  test.each([{}, { dueDate: '2027-02-20' }, { dueDate: '2027-09-01' }])(
    'has a corrected amount in every share, with %j',
    (fields) => {
      const saved = saveWithDefaults(item, { ...fields, amountCents });
      expect(listBookedAmounts(saved, months)).toEqual([100, 100, 100]);
    },
  );

  test.each([
    [{}, 40],
    [{ amountCents: 30_000 }, 100],
  ])('keeps no yearly share when it is corrected to quarterly, with %j', (fields, expected) => {
    const saved = saveWithDefaults(item, { ...fields, dueDate: '2027-03-15', interval: quarterly });
    expect(listBookedAmounts(saved, months)).toEqual([expected, expected, expected]);
  });

  test('gets no earlier payment from a monthly plan at another price', () => {
    const interval = { intervalUnit: 'month' };
    const saved = saveWithDefaults(item, { dueDate: '2027-03-15', interval, amountCents: 1100 });
    expect(listBookedAmounts(saved, months)).toEqual([10, 10, 11]);
  });

  test('has a corrected payer in every share', () => {
    expect(saveWithDefaults(item, { personId: 'person-2' }).payers).toHaveLength(1);
  });

  test('keeps no wrong amount in due mode that a switch to spread would book', () => {
    const saved = saveWithDefaults({ ...item, bookingMode: 'due' }, { amountCents });
    expect(listBookedAmounts({ ...saved, bookingMode: 'spread' }, months)).toEqual([100, 100, 100]);
  });
});

describe('a bill that starts later and is corrected to yearly on 15 March', () => {
  const correction = { dueDate: '2027-03-15', interval: yearly };
  const bookJanuary = (fields) => {
    const item = cost('Insurance', 1200, { bookingMode: 'spread', ...fields });
    return listBookedAmounts(saveWithDefaults(item, correction), [THIS_MONTH])[0];
  };

  test.each([
    ['monthly', { startDate: '2027-03-15' }],
    ['a one-off', { startDate: '2027-03-15', intervalUnit: 'once' }],
    ['due a year later', { ...yearly, startDate: '2028-03-15' }],
  ])('counts this month if it was just entered as %s', (_, fields) => {
    expect(bookJanuary(fields)).toBe(100);
  });

  test.each([
    ['the user chose that start', { ...yearly, startDate: '2027-04-15' }],
    ['it begins with a trial', { startDate: '2027-03-15', trialEndDate: '2027-03-14' }],
    ['it was planned earlier', { startDate: '2027-03-15', createdAt: '2026-11-15T09:00:00Z' }],
  ])('does not count this month if %s', (_, fields) => {
    expect(bookJanuary(fields)).toBe(0);
  });
});

test.each([
  ['was entered today with its due date of last March', { startDate: '2026-03-15' }],
  ['has booked earlier months', { startDate: '2026-11-01', anchorDate: '2027-03-15' }],
])('a yearly bill that %s takes a new amount from its next payment', (_, fields) => {
  const item = cost('Insurance', 1200, { ...yearly, ...fields });
  const saved = saveWithDefaults(item, { amountCents: 144_000 });
  expect(listBookedAmounts(saved, ['2027-01', '2027-02', '2027-03'])).toEqual([100, 100, 120]);
});

test.each([
  ['2027-03-20', [12, 130, 0, 0]],
  ['2027-05-20', [12, 12, 12, 130]],
])('a yearly plan from %s replaces the one planned from April', (dueDate, expected) => {
  const monthly = cost('Music', 12, { startDate: '2026-01-20', bookingMode: 'due' });
  const planned = saveWithDefaults(monthly, {
    dueDate: '2027-04-20',
    interval: yearly,
    amountCents: 12_000,
  });
  const saved = saveWithDefaults(planned, { dueDate, interval: yearly, amountCents: 13_000 });
  expect(listBookedAmounts(saved, ['2027-02', '2027-03', '2027-04', '2027-05'])).toEqual(expected);
});

test('a plan whose date overwrites a later plan keeps its own price', () => {
  const changePlan = (item, fields) => applyTermsEdit(item, createEdit(item, fields));
  const item = cost('Water', 100, { ...yearly, startDate: '2026-03-01' });
  const planned = changePlan(item, {
    dueDate: '2028-09-01',
    interval: quarterly,
    amountCents: 3000,
  });
  const saved = changePlan(planned, {
    dueDate: '2028-04-03',
    interval: fortnightly,
    amountCents: 500,
  });
  expect(listPaymentRows(saved, '2028-04-01', '2028-04-10')).toEqual([['2028-04-03', 5]]);
});

test('a trial that is extended into the next month has no payment before it', () => {
  const item = cost('Video', 12, { startDate: '2027-01-21', trialEndDate: '2027-01-20' });
  const saved = saveWithDefaults(item, { dueDate: '2027-02-05' });
  expect(listPaymentRows(saved, '2027-01-01', '2027-02-28')).toEqual([['2027-02-05', 12]]);
});

test('leaving out the shown month and the next removes their payments this year too', () => {
  const months = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
  const saved = saveWithDefaults(
    { ...rent, bookingMode: 'due' },
    { dueDate: '2027-03-01', interval: { months } },
  );
  expect(listBookedAmounts(saved, ['2026-12', '2027-01', '2027-02', '2027-03'])).toEqual([
    1000, 0, 0, 1000,
  ]);
});

test('a new price during an open-ended pause applies once the item is resumed', () => {
  const saved = saveWithDefaults(pauseItem(rent, THIS_MONTH), { amountCents: 110_000 });
  expect(listBookedAmounts(unpauseItem(saved, '2027-03'), ['2026-12', '2027-03'])).toEqual([
    1000, 1100,
  ]);
});

describe('a tick under another frequency', () => {
  const dayRules = [5, 20].map((day) => ({ type: 'dayOfMonth', day }));
  const ticked = { paymentOverrides: { '2027-01': { isPaid: true } } };
  const listTickedDates = (item) =>
    listPayments(item, { to: '2027-12-31' }).flatMap(({ dueDate, override }) =>
      override?.isPaid ? [dueDate] : [],
    );

  test.each([{ dayRules }, fortnightly])('stays on its date under %j', (interval) => {
    const item = cost('Nanny', 200, { anchorDate: '2027-01-20', ...ticked });
    expect(listTickedDates(saveWithDefaults(item, { dueDate: '2027-01-20', interval }))).toEqual([
      '2027-01-20',
    ]);
  });

  test("does not pass to the month's other payment", () => {
    const item = cost('Nanny', 200, { anchorDate: '2027-01-05', dayRules, ...ticked });
    const saved = saveWithDefaults(item, {
      dueDate: '2027-01-20',
      interval: { dayRules: undefined },
    });
    expect(listTickedDates(saved)).not.toContain('2027-01-20');
  });
});
