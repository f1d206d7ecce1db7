import { integer, text } from './readers';
import { getCalendarMonth, getDayOfMonth, getMonthIndex } from '../../budget/calendar';
import { countCharacters } from '../../budget/names';
import { FIRST_MONTH, MAX_AMOUNT_CENTS } from '../../constants/limits';

const MONTH = /^\d{4}-(?:0[1-9]|1[0-2])$/;
const DAY = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[1-3]\d)$/;
const SHORTEST_MONTH = 28;

const isMonth = (value: string) => MONTH.test(value) && value >= FIRST_MONTH;

function isDay(value: string): boolean {
  if (!DAY.test(value) || value < FIRST_MONTH) return false;
  const number = getDayOfMonth(value);
  return number <= SHORTEST_MONTH || number <= getCalendarMonth(getMonthIndex(value)).length;
}

export const id = text((value) => value !== '');
export const day = text(isDay, 'date');
export const month = text(isMonth, 'date');
export const paymentKey = text(
  (value) =>
    isMonth(value) || isDay(value) || (value.endsWith('/2') && isMonth(value.slice(0, -2))),
  'date',
);
export const timestamp = text(
  (value) => isDay(value.slice(0, 10)) && !isNaN(Date.parse(value)),
  'date',
);
export const color = text((value) => /^#[\da-f]{6}$/i.test(value));

/** An amount that someone typed. */
export const amount = integer(1, MAX_AMOUNT_CENTS, 'amount');
/** An amount that was calculated, and so can be zero or above the largest typed one. */
export const calculatedAmount = integer(0, Number.MAX_SAFE_INTEGER, 'amount');

export const name = (max: number) =>
  text((value) => value.trim() !== '' && (value.length <= max || countCharacters(value) <= max));
