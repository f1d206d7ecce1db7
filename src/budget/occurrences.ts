// The keyed dates of a schedule history, without the item's start, end and pauses.
import { type CalendarMonth, getCalendarMonth, getDate, getMonth, getMonthIndex } from './calendar';
import { findIndexAt } from './history';
import { canSpread, isOneOff } from './interval';
import { memoizeByIdentity } from './memoize';
import {
  createGrid,
  findNextDueIndex,
  findPreviousDueIndex,
  getGrid,
  type Grid,
  LAST_MONTH_INDEX,
  listDueDays,
} from './schedule';
import type { Day, Month } from '../types/calendar';
import type { History, PaymentKey } from '../types/item';
import type { Schedule } from '../types/schedule';

export interface Occurrence {
  key: PaymentKey;
  /** The date before any weekend shift or manual move. It is in the month of `key`. */
  scheduledDate: Day;
  schedule: Schedule;
}

/** Sorts after every other key of `month`. */
export const getSecondKey = (month: Month): PaymentKey => `${month}/2`;

export const isDayKey = (key: PaymentKey): boolean => key.length === 'YYYY-MM-DD'.length;

/** One schedule of a history, with the keys to which it applies. */
export interface SchedulePeriod {
  grid: Grid;
  canSpread: boolean;
  /** The first key. Empty for the initial schedule, which also applies before its anchor. */
  from: PaymentKey;
  /** The first key of the next period. */
  nextFrom: PaymentKey | undefined;
}

export function listPeriods(schedules: History<Schedule>): SchedulePeriod[] {
  return schedules.map(({ from, value }, index) => ({
    grid: createGrid(value),
    canSpread: canSpread(value),
    from: index > 0 ? from : '',
    nextFrom: schedules[index + 1]?.from,
  }));
}

const getPeriods = memoizeByIdentity(listPeriods);

/** The periods that can have an occurrence in `month`. */
export function filterPeriods(periods: SchedulePeriod[], month: Month): SchedulePeriod[] {
  return periods.slice(findIndexAt(periods, month), findIndexAt(periods, getSecondKey(month)) + 1);
}

/**
 * Returns the key of the due date at `position` in `month`, or undefined if another period
 * replaces that date.
 */
export function getOccurrenceKey(
  { grid, from, nextFrom }: SchedulePeriod,
  month: Month,
  date: Day,
  position: number,
): PaymentKey | undefined {
  let key = grid.usesDays ? date : position === 0 ? month : getSecondKey(month);
  if (from !== '') {
    if (date < grid.schedule.anchorDate || month < getMonth(from)) return undefined;
    // A monthly schedule can take over from a weekly one in the middle of a month.
    if (key < from) key = from;
  }
  return nextFrom === undefined || key < nextFrom ? key : undefined;
}

/** Lists the occurrences in one month, ascending by key. */
export function listOccurrences(schedules: History<Schedule>, calendar: CalendarMonth) {
  const occurrences: Occurrence[] = [];
  for (const period of filterPeriods(getPeriods(schedules), calendar.month)) {
    listDueDays(period.grid, calendar).forEach((day, position) => {
      const scheduledDate = getDate(calendar, day);
      const key = getOccurrenceKey(period, calendar.month, scheduledDate, position);
      if (key) occurrences.push({ key, scheduledDate, schedule: period.grid.schedule });
    });
  }
  return occurrences;
}

/** The index of the first month from `minIndex` on that can have an occurrence. */
export function findNextCandidateIndex(schedules: History<Schedule>, minIndex: number): number {
  if (minIndex > LAST_MONTH_INDEX) return Infinity;
  const index = findIndexAt(schedules, getCalendarMonth(minIndex).month);
  const { value: schedule } = schedules[index] ?? schedules[0];
  // A changed schedule has no occurrence before its anchor.
  const firstIndex = index > 0 ? Math.max(minIndex, getMonthIndex(schedule.anchorDate)) : minIndex;
  const dueIndex = findNextDueIndex(schedule, firstIndex);
  const next = schedules[index + 1];
  return next ? Math.min(dueIndex, getMonthIndex(next.from)) : dueIndex;
}

/** The index of the last month up to `maxIndex` that can have an occurrence, or -Infinity. */
export function findPreviousCandidateIndex(schedules: History<Schedule>, maxIndex: number): number {
  const index = findIndexAt(schedules, getSecondKey(getCalendarMonth(maxIndex).month));
  const { from, value: schedule } = schedules[index] ?? schedules[0];
  const anchorIndex = getMonthIndex(schedule.anchorDate);
  const dueIndex = isOneOff(schedule)
    ? anchorIndex
    : findPreviousDueIndex(getGrid(schedule), maxIndex);
  const isDue = dueIndex <= maxIndex && (index <= 0 || dueIndex >= anchorIndex);
  return Math.max(isDue ? dueIndex : -Infinity, index > 0 ? getMonthIndex(from) : -Infinity);
}

/** Returns the first occurrence that matches, searching from the month of `minMonth`. */
export function findOccurrence(
  schedules: History<Schedule>,
  minMonth: Month,
  matches: (occurrence: Occurrence) => boolean,
): Occurrence | undefined {
  let index = findNextCandidateIndex(schedules, getMonthIndex(minMonth));
  for (; index <= LAST_MONTH_INDEX; index = findNextCandidateIndex(schedules, index + 1)) {
    const occurrence = listOccurrences(schedules, getCalendarMonth(index)).find(matches);
    if (occurrence) return occurrence;
  }
  return undefined;
}
