// The dates of a recurrence rule, without the start, end, pauses and changes of its item.
import {
  type CalendarMonth,
  getCalendarMonth,
  getDayNumber,
  getDayOfMonth,
  getDate,
  getMonthIndex,
  getMonthIndexOfDayNumber,
} from './calendar';
import { appendRuleDates, getDayRules } from './dayRules';
import { getCycleLength, isDayBased, isOneOff, isSameFrequency } from './interval';
import { memoizeByIdentity } from './memoize';
import { LAST_MONTH } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { Schedule } from '../types/schedule';

export const LAST_MONTH_INDEX = getMonthIndex(LAST_MONTH);

/** A schedule in integers. `anchor` is a day number if it `usesDays`, otherwise a month index. */
const getGrid = memoizeByIdentity((schedule: Schedule) => {
  const { anchorDate } = schedule;
  const usesDays = isDayBased(schedule);
  return {
    usesDays,
    // A one-off repeats after a span longer than the calendar.
    step: isOneOff(schedule) ? LAST_MONTH_INDEX + 1 : getCycleLength(schedule),
    anchor: usesDays ? getDayNumber(anchorDate) : getMonthIndex(anchorDate),
    anchorDay: getDayOfMonth(anchorDate),
  };
});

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
  const { dayRules, months } = schedule;
  const { usesDays, step, anchor, anchorDay } = getGrid(schedule);

  if (usesDays) {
    let day = roundUpToStep(first.firstDay, anchor, step) - first.firstDay + 1;
    for (const calendar of calendars) {
      const isIncluded = !months || includesMonth(schedule, calendar.index);
      for (; day <= calendar.length; day += step) {
        if (isIncluded) dates.push(calendar.dates[day] ?? getDate(calendar, day));
      }
      day -= calendar.length;
    }
    return dates;
  }

  let offset = roundUpToStep(0, anchor - first.index, step);
  for (let calendar = calendars[offset]; calendar; calendar = calendars[(offset += step)]) {
    if (months && !includesMonth(schedule, calendar.index)) continue;
    if (dayRules) appendRuleDates(dates, dayRules, calendar);
    else dates.push(calendar.dates[anchorDay] ?? getDate(calendar, anchorDay));
  }
  return dates;
}

/** The index of the first month from `minIndex` on that the interval hits. Ignores `months`. */
export function findNextDueIndex(schedule: Schedule, minIndex: number): number {
  const { usesDays, step, anchor } = getGrid(schedule);
  return usesDays
    ? getMonthIndexOfDayNumber(roundUpToStep(getCalendarMonth(minIndex).firstDay, anchor, step))
    : roundUpToStep(minIndex, anchor, step);
}

/** The index of the last month up to `maxIndex` that a repeating interval hits. Ignores `months`. */
export function findPreviousDueIndex(schedule: Schedule, maxIndex: number): number {
  const { usesDays, step, anchor } = getGrid(schedule);
  return usesDays
    ? getMonthIndexOfDayNumber(
        roundUpToStep(getCalendarMonth(maxIndex + 1).firstDay, anchor, step) - step,
      )
    : roundUpToStep(maxIndex + 1, anchor, step) - step;
}

/** Returns the first scheduled date on or after `minDate`, if there is one. */
export function findScheduledDate(schedule: Schedule, minDate: Day): Day | undefined {
  let index = findNextDueIndex(schedule, getMonthIndex(minDate));
  const { usesDays, step } = getGrid(schedule);
  // After 12 steps in months, the months of the year repeat, so no later step can hit `months`.
  const lastIndex = usesDays ? LAST_MONTH_INDEX : Math.min(index + 12 * step, LAST_MONTH_INDEX);
  for (; index <= lastIndex; index = findNextDueIndex(schedule, index + 1)) {
    const date = listScheduledDates(schedule, [getCalendarMonth(index)]).find(
      (day) => day >= minDate,
    );
    if (date) return date;
  }
  return undefined;
}

/** Returns the same rule with another of its dates as the anchor. A clamped 31st stays a 31st. */
export function moveAnchor(schedule: Schedule, anchorDate: Day): Schedule {
  const keepsDay =
    isDayBased(schedule) ||
    isOneOff(schedule) ||
    getDayOfMonth(anchorDate) === getDayOfMonth(schedule.anchorDate);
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
      !!schedule.isUndated,
    ]);
  return (
    isSameFrequency(first, second) &&
    serialize(first) === serialize(second) &&
    findScheduledDate(first, second.anchorDate) === second.anchorDate
  );
}
