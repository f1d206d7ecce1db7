import { type DateParts, parseDate, parseMonthName, parseWeekdayName } from './dates';
import { lookUpWords, normalizeWords, parseCount, type Vocabulary } from './text';
import type { DateOrder } from '../../../i18n/region';
import { type DayRule, WEEKDAY_ORDINALS } from '../../../types/schedule';

/** What a cell says about when an item is due. */
export interface Due {
  date?: DateParts;
  dayRules?: DayRule[];
  /** 1 to 12, ascending. */
  months?: number[];
  /** 0 for Sunday through 6 for Saturday. */
  weekday?: number;
}

const LIST_SEPARATOR = /[,;&+/]| (?:and|und) /i;
const RANGE_SEPARATOR = /[-–]| (?:to|bis) /i;
const FILLER_WORDS =
  /\b(on|the|of|each|every|month|day|am|zum|den|des|im|jede[nrs]?|jeweils|monats?|tag)\b/g;

const NAMED_DAYS: Vocabulary<DayRule> = [
  [
    /^(last (working|business|weekday)|letzte[nr]? (werk|arbeits|bankarbeits)tag)$/,
    { type: 'lastWorkingDay' },
  ],
  [/^(last|end|eom|(monats)?(ende|letzte[nr]?)|ultimo)$/, { type: 'dayOfMonth', day: 31 }],
  [/^(mid(dle)?|(monats)?mitte)$/, { type: 'dayOfMonth', day: 15 }],
  [/^(first|start|beginning|(monats)?(anfang|beginn|erste[nr]?))$/, { type: 'dayOfMonth', day: 1 }],
];
const ORDINALS: Vocabulary<(typeof WEEKDAY_ORDINALS)[number]> = [
  [/^(1|first|erste[nr]?)$/, 1],
  [/^(2|second|zweite[nr]?)$/, 2],
  [/^(3|third|dritte[nr]?)$/, 3],
  [/^(4|fourth|vierte[nr]?)$/, 4],
  [/^(last|letzte[nr]?)$/, -1],
];

/** Returns `undefined` unless `parsePart` accepts every part of the list. */
function parseList<Value>(cell: string, parsePart: (part: string) => Value | undefined) {
  const values = cell.split(LIST_SEPARATOR).map(parsePart);
  return values.every((value) => value !== undefined) ? values : undefined;
}

function parseDayRule(text: string): DayRule | undefined {
  const words = normalizeWords(text)
    .replace(FILLER_WORDS, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .trim();
  const day = parseCount(words);
  if (day !== undefined) return day >= 1 && day <= 31 ? { type: 'dayOfMonth', day } : undefined;

  const [firstWord = '', ...otherWords] = words.split(/ +/);
  const ordinal = lookUpWords(ORDINALS, firstWord);
  const weekday = parseWeekdayName(otherWords.join(' '));
  if (ordinal && weekday !== undefined) return { type: 'weekday', weekday, ordinal };
  return lookUpWords(NAMED_DAYS, words);
}

function parseMonth(text: string): number | undefined {
  const word = normalizeWords(text);
  const month = parseCount(word) ?? parseMonthName(word);
  return month && month <= 12 ? month : undefined;
}

/** A range can pass the year's end, as in "April to January". */
function parseMonthRange(text: string): number[] | undefined {
  const bounds = text.split(RANGE_SEPARATOR).map(parseMonth);
  const [first, last] = [bounds[0], bounds.at(-1)];
  if (!first || !last || bounds.length > 2) return undefined;
  const length = ((last - first + 12) % 12) + 1;
  return Array.from({ length }, (_, offset) => ((first - 1 + offset) % 12) + 1);
}

export function parseMonths(cell: string): number[] | undefined {
  const ranges = parseList(cell, parseMonthRange);
  return ranges && [...new Set(ranges.flat())].sort((first, second) => first - second);
}

/** Two days of a month, as in "1st, 15th", which would otherwise be read as a date. */
const DAY_PAIR = /^\d{1,2}(\.|[a-z]{2})? ?[,;&+] ?\d{1,2}(\.|[a-z]{2})?$/i;

/** Reads a date, "15th", "15th and last day", "2. Mittwoch", "Feb, Aug" or "Fridays". */
export function parseDue(cell: string, order: DateOrder): Due | undefined {
  const date = DAY_PAIR.test(cell) ? undefined : parseDate(cell, order);
  if (date) return { date };
  if (/\d[/-]\d/.test(cell)) return undefined;
  const dayRules = parseList(String(parseCount(cell) ?? cell), parseDayRule);
  if (dayRules) return dayRules.length <= 2 ? { dayRules } : undefined;
  const months = parseMonths(cell);
  if (months) return { months };
  const weekday = parseWeekdayName(normalizeWords(cell).replace(FILLER_WORDS, '').trim());
  return weekday === undefined ? undefined : { weekday };
}
