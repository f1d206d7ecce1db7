import { type ParsedInterval, parseInterval } from './intervals';
import type { Format } from '../../../i18n/format';
import { parseAmount, type ParsedAmount } from '../../../i18n/parseAmount';
import type { DecimalSign } from '../../../i18n/region';

/** Longer cells are text. The bound also keeps the patterns below from backtracking for long. */
const MAX_AMOUNT_LENGTH = 50;
/** Each slash or space after the last digit that a word follows. */
const SUFFIX_BOUNDARY = /[/ ](?= ?[a-z]\D*$)/gi;
/** The result of a formula, such as 33.333333. Three decimals could be a group of thousands. */
const UNROUNDED = /(^|[^\d.,' ] ?)(\d+)[.,](\d\d)(\d)\d+/;
const SCIENTIFIC = /^-?\d([.,]\d+)?e[+-]\d\d?$/i;
const DECIMALS = /\d([.,])(\d{1,2}|\d{4,})\D*$/;
const REPEATED_GROUPS = /\d([.,])\d{3}\1\d{3}\D*$/;
const LONE_SIGN_BEFORE_THREE_DIGITS = /^\D*\d{1,3}[.,]\d{3}\D*$/;

/** Splits "9.99/month" or "120 € p.a.". */
function splitInterval(cell: string): { amount: string; interval?: ParsedInterval } {
  for (const { index } of cell.matchAll(SUFFIX_BOUNDARY)) {
    const interval = parseInterval(cell.slice(index));
    if (interval) return { amount: cell.slice(0, index), interval };
  }
  return { amount: cell };
}

function roundToCents(text: string): string {
  if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.')).toFixed(2);
  return text.replace(
    UNROUNDED,
    (_, prefix: string, whole: string, decimals: string, next: string) => {
      const cents = Number(whole + decimals) + (next >= '5' ? 1 : 0);
      return prefix + (cents / 100).toFixed(2);
    },
  );
}

export function parseAmountCell(
  cell: string,
  format: Format,
  decimalSign: DecimalSign,
): { parsed: ParsedAmount; interval?: ParsedInterval } {
  if (cell.length > MAX_AMOUNT_LENGTH) return { parsed: { problem: 'notANumber' } };
  const { amount, interval } = splitInterval(cell);
  const parsed = format.parseAmount(roundToCents(amount), { decimalSign, allowNegative: true });
  return { parsed, interval };
}

const ANY_AMOUNT = {
  decimalSign: '.',
  currency: 'EUR',
  currencySign: '€',
  allowZero: true,
  allowNegative: true,
} as const;

/** Whether `cell` is an amount in any currency and with either decimal sign. */
export function isAmountLike(cell: string): boolean {
  if (cell.length > MAX_AMOUNT_LENGTH || !/\d/.test(cell)) return false;
  const { problem } = parseAmount(roundToCents(splitInterval(cell).amount), ANY_AMOUNT);
  return !problem || problem === 'otherCurrency' || problem === 'decimals';
}

function findDecimalSign(cell: string): string | undefined {
  const groupSeparator = REPEATED_GROUPS.exec(cell)?.[1];
  if (groupSeparator) return groupSeparator === '.' ? ',' : '.';
  return DECIMALS.exec(cell)?.[1];
}

/**
 * The decimal sign that most of `cells` prove. A tie goes to `preferredSign`, and sets `isAssumed`
 * if a cell such as "1.200" depends on it.
 */
export function detectDecimalSign(
  cells: readonly string[],
  preferredSign: DecimalSign,
): { sign: DecimalSign; isAssumed: boolean } {
  const amounts = cells.filter((cell) => cell.length <= MAX_AMOUNT_LENGTH);
  const signs = amounts.map(findDecimalSign);
  const pointCount = signs.filter((sign) => sign === '.').length;
  const commaCount = signs.filter((sign) => sign === ',').length;
  if (pointCount !== commaCount)
    return { sign: pointCount > commaCount ? '.' : ',', isAssumed: false };
  const isAssumed = amounts.some((cell) => LONE_SIGN_BEFORE_THREE_DIGITS.test(cell));
  return { sign: preferredSign, isAssumed };
}

/** Without grouping or a currency sign, so that a spreadsheet program reads it as a number. */
export const formatAmountCell = (cents: number, { region }: Format) =>
  (cents / 100).toFixed(2).replace('.', region.decimalSign);
