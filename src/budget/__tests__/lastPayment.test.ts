import * as fc from 'fast-check';

import { anyDay, anyMonth, anySchedule } from '../../../test/arbitraries';
import { cost, endOn } from '../../../test/builders';
import { FIRST_MONTH } from '../../constants/limits';
import { getCalendarMonth, getMonthIndex, listMonthsFrom, shiftDay } from '../calendar';
import { findLastPayment, generatePayments } from '../payments';

const CALENDARS = listMonthsFrom('2025-01', 48).map((month) =>
  getCalendarMonth(getMonthIndex(month)),
);

test('findLastPayment agrees with a scan of every month', () => {
  fc.assert(
    fc.property(
      anySchedule,
      anySchedule,
      anyMonth,
      anyDay,
      fc.nat(1500),
      (initial, changed, from, pauseStart, pauseDays) => {
        const item = cost('Rent', 900, {
          startDate: '2025-01-01',
          ...endOn('2028-12-15'),
          schedules: [
            { from: FIRST_MONTH, value: initial },
            { from, value: changed },
          ],
          pauses: [{ from: pauseStart, to: shiftDay(pauseStart, pauseDays) }],
        });
        const expected = CALENDARS.flatMap((calendar) => generatePayments(item, calendar)).at(-1);
        expect(findLastPayment(item)?.key).toBe(expected?.key);
      },
    ),
    { numRuns: 1000 },
  );
});
