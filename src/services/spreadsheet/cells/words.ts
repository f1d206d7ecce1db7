// The English and German words for the cells that hold one of a few values.

import { lookUpWords, normalizeWords, type Vocabulary } from './text';
import type { BookingMode, ItemKind } from '../../../types/item';
import type { WeekendShift } from '../../../types/schedule';

const KIND_QUALIFIERS =
  /\b(my|our|(week|month|quarter|year)ly|annual|fixed|regular|recurring|other|meine|unsere|(woe?chent|monat|(viertel|halb)?jae?hr)liche[sr]?|feste[sr]?|fixe[sr]?|laufende|sonstige) /g;

const KINDS: Vocabulary<ItemKind> = [
  [
    /^(incomes?|incomings?|earnings|revenue|credits?( amount)?|deposits|inflow|(money |paid )?in|einnahmen?|einkommen|einkue?nfte|eingang|gutschrift|haben)$/,
    'income',
  ],
  [
    /^(expenses?|expenditure|costs?|bills?|outgoings?|spending|debits?( amount)?|withdrawals?|outflow|(money |paid )?out|ausgaben?|(fix)?kosten|ausgang|belastung|soll)$/,
    'expense',
  ],
];

export function parseKind(cell: string): ItemKind | undefined {
  return lookUpWords(KINDS, normalizeWords(cell).replace(KIND_QUALIFIERS, ''));
}

const INCOME_NAME =
  /\b(salary|wages?|pay ?che(ck|que)s?|income|(child )?benefits?|state pension|side job|(netto|monats)?(gehalt|lohn|einkommen)|(kinder|eltern|wohn|weihnachts|urlaubs|arbeitslosen)geld|(neben|mini)job|(miet)?einnahmen?)\b|^(pay|rente)$/;
const COST_NAME = /tax|insurance|protection|sacrifice|fee|steuer|versicherung|gebue?hr/;
/** The household pays these people's wages. */
const EMPLOYEE_NAME = /nanny|cleaner|carer|au pair|babysit|putz|haushaltshilfe|tagesmutter/;

export function isIncomeName(name: string): boolean {
  const words = normalizeWords(name);
  return INCOME_NAME.test(words) && !COST_NAME.test(words) && !EMPLOYEE_NAME.test(words);
}

const SUM_WORD =
  /\b((sub)?totals?|sum|(zwischen|gesamt|end|monats|jahres)?summen?|(ins)?gesamt(kosten|ausgaben|einnahmen|einkommen|betrag|ergebnis|belastung)?|zusammen)\b/;
const BALANCE_WORD =
  /\b(balance|net|remaining|left(over)?|available|disposable|surplus|difference|saldo|rest(betrag|budget)?|ue?brig|(ver)?bleibt|verbleibend|verfue?gbar(es)?|differenz|ue?berschuss)\b/;
/** Words that say what kind of figure a sum is, and name no item. */
const SUM_QUALIFIER =
  /^(\d+|a|all|annual(ly)?|amount|bills|costs?|expen(ses?|diture)|fixed|grand|in|month(ly)?|of|out(goings?)?|over|payments|per|sub|week(ly)?|year(ly)?|aller?|ausgaben|der|fix(e|kosten)|frei|im|jae?hr(liche?[nr]?)?|kosten|monat(liche?[nr]?)?|mtl|pro)$/;

export const hasSumWord = (cell: string) => SUM_WORD.test(normalizeWords(cell));

/** Whether `cell` can be the label of a sum, like "Total Fitness", "Money left" and "Bills". */
export function suggestsSum(cell: string): boolean {
  const words = normalizeWords(cell);
  return SUM_WORD.test(words) || BALANCE_WORD.test(words) || parseKind(words) !== undefined;
}

/** Whether `cell` can only be the label of a sum, like "Total per month" and "Saldo". */
export function isSumLabel(cell: string): boolean {
  const words = normalizeWords(cell).split(' ');
  const isKeyword = (word: string) => SUM_WORD.test(word) || BALANCE_WORD.test(word);
  // "Total income" is a sum, but "Net income" can be a salary.
  const isQualifier = (word: string) =>
    SUM_QUALIFIER.test(word) || (hasSumWord(cell) && parseKind(word));
  return words.some(isKeyword) && words.every((word) => isKeyword(word) || isQualifier(word));
}

const STATUSES: Vocabulary<'active' | 'inactive'> = [
  [/^(not cancell?ed|(nicht |un)gekue?ndigt)$/, 'active'],
  [
    /\b(cancell?ed|inactive|not active|ended|expired|paused|on hold|stopped|terminated|closed|archived|disabled|paid off|gekue?ndigt|inaktiv|nicht aktiv|beendet|(ab|aus)gelaufen|pausiert|ruhend|storniert|abbezahlt)\b/,
    'inactive',
  ],
  [/^(active|running|ongoing|current|aktiv|laufend|lae?uft)$/, 'active'],
];
const FLAGS: Vocabulary<boolean> = [
  [/^(yes|y|true|x|1|ja|j|wahr)$/, true],
  [/^(no|n|false|0|nein|falsch)$/, false],
];

/** A yes or no answers the column's `title`, which can be "Active" or "Cancelled". */
export function parseStatus(cell: string, title = ''): 'active' | 'inactive' | undefined {
  const flag = title === '' ? undefined : lookUpWords(FLAGS, cell);
  if (flag === undefined) return lookUpWords(STATUSES, cell);
  const isTitleInactive = lookUpWords(STATUSES, title) === 'inactive';
  return flag === isTitleInactive ? 'inactive' : 'active';
}

const BOOKING_MODES: Vocabulary<BookingMode> = [
  [/spread|verteil/, 'spread'],
  [/\bdue\b|fae?llig/, 'due'],
];

export const parseBookingMode = (cell: string) => lookUpWords(BOOKING_MODES, cell);

const WEEKEND_SHIFTS: Vocabulary<WeekendShift> = [
  [/before|earlier|friday|davor|vorher|freitag/, 'before'],
  [/after|later|monday|danach|nachher|montag/, 'after'],
];

export const parseWeekendShift = (cell: string) => lookUpWords(WEEKEND_SHIFTS, cell);

const PLACEHOLDER =
  /^([-–—?.\s]*|n\/?a|null|none|never|ongoing|open([- ]ended)?|k\. ?a\.|keine?s?|nie|offen|unbefristet|laufend)$/i;

/** Whether `cell` is empty or stands for no value, like "–" and "n/a". */
export const isBlankCell = (cell: string) => cell === '' || PLACEHOLDER.test(cell);
