import * as fc from 'fast-check';

import { anyItems, anyMonth, anySchedule } from '../../../test/arbitraries';
import {
  booked,
  cost,
  entryEdit,
  ledgerOf,
  quarterly,
  TODAY,
  yearly,
} from '../../../test/builders';
import { toDay, toRRule } from '../../../test/rrule';
import { calendarMonth, localDay, monthIndex, monthsFrom, shiftMonth } from '../calendar';
import { indexEdits, NO_EDITS } from '../edits';
import { bookMonth } from '../month';
import { paymentsOf, upcomingPayments } from '../payments';
import { dueDatesIn, startsWithinACycle } from '../schedule';

const nextDates = (fields, count, entries = []) =>
  upcomingPayments(cost('Bill', 1, fields), indexEdits(entries), TODAY, count).map(
    ({ dueDate }) => dueDate,
  );

test.each([
  [{ startDate: '2027-01-31' }, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  [{ startDate: '2026-11-30', ...quarterly }, ['2027-02-28', '2027-05-30']],
  [
    { startDate: '2028-02-29', ...yearly },
    ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
  ],
  [
    { startDate: '2027-03-13', intervalUnit: 'day', intervalCount: 11 },
    ['2027-03-13', '2027-03-24', '2027-04-04'],
  ],
  [{ intervalUnit: 'year', intervalCount: 999 }, ['3026-01-01', '4025-01-01']],
])('due dates of %j are counted from the start date', (schedule, dates) => {
  expect(nextDates(schedule, dates.length)).toEqual(dates);
});

test('the end date is inclusive, and nothing is booked outside the span', () => {
  const span = { startDate: '2027-01-15', endDate: '2027-04-14' };
  expect(nextDates(span, 9)).toEqual(['2027-01-15', '2027-02-15', '2027-03-15']);
  expect(booked(cost('Bill', 10, span), ['2026-12', '2027-03', '2027-04'])).toEqual([0, 10, 0]);
  expect(nextDates({ ...span, endDate: '2027-04-15' }, 9)).toHaveLength(4);
});

test('the next payments skip pauses and deleted entries, and stop with the calendar', () => {
  const pauses = [{ from: '2027-03', to: '2027-04' }, { from: '2027-07' }];
  expect(nextDates({ pauses }, 9, [entryEdit('bill', '2027-05', { deleted: true })])).toEqual([
    '2027-02-01',
    '2027-06-01',
  ]);
  expect(nextDates({ intervalUnit: 'year', intervalCount: 999 }, 99)).toHaveLength(7);
});

test.each(['00:00', '23:59'])('at %s, today is the day on the wall', (time) => {
  expect(localDay(new Date(`${TODAY}T${time}`))).toBe(TODAY);
});

test.each([
  ['2027-01-20', false],
  ['2027-03-15', true],
  ['2028-01-07', true],
  ['2028-01-08', false],
])('a yearly bill first due on %s can be spread from this month: %s', (startDate, can) => {
  expect(startsWithinACycle({ ...yearly, startDate }, TODAY)).toBe(can);
});

test('due dates equal those of rrule', () => {
  fc.assert(
    fc.property(
      anySchedule,
      anyMonth,
      fc.integer({ min: 1, max: 60 }),
      (schedule, first, count) => {
        const months = monthsFrom(first, count).map((month) => calendarMonth(monthIndex(month)));
        const end = new Date(Date.parse(shiftMonth(first, count)) - 1);
        expect(dueDatesIn(schedule, months)).toEqual(
          toRRule(schedule).between(new Date(first), end, true).map(toDay),
        );
      },
    ),
    { numRuns: 400 },
  );
});

test('jumping to the next payments finds what going through every month finds', () => {
  fc.assert(
    fc.property(anyItems(1), anySchedule, anyMonth, anyMonth, ([first], schedule, from, paused) => {
      const item = {
        ...first,
        kind: 'expense',
        changes: [{ ...first, ...schedule, from }],
        pauses: [{ from: paused, to: paused }],
      };
      const walked = monthsFrom('2026-01', 36).flatMap((month) =>
        bookMonth(ledgerOf([item]), month).expenses.flatMap(paymentsOf),
      );
      expect(
        upcomingPayments(item, NO_EDITS, '2026-01-01', walked.length).map(({ dueDate }) => dueDate),
      ).toEqual(walked.map(({ dueDate }) => dueDate));
    }),
  );
});
