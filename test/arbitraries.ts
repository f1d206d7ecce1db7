import * as fc from 'fast-check';

import { cost, THIS_MONTH } from './builders';
import { getCalendarMonth, getMonthIndex, shiftMonth } from '../src/budget/calendar';
import { isDayBased } from '../src/budget/interval';
import { listScheduledDates } from '../src/budget/schedule';
import { MAX_AMOUNT_CENTS } from '../src/constants/limits';
import { STARTER_KEYS } from '../src/types/category';
import { BOOKING_MODES, ITEM_KINDS } from '../src/types/item';
import { INTERVAL_UNITS, WEEKDAY_ORDINALS, WEEKEND_SHIFTS } from '../src/types/schedule';

export const anyAmount = fc.oneof(
  fc.integer({ min: 1, max: 500_000 }),
  fc.constant(MAX_AMOUNT_CENTS),
);

export const anyMonth = fc.integer({ min: -14, max: 14 }).map((by) => shiftMonth(THIS_MONTH, by));

/** Often one of a month's last days, where the faults are. */
export const anyDay = fc
  .tuple(anyMonth, fc.oneof(fc.integer({ min: 1, max: 28 }), fc.integer({ min: -3, max: 0 })))
  .map(([month, day]) => {
    const [year, number] = month.split('-').map(Number);
    return new Date(Date.UTC(year, number - 1, day)).toISOString().slice(0, 10);
  });

const onDay = (day) => ({ type: 'dayOfMonth', day });

const anyDayRules = fc.oneof(
  fc.constantFrom(
    [onDay(31)],
    [{ type: 'lastWorkingDay' }],
    [onDay(15), onDay(31)],
    [onDay(1), onDay(15)],
  ),
  fc.tuple(
    fc.record({
      type: fc.constant('weekday'),
      weekday: fc.nat(6),
      ordinal: fc.constantFrom(...WEEKDAY_ORDINALS),
    }),
  ),
);

const toInterval = ([intervalCount, intervalUnit]) => ({ intervalCount, intervalUnit });

const anyCommonInterval = fc
  .oneof(
    fc.constant([1, 'month']),
    fc.constantFrom([3, 'month'], [5, 'month'], [1, 'year'], [2, 'year'], [1, 'once']),
    fc.constantFrom([1, 'week'], [2, 'week'], [6, 'week'], [10, 'day'], [100, 'day']),
  )
  .map(toInterval);

const anyInterval = fc.oneof(
  anyCommonInterval,
  fc
    .tuple(
      fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 999 })),
      fc.constantFrom(...INTERVAL_UNITS),
    )
    .map(toInterval),
);

export const sometimes = (arbitrary) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, arbitrary);

function createScheduleArbitrary(intervals) {
  const options = fc.record({
    dayRules: sometimes(anyDayRules),
    months: sometimes(fc.uniqueArray(fc.integer({ min: 1, max: 12 }), { maxLength: 10 })),
    weekendShift: sometimes(fc.constantFrom(...WEEKEND_SHIFTS)),
  });
  return fc
    .tuple(intervals, anyDay, options)
    .map(([interval, day, { dayRules, months, weekendShift }]) => {
      const schedule = { ...interval, anchorDate: day, weekendShift };
      if (interval.intervalUnit === 'once') return schedule;
      if (months)
        schedule.months = [...new Set([...months, Number(day.slice(5, 7))])].sort((a, b) => a - b);
      if (!dayRules || isDayBased(interval)) return schedule;
      const dates = listScheduledDates({ ...schedule, dayRules }, [
        getCalendarMonth(getMonthIndex(day)),
      ]);
      return { ...schedule, dayRules, anchorDate: dates.find((date) => date >= day) ?? dates[0] };
    });
}

export const anySchedule = createScheduleArbitrary(anyInterval);

/** Its cycle is from a week to two years. */
export const anyCommonSchedule = createScheduleArbitrary(anyCommonInterval);

export const anyEnd = fc.oneof(
  fc.record({ date: anyDay, isRefunded: fc.boolean() }),
  fc.record({ paymentCount: fc.integer({ min: 1, max: 20 }) }),
);

const anyItemFields = fc.record({
  kind: fc.constantFrom(...ITEM_KINDS),
  amountCents: anyAmount,
  categoryId: fc.constantFrom(...STARTER_KEYS),
  bookingMode: fc.constantFrom(...BOOKING_MODES),
  end: sometimes(anyEnd),
});

export const anyItems = (maxLength) =>
  fc
    .array(fc.tuple(anyItemFields, anySchedule), { minLength: 1, maxLength, size: 'max' })
    .map((rows) =>
      rows.map(([fields, schedule], at) => cost(`Item${at}`, 1, { ...fields, ...schedule })),
    );

/** Chooses among things that exist only once the test is running. */
export const anyPick = fc.nat();
export const picked = (rows, pick) => rows[pick % rows.length];
