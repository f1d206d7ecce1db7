// The keyed dates of a schedule history, without the item's start, end and pauses.
import { type CalendarMonth, getCalendarMonth, getMonthIndex } from './calendar';
import { findIndexAt } from './history';
import { isDayBased, isOneOff } from './interval';
import {
  findNextDueIndex,
  findPreviousDueIndex,
  LAST_MONTH_INDEX,
  listScheduledDates,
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

/** Calls `visit` for each occurrence in one month, ascending by key. */
export function forEachOccurrence(
  schedules: History<Schedule>,
  calendar: CalendarMonth,
  visit: (key: PaymentKey, scheduledDate: Day, schedule: Schedule) => void,
): void {
  const { month } = calendar;
  let index = schedules.length === 1 ? 0 : Math.max(findIndexAt(schedules, month), 0);

  for (let change = schedules[index]; change; change = schedules[(index += 1)]) {
    const { from, value: schedule } = change;
    const nextFrom = schedules[index + 1]?.from;
    const dates = listScheduledDates(schedule, [calendar]);
    // Without a JIT, `for...of` would cost more than the body of this loop.
    for (let position = 0, date = dates[0]; date; date = dates[(position += 1)]) {
      let key = isDayBased(schedule) ? date : position === 0 ? month : getSecondKey(month);
      if (index > 0 && date < schedule.anchorDate) continue;
      // A monthly schedule can take over from a weekly one in the middle of a month.
      if (index > 0 && key < from) key = from;
      if (!nextFrom || key < nextFrom) visit(key, date, schedule);
    }
    if (!nextFrom || nextFrom > getSecondKey(month)) break;
  }
}

/** Lists the occurrences in one month, ascending by key. */
export function listOccurrences(schedules: History<Schedule>, calendar: CalendarMonth) {
  const occurrences: Occurrence[] = [];
  forEachOccurrence(schedules, calendar, (key, scheduledDate, schedule) => {
    occurrences.push({ key, scheduledDate, schedule });
  });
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
  const dueIndex = isOneOff(schedule) ? anchorIndex : findPreviousDueIndex(schedule, maxIndex);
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
