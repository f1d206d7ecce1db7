import * as fc from 'fast-check';

import { shiftDay } from '../../../budget/calendar';
import { setDueDate } from '../../../budget/edits/anchors';
import {
  customizeSchedule,
  listScheduleChoices,
  MONTH_NUMBERS,
} from '../../../budget/scheduleChoices';
import { INTERVAL_UNITS, WEEKEND_SHIFTS } from '../../../types/schedule';
import { readSchedule } from '../schedule';

const anyDate = fc.nat(1500).map((offset) => shiftDay('2027-01-01', offset));
const anyChoice = anyDate.chain((date) => fc.constantFrom(...listScheduleChoices(date)));
const anyOptions = fc.record({
  intervalUnit: fc.constantFrom(...INTERVAL_UNITS),
  intervalCount: fc.integer({ min: 1, max: 999 }),
  months: fc.shuffledSubarray(MONTH_NUMBERS, { minLength: 1 }),
  secondDay: fc.option(fc.integer({ min: 1, max: 31 }), { nil: undefined }),
  weekendShift: fc.constantFrom(undefined, ...WEEKEND_SHIFTS),
});

test('every schedule that the picker can produce is valid for storage', () => {
  fc.assert(
    fc.property(anyChoice, anyOptions, anyDate, (choice, options, date) => {
      const custom = customizeSchedule(choice, options);
      for (const schedule of [choice, custom, setDueDate(custom, date)]) {
        expect(readSchedule(schedule)).toEqual(schedule);
      }
    }),
    { numRuns: 1000 },
  );
});
