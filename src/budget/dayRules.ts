import { type CalendarMonth, getDayNumber, getDayOfMonth, getWeekday, shiftDay } from './calendar';
import type { Day } from '../types/calendar';
import type { DayRule, Schedule, WeekendShift } from '../types/schedule';

/** The offset in days to the nearest working day, indexed by weekday from Sunday. */
const WORKING_DAY_OFFSETS: Record<WeekendShift, readonly number[]> = {
  before: [-2, 0, 0, 0, 0, 0, -1],
  after: [1, 0, 0, 0, 0, 0, 2],
};

export function applyWeekendShift(day: Day, shift: WeekendShift): Day {
  const offset = WORKING_DAY_OFFSETS[shift][getWeekday(getDayNumber(day))] ?? 0;
  return offset === 0 ? day : shiftDay(day, offset);
}

/** The rules of a schedule with a month or year unit, the default included. */
export const getDayRules = ({ dayRules, anchorDate }: Schedule): DayRule[] =>
  dayRules ?? [{ type: 'dayOfMonth', day: getDayOfMonth(anchorDate) }];

/** Returns the day of the month, from 1, that `rule` selects. */
export function resolveDayRule(rule: DayRule, { firstWeekday, length }: CalendarMonth): number {
  if (rule.type === 'dayOfMonth') return rule.day < length ? rule.day : length;
  const lastWeekday = (firstWeekday + length - 1) % 7;
  if (rule.type === 'lastWorkingDay')
    return length + (WORKING_DAY_OFFSETS.before[lastWeekday] ?? 0);
  if (rule.ordinal === -1) return length - ((lastWeekday - rule.weekday + 7) % 7);
  return 1 + ((rule.weekday - firstWeekday + 7) % 7) + (rule.ordinal - 1) * 7;
}

/** The days of the month that the rules of `schedule` select, ascending. */
export function listRuleDays(schedule: Schedule, calendar: CalendarMonth): number[] {
  return getDayRules(schedule)
    .map((rule) => resolveDayRule(rule, calendar))
    .sort((a, b) => a - b);
}
