import { findCurrenciesBySign, normalizeSign } from './currencies';
import type { DecimalSign } from './region';
import { MAX_AMOUNT_CENTS } from '../constants/limits';

type NumberProblem =
  'empty' | 'negative' | 'zero' | 'notANumber' | 'separators' | 'decimals' | 'tooLarge';

export type ParsedAmount =
  | { cents: number; problem?: never }
  | { cents?: never; problem: NumberProblem }
  | { cents?: never; problem: 'otherCurrency'; currency: string };

export interface AmountOptions {
  /** Decides only a lone sign before three digits: it is a problem if it is this sign. */
  decimalSign: DecimalSign;
  /** The ISO code of the household's currency. */
  currency: string;
  /** The sign that the app prints for `currency`. */
  currencySign: string;
  allowZero?: boolean;
  /** Reads `-5`, `5-` and `(5)` as -500 cents. */
  allowNegative?: boolean;
}

/** Direction marks, zero-width characters and the byte order mark, which pasted text can carry. */
const INVISIBLE = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** NFKC is limited to these, because it would also turn superscripts and fractions into digits. */
const FULL_WIDTH = /[\uFF01-\uFF5E\uFFE0-\uFFE6]/g;
/** The Arabic, Persian, Devanagari and Bengali digits of regional keypads. */
const NATIVE_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯';
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

/** From the first digit to the last, with an adjacent decimal sign, as in ",5" and "12,". */
const NUMBER = /[.,]?\d(?:.*\d)?[.,]?/;
/** The point in "Fr.12" is not a decimal sign. */
const ABBREVIATION_POINT = /([a-z])\.(?=\d)/i;
/** A whole amount is written "12,-" in German and "12/-" in India. */
const DASH_FOR_CENTS = /(\d)(?:([.,])|\/)-{1,2}(?!\d)/;
/** Thousands with one kind of separator throughout, or lakhs. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?([., ])(?:\d\d\2)+\d{3}$/;

function normalizeText(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(NATIVE_DIGIT, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .replace(/\u066B/g, '.')
    .replace(/[’‘`´\u066C]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/\s/g, ' ')
    .replace(ABBREVIATION_POINT, '$1 ')
    .replace(DASH_FOR_CENTS, '$1$2')
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
}

function splitDecimals(text: string, decimalSign: DecimalSign): [whole: string, decimals: string] {
  const [, whole = '', sign = '', decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const groupsThousands = sign !== decimalSign && GROUPED.test(text);
  return !sign || whole.includes(sign) || groupsThousands ? [text, ''] : [whole, decimals];
}

function parseUnsignedNumber(text: string, decimalSign: DecimalSign): ParsedAmount {
  if (text === '') return { problem: 'empty' };
  if (/[^\d.,' ]/.test(text)) return { problem: 'notANumber' };

  const [whole, decimals] = splitDecimals(text, decimalSign);
  if (/\D/.test(whole) && !GROUPED.test(whole)) return { problem: 'separators' };
  if (decimals.length > 2) return { problem: 'decimals' };

  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { problem: 'tooLarge' } : { cents };
}

/** Returns `undefined` if `affix` holds at most a plus or minus and the household's currency. */
function findAffixProblem(affix: string, options: AmountOptions): ParsedAmount | undefined {
  const text = affix.replace(/[+-]/, '').trim();
  if (text === '') return undefined;

  const sign = normalizeSign(text);
  const currencies = findCurrenciesBySign(sign);
  const ownSigns = [options.currency, options.currencySign].map(normalizeSign);
  if (ownSigns.includes(sign) || currencies.includes(options.currency)) return undefined;

  // A single letter, as in "12k", is more often a typing error than a foreign currency.
  const currency = /^[a-z]$/.test(sign) ? undefined : currencies[0];
  return currency ? { problem: 'otherCurrency', currency } : { problem: 'notANumber' };
}

/** Reads an amount as people type or paste it. Both decimal signs work in every region. */
export function parseAmount(typed: string, options: AmountOptions): ParsedAmount {
  const text = normalizeText(typed);
  const number = NUMBER.exec(text)?.[0] ?? '';
  const prefix = text.slice(0, text.indexOf(number));
  const suffix = text.slice(prefix.length + number.length);

  const parsed =
    findAffixProblem(prefix, options) ??
    findAffixProblem(suffix, options) ??
    parseUnsignedNumber(number, options.decimalSign);
  if (parsed.problem) return parsed;
  if (parsed.cents === 0) return options.allowZero ? parsed : { problem: 'zero' };

  const isNegative = prefix.includes('-') || suffix.includes('-');
  if (!isNegative) return parsed;
  return options.allowNegative ? { cents: -parsed.cents } : { problem: 'negative' };
}
