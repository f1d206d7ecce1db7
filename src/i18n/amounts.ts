import { CURRENCIES } from '../constants/currencies';
import { MAX_AMOUNT_CENTS } from '../constants/limits';
import type { Language } from '../types/settings';

type AmountProblem =
  'empty' | 'notPositive' | 'notANumber' | 'separators' | 'decimals' | 'tooLarge';

type ParsedAmount = { cents: number; problem?: never } | { cents?: never; problem: AmountProblem };

const NO_FIGURE = '—';
const DECIMAL_SIGN: Record<Language, string> = { en: '.', de: ',' };

const CURRENCY_MARK = `[a-z]{0,2}[$£¥]|[\\u20A0-\\u20BF]|euros?|kr\\.?|fr\\.?|zł|${CURRENCIES.join('|')}`;
const CURRENCY_AT_AN_END = new RegExp(`^(?:${CURRENCY_MARK})|(?:${CURRENCY_MARK})$`, 'gi');
/** "12,-" is how a whole amount is often written in German. */
const DASH_FOR_CENTS = /(\d)[.,][-–—]{1,2}$/;
/** Thousands with one kind of separator throughout, or lakhs. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

/** Splits at the decimal sign. Only a lone sign before three digits depends on the language. */
function splitDecimals(text: string, language: Language): [whole: string, decimals: string] {
  const [, whole = '', sign = '', decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const groupsThousands = sign !== DECIMAL_SIGN[language] && GROUPED.test(text);
  return !sign || whole.includes(sign) || groupsThousands ? [text, ''] : [whole, decimals];
}

/** Reads an amount as people type or paste it. Both decimal signs work in both languages. */
export function parseAmount(typed: string, language: Language): ParsedAmount {
  const text = typed
    .replace(/[’‘`´]/g, "'")
    .normalize('NFKC')
    .trim()
    .replace(CURRENCY_AT_AN_END, '')
    .trim()
    .replace(DASH_FOR_CENTS, '$1');
  if (text === '') return { problem: 'empty' };
  if (/^[-−–].*\d/.test(text)) return { problem: 'notPositive' };
  if (/[^\d.,' ]/.test(text) || !/\d/.test(text)) return { problem: 'notANumber' };

  const [whole, decimals] = splitDecimals(text, language);
  if (/\D/.test(whole) && !GROUPED.test(whole)) return { problem: 'separators' };
  if (decimals.length > 2) return { problem: 'decimals' };

  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (cents === 0) return { problem: 'notPositive' };
  return cents > MAX_AMOUNT_CENTS ? { problem: 'tooLarge' } : { cents };
}

export function createAmountFormat(language: Language, currency: string) {
  const digits = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const withCurrency = new Intl.NumberFormat(language, { style: 'currency', currency, ...digits });
  const money = (cents: number) =>
    `${cents < 0 ? '-' : ''}${withCurrency.format(Math.abs(cents) / 100)}`;

  return {
    money,
    signedMoney: (cents: number | undefined) =>
      cents === undefined ? NO_FIGURE : `${cents > 0 ? '+' : ''}${money(cents)}`,
    /** An amount as a field holds it. Without grouping, it stays valid while digits are edited. */
    amountInput: (cents: number) => (cents / 100).toFixed(2).replace('.', DECIMAL_SIGN[language]),
    /** What a field's text comes to. Text that is no valid amount comes to nothing. */
    centsOf: (typed: string) => parseAmount(typed, language).cents ?? 0,
    currencySign: money(0).replace(/[\d.,\s]/g, ''),
    percent: (value: number | undefined) => (value === undefined ? NO_FIGURE : `${value}\u00A0%`),
  };
}
