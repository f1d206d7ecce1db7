import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { type Region, resolveRegion } from './region';
import { getDayOfMonth, getLocalDay, getYear } from '../budget/calendar';
import type { Day, Month, Timestamp } from '../types/calendar';
import type { DeviceLocale } from '../types/locale';
import type { Language } from '../types/settings';

const LOCALES = { en: enGB, de };
const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

type NameWidth = 'short' | 'abbreviated' | 'wide';
/** German abbreviates a name differently inside a date ("Jan.") and on its own ("Jan"). */
type NameContext = 'formatting' | 'standalone';

interface DateLayout {
  joinDayAndMonth(day: number, monthName: string): string;
  afterWeekday: string;
  beforeYear: string;
}

const LAYOUTS = {
  german: {
    joinDayAndMonth: (day, monthName) => `${day}. ${monthName}`,
    afterWeekday: ', ',
    beforeYear: ' ',
  },
  dayFirst: {
    joinDayAndMonth: (day, monthName) => `${day} ${monthName}`,
    afterWeekday: ' ',
    beforeYear: ' ',
  },
  monthFirst: {
    joinDayAndMonth: (day, monthName) => `${monthName} ${day}`,
    afterWeekday: ', ',
    beforeYear: ', ',
  },
} satisfies Record<string, DateLayout>;

function selectLayout(language: Language, region: Region): DateLayout {
  if (language === 'de') return LAYOUTS.german;
  return region.isMonthNameFirst ? LAYOUTS.monthFirst : LAYOUTS.dayFirst;
}

function createMonthLookup(language: Language, width: NameWidth, context: NameContext) {
  const { localize } = LOCALES[language];
  const names = MONTH_INDEXES.map((index) => localize.month(index, { width, context }));
  return (value: Day | Month) => names[Number(value.slice(5, 7)) - 1] ?? '';
}

/** The lookup takes a day, or a weekday's index from 0 (Sunday). */
function createWeekdayLookup(language: Language, width: NameWidth) {
  const names = WEEKDAY_INDEXES.map((index) => LOCALES[language].localize.day(index, { width }));
  return (value: Day | number) =>
    names[typeof value === 'number' ? value % 7 : new Date(value).getUTCDay()] ?? '';
}

function formatNumericDay(value: Day, { dateOrder, dateSeparator }: Region): string {
  const [year, month, day] = value.split('-');
  const fields = { dmy: [day, month, year], mdy: [month, day, year], ymd: [year, month, day] };
  return fields[dateOrder].join(dateSeparator);
}

function formatTime(region: Region, hour: number, minute?: number): string {
  const padDigits = (value: number) => String(value).padStart(2, '0');
  if (region.uses24HourClock) return `${padDigits(hour)}:${padDigits(minute ?? 0)}`;
  const minutes = minute === undefined ? '' : `:${padDigits(minute)}`;
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Dates are joined from name tables, since a pattern formatter is too slow for every list row. */
export function createDateFormat(language: Language, locale: DeviceLocale) {
  const region = resolveRegion(locale);
  const { joinDayAndMonth, afterWeekday, beforeYear } = selectLayout(language, region);
  const monthName = createMonthLookup(language, 'wide', 'standalone');
  const shortMonthName = createMonthLookup(language, 'abbreviated', 'standalone');
  const monthNameInDate = createMonthLookup(language, 'abbreviated', 'formatting');
  const shortWeekdayName = createWeekdayLookup(language, 'abbreviated');

  const dayAndMonth = (day: Day) => joinDayAndMonth(getDayOfMonth(day), monthName(day));
  const withoutYear = (day: Day) => joinDayAndMonth(getDayOfMonth(day), monthNameInDate(day));
  const withYear = (day: Day) => withoutYear(day) + beforeYear + getYear(day);
  const shortDay = (day: Day, reference: Day | Month) =>
    getYear(day) === getYear(reference) ? withoutYear(day) : withYear(day);
  const shortMonth = (month: Day | Month) => `${shortMonthName(month)} ${getYear(month)}`;

  return {
    region,
    /** 15 Mar 2027 */
    day: withYear,
    /** 15 Mar, with the year only if it differs from that of `reference`. */
    shortDay,
    /** Mon 15 Mar, with the year only if it differs from that of `reference`. */
    weekdayAndDay: (day: Day, reference: Day | Month = day) =>
      shortWeekdayName(day) + afterWeekday + shortDay(day, reference),
    /** 15 March 2027 */
    longDay: (day: Day) => dayAndMonth(day) + beforeYear + getYear(day),
    /** 15 March */
    dayAndMonth,
    /** 15/03/2027 */
    numericDay: (day: Day) => formatNumericDay(day, region),
    /** 30th */
    ordinal: (value: number) => LOCALES[language].localize.ordinalNumber(value),
    /** Mo */
    weekday: createWeekdayLookup(language, 'short'),
    /** Monday */
    weekdayName: createWeekdayLookup(language, 'wide'),
    /** March 2027 */
    month: (month: Day | Month) => `${monthName(month)} ${getYear(month)}`,
    /** Mar 2027 */
    shortMonth,
    /** Mar 2027 – Feb 2028 */
    span: (from: Month, to: Month) =>
      from === to ? shortMonth(from) : `${shortMonth(from)} – ${shortMonth(to)}`,
    /** March */
    monthName,
    /** Mar */
    shortMonthName,
    /** 18:00 or 6 PM */
    hour: (hour: number) => formatTime(region, hour),
    /** 15 Mar 2027, 09:30, in the device's time zone. */
    dayAndTime(instant: Timestamp) {
      const date = new Date(instant);
      return `${withYear(getLocalDay(date))}, ${formatTime(region, date.getHours(), date.getMinutes())}`;
    },
  };
}
