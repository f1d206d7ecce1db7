import { normalizeWords } from './text';
import type { DateOrder } from '../../../i18n/region';
import type { Day } from '../../../types/calendar';

/** A date of which the year or the day can be missing. `month` is 1 to 12. */
export interface DateParts {
  year?: number;
  month: number;
  day?: number;
}

const MONTH_NAMES = [
  /^(jan(uary?)?|jae?nner)$/,
  /^feb(r|ruary?)?$/,
  /^(mar(ch)?|mae?rz|mrz)$/,
  /^apr(il)?$/,
  /^ma[yi]$/,
  /^jun[ei]?$/,
  /^jul[yi]?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^de[cz](ember)?$/,
];
const WEEKDAY_NAMES = [
  /^(sun(days?)?|so(nntags?)?)$/,
  /^(mon(days?)?|mo(ntags?)?)$/,
  /^(tue(s|sdays?)?|di(enstags?)?)$/,
  /^(wed(nesdays?)?|mi(ttwochs?)?)$/,
  /^(thu(rs|rsdays?)?|do(nnerstags?)?)$/,
  /^(fri(days?)?|fr(eitags?)?)$/,
  /^(sat(urdays?)?|sa(mstags?)?)$/,
];

/** Returns 1 to 12. `word` is a result of `normalizeWords`. */
export function parseMonthName(word: string): number | undefined {
  const index = MONTH_NAMES.findIndex((pattern) => pattern.test(word));
  return index < 0 ? undefined : index + 1;
}

/** Returns 0 for Sunday through 6 for Saturday. `word` is a result of `normalizeWords`. */
export function parseWeekdayName(word: string): number | undefined {
  const index = WEEKDAY_NAMES.findIndex((pattern) => pattern.test(word));
  return index < 0 ? undefined : index;
}

const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d\d.*$/i;
const FILLER_WORDS = /\b(on|the|of|from|until|since|am|den|zum|ab|bis|seit) /g;
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/g;
/** A spreadsheet's day number from 1982 to 2091, as an unformatted date cell shows it. */
const SERIAL_NUMBER = /^[3-6]\d{4}([.,]0+)?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
/** Excel's default format for a month, as in "Mar-27". */
const MONTH_WITH_SHORT_YEAR = /^[^\d\s]+[-/']\d\d$/;

const countDaysInMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month, 0)).getUTCDate();

/** `day` is clamped to the length of the month. */
export function createDay(year: number, month: number, day: number): Day {
  const clampedDay = Math.min(day, countDaysInMonth(year, month));
  return `${year}-${String(month).padStart(2, '0')}-${String(clampedDay).padStart(2, '0')}`;
}

function parseYear(digits: string): number {
  if (digits.length !== 2) return Number(digits);
  return Number(digits) + (digits < '80' ? 2000 : 1900);
}

/** Returns `undefined` if the calendar has no such date. */
function validateParts(
  yearDigits: string | undefined,
  monthDigits: string | number | undefined,
  dayDigits?: string,
): DateParts | undefined {
  const year = yearDigits === undefined ? undefined : parseYear(yearDigits);
  const month = Number(monthDigits);
  const day = dayDigits === undefined ? undefined : Number(dayDigits);
  const leapYear = 2000;
  const isYearValid = year === undefined || (year >= 1900 && year <= 9999);
  const isDayValid =
    day === undefined || (day >= 1 && day <= countDaysInMonth(year ?? leapYear, month));
  return isYearValid && month >= 1 && month <= 12 && isDayValid ? { year, month, day } : undefined;
}

function parseNumericDate(numbers: string[], order: DateOrder): DateParts | undefined {
  const [first, second, third] = numbers;
  if (!first || !second || numbers.length > 3) return undefined;
  if (first.length === 4 || (order === 'ymd' && third)) return validateParts(first, second, third);
  if (second.length === 4 && !third) return validateParts(second, first);
  return order === 'dmy'
    ? validateParts(third, second, first)
    : validateParts(third, first, second);
}

/** `order` applies only to an all-numeric date that does not start with a four-digit year. */
export function parseDate(cell: string, order: DateOrder): DateParts | undefined {
  if (SERIAL_NUMBER.test(cell)) {
    return parseDate(new Date(Date.UTC(1899, 11, 30 + parseInt(cell, 10))).toISOString(), order);
  }
  const tokens =
    normalizeWords(cell.replace(TIME_OF_DAY, '').replace(COMPACT_DATE, '$1-$2-$3'))
      .replace(FILLER_WORDS, '')
      .replace(ORDINAL_SUFFIX, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  const numbers = tokens.filter((token) => /\d/.test(token));
  const words = tokens.filter((token) => /\D/.test(token) && parseWeekdayName(token) === undefined);
  if (words.length === 0) return parseNumericDate(numbers, order);

  const month = parseMonthName(words.join(' '));
  const [first, second] = numbers;
  if (!first || numbers.length > 2) return undefined;
  const isYearFirst = first.length === 4 || MONTH_WITH_SHORT_YEAR.test(cell);
  return isYearFirst ? validateParts(first, month, second) : validateParts(second, month, first);
}

const ORDER_DEPENDENT_DATE = /(^|[a-z,] )\d{1,2}[./ -] ?\d{1,2}(?!\d)/i;

/**
 * The order in which most of `cells` are valid dates. A tie goes to the earlier of
 * `preferredOrders`, and sets `isAssumed` if it changes any date.
 */
export function detectDateOrder(
  cells: readonly string[],
  preferredOrders: readonly DateOrder[],
): { order: DateOrder; isAssumed: boolean } {
  const dates = [...new Set(cells)].filter((cell) => ORDER_DEPENDENT_DATE.test(cell));
  const readings = [...new Set<DateOrder>([...preferredOrders, 'dmy', 'mdy'])].map((order) => ({
    order,
    parts: dates.flatMap((cell) => parseDate(cell, order) ?? []),
  }));
  const best = readings.reduce((first, second) =>
    second.parts.length > first.parts.length ? second : first,
  );
  const isAssumed = readings.some(
    ({ parts }) =>
      parts.length === best.parts.length && JSON.stringify(parts) !== JSON.stringify(best.parts),
  );
  return { order: best.order, isAssumed };
}
