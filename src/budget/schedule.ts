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
import {
  countPaymentsPerCycle,
  getCycleLength,
  isDayBased,
  isOneOff,
  isSameFrequency,
} from './interval';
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
  /** Caches the due days by a month's length, and by its first weekday or first due day. */
  cachedDays: number[][];
}

const NO_DAYS: readonly number[] = [];

const sharedCaches = new Map<string, number[][]>();

/** Schedules with the same step in days, or with the same due day, share one cache. */
function getDayCache(schedule: Schedule): number[][] {
  if (schedule.dayRules) return [];
  const key = isDayBased(schedule)
    ? `step ${getCycleLength(schedule)}`
    : `day ${getDayOfMonth(schedule.anchorDate)}`;
  const cache = sharedCaches.get(key) ?? [];
  sharedCaches.set(key, cache);
  return cache;
}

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
    cachedDays: getDayCache(schedule),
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

function listStepDays(firstDay: number, step: number, monthLength: number): number[] {
  const days: number[] = [];
  for (let day = firstDay; day <= monthLength; day += step) days.push(day);
  return days;
}

/**
 * Lists the days of one month on which a schedule is due, for `getDate` to clamp. The cost does not
 * depend on the distance from the anchor.
 */
export function listDueDays(grid: Grid, calendar: CalendarMonth): readonly number[] {
  if (grid.seasonFlags && !grid.seasonFlags[calendar.index % 12]) return NO_DAYS;
  if (grid.usesDays) {
    const { firstDay, length } = calendar;
    const offset = roundUpToStep(firstDay, grid.anchor, grid.step) - firstDay;
    if (offset >= length) return NO_DAYS;
    const cacheIndex = offset * 4 + (length - 28);
    return (grid.cachedDays[cacheIndex] ??= listStepDays(offset + 1, grid.step, length));
  }
  if ((calendar.index - grid.anchor) % grid.step !== 0) return NO_DAYS;
  return (grid.cachedDays[calendar.layoutIndex] ??= listRuleDays(grid.schedule, calendar));
}

function listDayBasedDates(grid: Grid, calendars: readonly CalendarMonth[]): Day[] {
  const { step, seasonFlags } = grid;
  const dates: Day[] = [];
  let day = roundUpToStep(0, grid.anchor - (calendars[0]?.firstDay ?? 0), step) + 1;
  for (let offset = 0, calendar = calendars[0]; calendar; calendar = calendars[(offset += 1)]) {
    const isInSeason = !seasonFlags || seasonFlags[calendar.index % 12];
    for (; day <= calendar.length; day += step) {
      if (isInSeason) dates.push(calendar.dates[day] ?? getDate(calendar, day));
    }
    day -= calendar.length;
  }
  return dates;
}

function listMonthBasedDates(grid: Grid, calendars: readonly CalendarMonth[]): Day[] {
  const { step, seasonFlags, cachedDays } = grid;
  const hasSecondDay = countPaymentsPerCycle(grid.schedule) > 1;
  const dates: Day[] = [];
  let offset = roundUpToStep(0, grid.anchor - (calendars[0]?.index ?? 0), step);
  for (let calendar = calendars[offset]; calendar; calendar = calendars[(offset += step)]) {
    if (seasonFlags && !seasonFlags[calendar.index % 12]) continue;
    const days = cachedDays[calendar.layoutIndex] ?? listDueDays(grid, calendar);
    const first = days[0];
    const second = hasSecondDay && days[1];
    if (first) dates.push(calendar.dates[first] ?? getDate(calendar, first));
    if (second) dates.push(calendar.dates[second] ?? getDate(calendar, second));
  }
  return dates;
}

/**
 * Lists the scheduled dates within consecutive `calendars`, before any weekend shift. Its loops avoid
 * calls and `for...of`, which without a JIT would cost more than their bodies.
 */
export function listScheduledDates(schedule: Schedule, calendars: readonly CalendarMonth[]): Day[] {
  const grid = getGrid(schedule);
  return grid.usesDays ? listDayBasedDates(grid, calendars) : listMonthBasedDates(grid, calendars);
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
