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
import { getDayRules, listRuleDays } from './dayRules';
import { getCycleLength, isDayBased, isOneOff, isSameFrequency } from './interval';
import { memoizeByIdentity } from './memoize';
import { LAST_MONTH } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { Schedule } from '../types/schedule';

export const LAST_MONTH_INDEX = getMonthIndex(LAST_MONTH);

/** A schedule in integers. */
export interface Grid {
  schedule: Schedule;
  /** Whether `anchor` and `step` count days. Otherwise they count months. */
  usesDays: boolean;
  anchor: number;
  step: number;
  /** For a schedule in chosen months, whether each month from January is among them. */
  seasonFlags: boolean[] | undefined;
  /** Month and year units: caches the due days by a month's `layoutIndex`. */
  daysByLayout: number[][];
}

const NO_DAYS: readonly number[] = [];

/** Schedules without day rules share one `daysByLayout` for each day of the month. */
const sharedDaysByLayout: number[][][] = [];

export function createGrid(schedule: Schedule): Grid {
  const { anchorDate } = schedule;
  const usesDays = isDayBased(schedule);
  return {
    schedule,
    usesDays,
    anchor: usesDays ? getDayNumber(anchorDate) : getMonthIndex(anchorDate),
    // A one-off repeats after a span longer than the calendar.
    step: isOneOff(schedule) ? LAST_MONTH_INDEX + 1 : getCycleLength(schedule),
    seasonFlags:
      schedule.months && Array.from({ length: 12 }, (_, index) => includesMonth(schedule, index)),
    daysByLayout: schedule.dayRules ? [] : (sharedDaysByLayout[getDayOfMonth(anchorDate)] ??= []),
  };
}

export const getGrid = memoizeByIdentity(createGrid);

/** The smallest `anchor + n × step` that is at least `min`, for any integer n. */
function roundUpToStep(min: number, anchor: number, step: number): number {
  const remainder = (anchor - min) % step;
  return min + (remainder < 0 ? remainder + step : remainder);
}

export const includesMonth = ({ months }: Schedule, index: number): boolean =>
  !months || months.includes((index % 12) + 1);

/** It computes the first day directly, so the cost does not depend on the distance from the anchor. */
function listStepDays({ anchor, step }: Grid, { firstDay, length }: CalendarMonth): number[] {
  const days: number[] = [];
  const first = roundUpToStep(firstDay, anchor, step) - firstDay + 1;
  for (let day = first; day <= length; day += step) days.push(day);
  return days;
}

/** Lists the days of one month on which a schedule is due. `getDate` clamps them. */
export function listDueDays(grid: Grid, calendar: CalendarMonth): readonly number[] {
  if (grid.seasonFlags && !grid.seasonFlags[calendar.index % 12]) return NO_DAYS;
  if (grid.usesDays) return listStepDays(grid, calendar);
  if ((calendar.index - grid.anchor) % grid.step !== 0) return NO_DAYS;
  return (grid.daysByLayout[calendar.layoutIndex] ??= listRuleDays(grid.schedule, calendar));
}

/** Lists the scheduled dates within consecutive `calendars`, before any weekend shift. */
export function listScheduledDates(schedule: Schedule, calendars: readonly CalendarMonth[]): Day[] {
  const grid = getGrid(schedule);
  const monthStep = grid.usesDays ? 1 : grid.step;
  const cachedDays = grid.usesDays || grid.seasonFlags ? undefined : grid.daysByLayout;
  const dates: Day[] = [];
  let offset = roundUpToStep(0, grid.anchor - (calendars[0]?.index ?? 0), monthStep);
  // Without a JIT, `for...of` would cost more than the bodies of these loops.
  for (let calendar = calendars[offset]; calendar; calendar = calendars[(offset += monthStep)]) {
    const days = cachedDays?.[calendar.layoutIndex] ?? listDueDays(grid, calendar);
    for (let position = 0; position < days.length; position += 1) {
      const day = days[position];
      if (day) dates.push(calendar.dates[day] ?? getDate(calendar, day));
    }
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
export function findPreviousDueIndex({ usesDays, step, anchor }: Grid, maxIndex: number): number {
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
