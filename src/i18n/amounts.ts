import { type AmountPattern, resolveAmountPattern } from './amountPattern';
import { type AmountOptions, parseAmount } from './parseAmount';
import { getRoundingUnit } from '../constants/currencies';
import type { DeviceLocale } from '../types/locale';
import type { Language } from '../types/settings';

const NO_FIGURE = '—';

function groupDigits(digits: string, { groupSeparator, groupSize }: AmountPattern): string {
  let grouped = digits.slice(-3);
  for (let end = digits.length - 3; end > 0; end -= groupSize) {
    grouped = digits.slice(Math.max(0, end - groupSize), end) + groupSeparator + grouped;
  }
  return grouped;
}

export function createAmountFormat(language: Language, currency: string, locale: DeviceLocale) {
  const pattern = resolveAmountPattern(language, currency, locale);
  const { prefix, suffix, decimalSign } = pattern;
  const currencySign = (prefix + suffix).trim();
  const isWholeUnitCurrency = getRoundingUnit(currency) === 100;
  const parserDefaults = { decimalSign, currency, currencySign };

  /** A non-zero fraction is shown in every currency, so no stored amount is ever rounded. */
  function formatFraction(cents: number): string {
    const fraction = cents % 100;
    if (fraction === 0 && isWholeUnitCurrency) return '';
    return decimalSign + (fraction < 10 ? '0' : '') + fraction;
  }

  function formatMagnitude(cents: number): string {
    const magnitude = Math.round(Math.abs(cents));
    return groupDigits(String(Math.floor(magnitude / 100)), pattern) + formatFraction(magnitude);
  }

  const money = (cents: number) =>
    (cents < 0 ? '-' : '') + prefix + formatMagnitude(cents) + suffix;

  return {
    ...parserDefaults,
    /** €1,234.50 */
    money,
    /** +€1,234.50 */
    signedMoney: (cents: number | undefined) =>
      cents === undefined ? NO_FIGURE : (cents > 0 ? '+' : '') + money(cents),
    /** €1,235, for a chart's axis. */
    wholeMoney: (cents: number) =>
      (cents < 0 ? '-' : '') +
      prefix +
      groupDigits(String(Math.round(Math.abs(cents) / 100)), pattern) +
      suffix,
    /** 1,234.50 */
    number: (cents: number) => (cents < 0 ? '-' : '') + formatMagnitude(cents),
    /** 1234.50, for a field. Without grouping, it stays valid while digits are edited. */
    amountInput: (cents: number) => Math.floor(cents / 100) + formatFraction(cents),
    parseAmount: (typed: string, options?: Partial<AmountOptions>) =>
      parseAmount(typed, { ...parserDefaults, ...options }),
    /** Returns 0 if `typed` is not a valid amount. */
    centsOf: (typed: string) => parseAmount(typed, parserDefaults).cents ?? 0,
    percent: (value: number | undefined) => (value === undefined ? NO_FIGURE : `${value}\u00A0%`),
    /** The whole percent of a part that is greater than zero. */
    share: (percent: number) => `${percent === 0 ? '<1' : percent}\u00A0%`,
  };
}
