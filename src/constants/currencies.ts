import { CURRENCY_SIGNS, type CurrencyCode } from './currencySigns';

export const DEFAULT_CURRENCY = 'EUR';

/** The currencies on offer. A device's region or a file may bring any other ISO 4217 code. */
export const CURRENCIES = Object.keys(CURRENCY_SIGNS) as CurrencyCode[];

/** Listed first in the picker, and assumed for a sign that several currencies share. */
export const COMMON_CURRENCIES: readonly CurrencyCode[] = [
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'JPY',
  'INR',
];

/** Prices in these currencies have no fraction digits in Unicode CLDR 48. */
const WHOLE_UNIT_CURRENCIES = new Set(
  `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW KRW
   LAK LBP MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER`.split(/\s+/),
);

export const isKnownCurrency = (code: string): code is CurrencyCode =>
  Object.hasOwn(CURRENCY_SIGNS, code);

/** The smallest amount that `currency` is paid in, in stored hundredths: 1 for EUR, 100 for JPY. */
export function getRoundingUnit(currency: string): number {
  return WHOLE_UNIT_CURRENCIES.has(currency) ? 100 : 1;
}
