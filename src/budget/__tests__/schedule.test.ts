import * as fc from 'fast-check';

import { anySchedule } from '../../../test/arbitraries';
import {
  cost,
  endOn,
  fortnightly,
  listBookedAmounts,
  quarterly,
  TODAY,
  yearly,
} from '../../../test/builders';
import { toDay, toRRule } from '../../../test/rrule';
import {
  getCalendarMonth,
  getDate,
  getLastDay,
  getLocalDay,
  getMonthIndex,
  listMonthsFrom,
  shiftMonth,
} from '../calendar';
import { sumBy } from '../collections';
import { pauseItem } from '../edits/lifecycle';
import { overridePayment } from '../edits/overrides';
import { listPayments } from '../payments';
import { calculateMonthlyCents, calculateYearlyCents } from '../rates';
import { findScheduledDate, getGrid, listDueDays, listScheduledDates } from '../schedule';
import { findEndDate } from '../terms';

const LAST_DAY_RULE = { type: 'dayOfMonth', day: 31 };
const TWICE_A_MONTH = {
  startDate: '2027-02-15',
  dayRules: [{ type: 'dayOfMonth', day: 15 }, LAST_DAY_RULE],
};

const listNextDates = (item, limit) =>
  listPayments(item, { from: TODAY, limit }).map(({ dueDate }) => dueDate);

test.each([
  [
    'monthly from the 31st',
    { startDate: '2027-01-31' },
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [
    'quarterly from the 30th',
    { startDate: '2026-11-30', ...quarterly },
    ['2027-02-28', '2027-05-30'],
  ],
  [
    'yearly from a leap day',
    { startDate: '2028-02-29', ...yearly },
    ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
  ],
  [
    'every 11 days',
    { startDate: '2027-03-13', intervalUnit: 'day', intervalCount: 11 },
    ['2027-03-13', '2027-03-24', '2027-04-04'],
  ],
  ['every 999 years', { intervalUnit: 'year', intervalCount: 999 }, ['3026-01-01', '4025-01-01']],
  [
    'the last day',
    { startDate: '2027-04-30', dayRules: [LAST_DAY_RULE] },
    ['2027-04-30', '2027-05-31', '2027-06-30'],
  ],
  [
    'the last day in a leap year',
    { startDate: '2028-02-01', anchorDate: '2027-04-30', dayRules: [LAST_DAY_RULE] },
    ['2028-02-29'],
  ],
  [
    'the last working day',
    { startDate: '2027-01-29', dayRules: [{ type: 'lastWorkingDay' }] },
    ['2027-01-29', '2027-02-26', '2027-03-31'],
  ],
  [
    'the second Wednesday',
    { startDate: '2027-01-13', dayRules: [{ type: 'weekday', weekday: 3, ordinal: 2 }] },
    ['2027-01-13', '2027-02-10'],
  ],
  ['the 15th and the last day', TWICE_A_MONTH, ['2027-02-15', '2027-02-28', '2027-03-15']],
  [
    'the 1st, before a weekend',
    { startDate: '2027-05-01', weekendShift: 'before' },
    ['2027-04-30', '2027-06-01'],
  ],
  [
    'the 1st, after a weekend',
    { startDate: '2027-05-01', weekendShift: 'after' },
    ['2027-05-03', '2027-06-01'],
  ],
])('due dates: %s', (_, schedule, expected) => {
  expect(listNextDates(cost('Bill', 1, schedule), expected.length)).toEqual(expected);
});

test('a payment that a weekend moves into April is still booked in May', () => {
  const rent = cost('Rent', 900, { weekendShift: 'before', bookingMode: 'due' });
  expect(listBookedAmounts(rent, ['2027-04', '2027-05'])).toEqual([900, 900]);
});

test('a payment that is moved by hand is booked in the month of its new date', () => {
  const rent = overridePayment(cost('Rent', 900), '2027-05', { dueDate: '2027-04-28' });
  expect(listBookedAmounts(rent, ['2027-04', '2027-05'])).toEqual([1800, 0]);
});

test('the two payments of one month are overridden separately', () => {
  const item = overridePayment(cost('Nanny', 100, TWICE_A_MONTH), '2027-02/2', {
    amountCents: 500,
  });
  expect(listBookedAmounts(item, ['2027-02', '2027-03'])).toEqual([105, 200]);
});

describe('chosen months', () => {
  const tax = cost('Tax', 198, { months: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12] });

  test('leave the other months of every year empty', () => {
    expect(listBookedAmounts(tax, listMonthsFrom('2029-01', 4))).toEqual([198, 0, 0, 198]);
  });

  test('count in the yearly cost', () => {
    expect(calculateYearlyCents(19_800, tax.schedules[0].value, 1)).toBe(198_000);
  });

  test('spread over the whole year', () => {
    expect(
      listBookedAmounts({ ...tax, bookingMode: 'spread' }, listMonthsFrom('2027-01', 12)),
    ).toEqual(Array(12).fill(165));
  });
});

