import { clamp } from 'date-fns/clamp';

import { toLocalDate, getLocalDay, getMonth } from './calendar';
import { FIRST_DAY, LAST_DAY } from '../constants/limits';
import type { Day, Month, Timestamp } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** The time zone can move a timestamp at either end of the calendar outside it, so it is clamped. */
export function getTimestampDay(timestamp: Timestamp | number): Day {
  const calendarSpan = { start: toLocalDate(FIRST_DAY), end: toLocalDate(LAST_DAY) };
  return getLocalDay(clamp(new Date(timestamp), calendarSpan));
}

/** Returns `undefined` if `items` is empty. */
export function findFirstCreationDay(items: readonly RecurringItem[]): Day | undefined {
  if (items.length === 0) return undefined;
  return getTimestampDay(
    items.reduce((earliest, { createdAt }) => Math.min(earliest, Date.parse(createdAt)), Infinity),
  );
}

/** The default of `Settings.firstMonth`: the month in which the first of `items` was entered. */
export function findFirstMonth(items: readonly RecurringItem[]): Month | undefined {
  const firstDay = findFirstCreationDay(items);
  return firstDay && getMonth(firstDay);
}
