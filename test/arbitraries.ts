import * as fc from 'fast-check';

import { cost, THIS_MONTH } from './builders';
import { shiftMonth } from '../src/budget/calendar';
import { MAX_AMOUNT_CENTS } from '../src/constants/limits';
import { STARTER_KEYS } from '../src/types/category';
import { BOOKING_MODES, INTERVAL_UNITS, ITEM_KINDS } from '../src/types/item';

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

export const anySchedule = fc.record({
  startDate: anyDay,
  intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
  intervalCount: fc.oneof(
    fc.constant(1),
    fc.integer({ min: 1, max: 12 }),
    fc.integer({ min: 1, max: 999 }),
  ),
});

const anyItemFields = fc.record({
  kind: fc.constantFrom(...ITEM_KINDS),
  amountCents: anyAmount,
  categoryId: fc.constantFrom(...STARTER_KEYS),
  yearlyMode: fc.constantFrom(...BOOKING_MODES),
  endDate: fc.oneof(fc.constant(undefined), fc.constant(undefined), anyDay),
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