describe('an end by count', () => {
  const loan = cost('Loan', 289, { startDate: '2024-06-15', end: { paymentCount: 48 } });

  test('books each payment in its month by default', () => {
    const plan = cost('Plan', 100, {
      ...fortnightly,
      startDate: '2027-01-25',
      end: { paymentCount: 4 },
    });
    expect(listBookedAmounts(plan, listMonthsFrom('2027-01', 4))).toEqual([100, 200, 100, 0]);
  });

  test('counts from the start', () => {
    expect(listPayments(loan, { to: TODAY })).toHaveLength(31);
    expect(sumBy(listPayments(loan, { from: TODAY }), ({ amountCents }) => amountCents)).toBe(
      491_300,
    );
    expect(findEndDate(loan)).toBe('2028-05-15');
  });

  test('adds a paused instalment at the end', () => {
    expect(findEndDate(pauseItem(loan, '2027-03', '2027-03'))).toBe('2028-06-15');
  });
});

describe('a one-off', () => {
  const bill = cost('Bill', 240, { intervalUnit: 'once', startDate: '2027-03-20' });

  test('books in its month only', () => {
    expect(listBookedAmounts(bill, ['2027-02', '2027-03', '2027-04', '2028-03'])).toEqual([
      0, 240, 0, 0,
    ]);
  });

  test.each([calculateMonthlyCents, calculateYearlyCents])('has no rate in %p', (calculate) => {
    expect(calculate(24_000, bill.schedules[0].value, 1)).toBe(0);
  });
});

test.each([
  ['2027-04-14', 3],
  ['2027-04-15', 4],
])('an end on %s leaves %d payments on the 15th', (date, expectedCount) => {
  expect(
    listNextDates(cost('Bill', 10, { startDate: '2027-01-15', ...endOn(date) }), 9),
  ).toHaveLength(expectedCount);
});

test('paused and skipped payments are not listed', () => {
  const paused = pauseItem(pauseItem(cost('Bill', 1), '2027-03', '2027-04'), '2027-07');
  expect(listNextDates(overridePayment(paused, '2027-05', { isSkipped: true }), 9)).toEqual([
    '2027-02-01',
    '2027-06-01',
  ]);
});

test('payments stop with the year 9999', () => {
  expect(
    listNextDates(cost('Bill', 1, { intervalUnit: 'year', intervalCount: 999 }), 99),
  ).toHaveLength(7);
});

test.each(['00:00', '23:59'])('at %s, today is the local calendar day', (time) => {
  expect(getLocalDay(new Date(`${TODAY}T${time}`))).toBe(TODAY);
});

test('due dates equal those of rrule', () => {
  fc.assert(
    fc.property(anySchedule, fc.nat(20), fc.nat(60), (schedule, offset, monthCount) => {
      const item = cost('Bill', 1, {
        ...schedule,
        startDate: schedule.anchorDate,
        weekendShift: undefined,
      });
      const from = `${shiftMonth('2026-01', offset)}-01`;
      const to = getLastDay(shiftMonth(from, monthCount));
      const expected = toRRule(schedule).between(new Date(from), new Date(to), true).map(toDay);
      expect(listPayments(item, { from, to }).map(({ dueDate }) => dueDate)).toEqual(expected);
    }),
    { numRuns: 400 },
  );
});

describe('findScheduledDate with chosen months', () => {
  const schedule = { intervalUnit: 'month', anchorDate: '2027-01-15' };

  test('finds a date that is 12 steps away', () => {
    const everyFifthJanuary = { ...schedule, intervalCount: 5, months: [1] };
    expect(findScheduledDate(everyFifthJanuary, '2027-01-16')).toBe('2032-01-15');
  });

  test('returns undefined if the interval never hits them', () => {
    const neverDue = { ...schedule, intervalCount: 3, months: [2] };
    expect(findScheduledDate(neverDue, '2027-01-01')).toBeUndefined();
  });
});

test('a range has the same dates as its months have one by one', () => {
  const calendars = listMonthsFrom('2025-01', 60).map((month) =>
    getCalendarMonth(getMonthIndex(month)),
  );
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      const expected = calendars.flatMap((calendar) =>
        listDueDays(getGrid(schedule), calendar).map((day) => getDate(calendar, day)),
      );
      expect(listScheduledDates(schedule, calendars)).toEqual(expected);
    }),
    { numRuns: 500 },
  );
});
