import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Day, Month } from '../types/calendar';

const MS_PER_DAY = 86_400_000;

/** What a schedule needs to know of a month to find its due dates in whole numbers. */
export interface CalendarMonth {
  month: Month;
  index: number;
  /** The day number of its 1st. */
  firstDay: number;
  firstWeekday: number;
  length: number;
  /** From 0 to 27. It is equal for months with the same length and first weekday. */
  layoutIndex: number;
  /** Caches its dates by day of the month, so that all schedules share them. */
  dates: Day[];
}

/** The day that the device's clock shows at an instant. */
export const getLocalDay = (instant: Date): Day => lightFormat(instant, 'yyyy-MM-dd');

/** The local midnight with which a day or month begins. */
export const toLocalDate = (dayOrMonth: Day | Month): Date => parseISO(dayOrMonth);

export const getMonth = (day: Day): Month => day.slice(0, 7);

export const getFirstDay = (month: Month): Day => `${month}-01`;

export const getYear = (dayOrMonth: Day | Month): number => +dayOrMonth.slice(0, 4);

export const getDayOfMonth = (day: Day): number => +day.slice(8);

/** Months since January of the year 0. */
export function getMonthIndex(dayOrMonth: Day | Month): number {
  return getYear(dayOrMonth) * 12 + +dayOrMonth.slice(5, 7) - 1;
}

function formatMonthIndex(index: number): Month {
  const number = (index % 12) + 1;
  // The payment before a first one can precede the year 1000, and must still sort as text.
  return `${Math.floor(index / 12)}${number < 10 ? '-0' : '-'}${number}`.padStart(7, '0');
}

export const shiftMonth = (month: Month, by: number): Month =>
  formatMonthIndex(getMonthIndex(month) + by);

export const countMonthsBetween = (from: Month, to: Month): number =>
  getMonthIndex(to) - getMonthIndex(from);

/** `count` months in a row. */
export function listMonthsFrom(first: Month, count: number): Month[] {
  return Array.from({ length: count }, (_, offset) => shiftMonth(first, offset));
}

/** `from` is inclusive and `end` is exclusive. */
export const listMonths = (from: Month, end: Month): Month[] =>
  listMonthsFrom(from, countMonthsBetween(from, end));

/** Days since 1 January 1970. */
export function getDayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function getMonthIndexOfDayNumber(number: number): number {
  const date = new Date(number * MS_PER_DAY);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

export const countDaysBetween = (from: Day, to: Day): number =>
  getDayNumber(to) - getDayNumber(from);

/** 0 for Sunday through 6 for Saturday. Day number 0 is a Thursday. */
export const getWeekday = (number: number): number => (((number + 4) % 7) + 7) % 7;

const formatDayNumber = (number: number): Day =>
  new Date(number * MS_PER_DAY).toISOString().slice(0, 10);

export const shiftDay = (day: Day, dayCount: number): Day =>
  formatDayNumber(getDayNumber(day) + dayCount);

const MAX_CACHED_MONTHS = 2400;

/** Every payment lookup needs a few of these. */
const calendarMonths = new Map<number, CalendarMonth>();

export function getCalendarMonth(index: number): CalendarMonth {
  let calendar = calendarMonths.get(index);
  if (!calendar) {
    const year = Math.floor(index / 12);
    const month = formatMonthIndex(index);
    const length = getDaysInMonth(new Date(year, index % 12, 15));
    const firstDay = Date.UTC(year, index % 12) / MS_PER_DAY;
    const firstWeekday = getWeekday(firstDay);
    const layoutIndex = (length - 28) * 7 + firstWeekday;
    calendar = { month, index, firstDay, firstWeekday, length, layoutIndex, dates: [] };
    if (calendarMonths.size >= MAX_CACHED_MONTHS) calendarMonths.clear();
    calendarMonths.set(index, calendar);
  }
  return calendar;
}

export const getLastDay = (month: Month): Day =>
  getDate(getCalendarMonth(getMonthIndex(month)), 31);

/** The date of `day`, from 1, clamped to the month's length. */
export function getDate({ month, length, dates }: CalendarMonth, day: number): Day {
  return (dates[day] ??= `${month}-${String(Math.min(day, length)).padStart(2, '0')}`);
}
