// The dates of a recurrence rule, without the start, end, pauses and changes of its item.
import {
  type CalendarMonth,
  calendarMonth,
  dayNumber,
  dayOfMonth,
  monthIndex,
  monthIndexOfDayNumber,
} from './calendar';
import { getDayRules, resolveDayRule } from './dayRules';
import { getCycleLength, isDayBased, isOneOff, isSameFrequency } from './interval';
import { LAST_MONTH } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { Schedule } from '../types/schedule';

export const LAST_MONTH_INDEX = monthIndex(LAST_MONTH);

const DAY_SUFFIXES = Array.from({ length: 32 }, (_, day) => `-${String(day).padStart(2, '0')}`);

/** The smallest `anchor + n × step` that is at least `min`, for any integer n. */
function roundUpToStep(min: number, anchor: number, step: number): number {
  const remainder = (anchor - min) % step;
  return min + (remainder < 0 ? remainder + step : remainder);
}

export const includesMonth = ({ months }: Schedule, index: number): boolean =>
  !months || months.includes((index % 12) + 1);

/**
 * Lists the scheduled dates within consecutive `calendars`, before any weekend shift. It computes
 * the first one directly, so the cost does not depend on the distance from the anchor.
 */
export function listScheduledDates(schedule: Schedule, calendars: readonly CalendarMonth[]): Day[] {
  const dates: Day[] = [];
  const first = calendars[0];
  if (!first) return dates;
  const { anchorDate, dayRules, months } = schedule;
  const step = getCycleLength(schedule);

  if (isDayBased(schedule)) {
    let due = roundUpToStep(first.firstDay, dayNumber(anchorDate), step);
    for (const { month, index, firstDay, length } of calendars) {
      const isIncluded = !months || includesMonth(schedule, index);
      for (; due < firstDay + length; due += step) {
        if (isIncluded) dates.push(month + DAY_SUFFIXES[due - firstDay + 1]);
      }
    }
    return dates;
  }

  const anchorOffset = monthIndex(anchorDate) - first.index;
  if (isOneOff(schedule)) return calendars[anchorOffset] ? [anchorDate] : dates;
  const anchorDay = dayOfMonth(anchorDate);
  let offset = roundUpToStep(0, anchorOffset, step);
  for (let calendar = calendars[offset]; calendar; calendar = calendars[(offset += step)]) {
    if (months && !includesMonth(schedule, calendar.index)) continue;
    const { month, length } = calendar;
    if (!dayRules) dates.push(month + DAY_SUFFIXES[anchorDay < length ? anchorDay : length]);
    else
      for (const rule of dayRules) dates.push(month + DAY_SUFFIXES[resolveDayRule(rule, calendar)]);
  }
  return dayRules && dayRules.length > 1 ? dates.sort() : dates;
}

/** The index of the first month from `minIndex` on that the interval hits. Ignores `months`. */
export function findNextDueIndex(schedule: Schedule, minIndex: number): number {
  const step = getCycleLength(schedule);
  if (isDayBased(schedule)) {
    const { firstDay } = calendarMonth(minIndex);
    return monthIndexOfDayNumber(roundUpToStep(firstDay, dayNumber(schedule.anchorDate), step));
  }
  const anchorIndex = monthIndex(schedule.anchorDate);
  if (isOneOff(schedule)) return anchorIndex < minIndex ? Infinity : anchorIndex;
  return roundUpToStep(minIndex, anchorIndex, step);
}

/** The index of the last month up to `maxIndex` that a repeating interval hits. Ignores `months`. */
export function findPreviousDueIndex(schedule: Schedule, maxIndex: number): number {
  const step = getCycleLength(schedule);
  if (!isDayBased(schedule)) {
    return roundUpToStep(maxIndex + 1, monthIndex(schedule.anchorDate), step) - step;
  }
  const { firstDay } = calendarMonth(maxIndex + 1);
  return monthIndexOfDayNumber(
    roundUpToStep(firstDay, dayNumber(schedule.anchorDate), step) - step,
  );
}

/** Returns the first scheduled date on or after `minDate`, if there is one. */
export function findScheduledDate(schedule: Schedule, minDate: Day): Day | undefined {
  let index = findNextDueIndex(schedule, monthIndex(minDate));
  for (; index <= LAST_MONTH_INDEX; index = findNextDueIndex(schedule, index + 1)) {
    const date = listScheduledDates(schedule, [calendarMonth(index)]).find((day) => day >= minDate);
    if (date) return date;
  }
  return undefined;
}

/** Returns the same rule with another of its dates as the anchor. A clamped 31st stays a 31st. */
export function moveAnchor(schedule: Schedule, anchorDate: Day): Schedule {
  const keepsDay =
    isDayBased(schedule) ||
    isOneOff(schedule) ||
    dayOfMonth(anchorDate) === dayOfMonth(schedule.anchorDate);
  return keepsDay
    ? { ...schedule, anchorDate }
    : { ...schedule, anchorDate, dayRules: getDayRules(schedule) };
}

/** Whether two schedules generate the same dates, whatever their anchors. */
export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  const serialize = (schedule: Schedule) =>
    JSON.stringify([
      isDayBased(schedule) || getDayRules(schedule).map((rule) => Object.entries(rule).sort()),
      schedule.months,
      schedule.weekendShift,
    ]);
  return (
    isSameFrequency(first, second) &&
    serialize(first) === serialize(second) &&
    findScheduledDate(first, second.anchorDate) === second.anchorDate
  );
}
