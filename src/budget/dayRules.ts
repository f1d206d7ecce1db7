import {
  type CalendarMonth,
  dayNumber,
  dayOfMonth,
  getDate,
  getWeekday,
  shiftDay,
} from './calendar';
import type { Day } from '../types/calendar';
import type { DayRule, Schedule, WeekendShift } from '../types/schedule';

/** The offset in days to the nearest working day, indexed by weekday from Sunday. */
const WORKING_DAY_OFFSETS: Record<WeekendShift, readonly number[]> = {
  before: [-2, 0, 0, 0, 0, 0, -1],
  after: [1, 0, 0, 0, 0, 0, 2],
};

const getWorkingDayOffset = (number: number, shift: WeekendShift) =>
  WORKING_DAY_OFFSETS[shift][getWeekday(number)] ?? 0;

export function applyWeekendShift(day: Day, shift: WeekendShift): Day {
  const offset = getWorkingDayOffset(dayNumber(day), shift);
  return offset === 0 ? day : shiftDay(day, offset);
}

/** The rules of a schedule with a month or year unit, the default included. */
export const getDayRules = ({ dayRules, anchorDate }: Schedule): DayRule[] =>
  dayRules ?? [{ type: 'dayOfMonth', day: dayOfMonth(anchorDate) }];

/** Returns the day of the month, from 1, that `rule` selects. */
export function resolveDayRule(rule: DayRule, { firstDay, length }: CalendarMonth): number {
  if (rule.type === 'dayOfMonth') return rule.day < length ? rule.day : length;
  const lastDay = firstDay + length - 1;
  if (rule.type === 'lastWorkingDay') return length + getWorkingDayOffset(lastDay, 'before');
  if (rule.ordinal === -1) return length - ((getWeekday(lastDay) - rule.weekday + 7) % 7);
  return 1 + ((rule.weekday - getWeekday(firstDay) + 7) % 7) + (rule.ordinal - 1) * 7;
}

/** The dates that `rules` select in one month, ascending. */
export function listRuleDates(rules: readonly DayRule[], calendar: CalendarMonth): Day[] {
  const dates = rules.map((rule) => getDate(calendar, resolveDayRule(rule, calendar)));
  return dates.length > 1 ? dates.sort() : dates;
}
