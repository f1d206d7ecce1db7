import { CURRENCY_NAMES } from './currencyNames';
import { toSearchKey } from '../budget/names';
import { COMMON_CURRENCIES, CURRENCIES, isKnownCurrency } from '../constants/currencies';
import { CURRENCY_SIGNS } from '../constants/currencySigns';
import { type Language, LANGUAGES } from '../types/settings';

const COMMON_FIRST = [...new Set([...COMMON_CURRENCIES, ...CURRENCIES])];

/** Makes "Fr." equal to "fr". */
export const normalizeSign = (sign: string) => sign.toLowerCase().replace(/[.\s]/g, '');

/** Returns `currency` itself for a code that is not on offer. */
export function getCurrencyName(currency: string, language: Language): string {
  return isKnownCurrency(currency) ? CURRENCY_NAMES[currency][language] : currency;
}

let currenciesBySign: Map<string, string[]> | undefined;

function indexCurrenciesBySign(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const currency of COMMON_FIRST) {
    for (const sign of [currency, ...CURRENCY_SIGNS[currency]].map(normalizeSign)) {
      index.set(sign, [...(index.get(sign) ?? []), currency]);
    }
  }
  return index;
}

/** The currencies that a sign, word or ISO code can stand for, the most common first. */
export function findCurrenciesBySign(sign: string): readonly string[] {
  currenciesBySign ??= indexCurrenciesBySign();
  return currenciesBySign.get(normalizeSign(sign)) ?? [];
}

/**
 * The currencies whose code, sign or name in either language matches `query`. An exact code or sign
 * ranks first; then come `preferred`, the common currencies, and the rest by code.
 */
export function searchCurrencies(query: string, preferred: readonly string[]): string[] {
  const currencies = [...new Set([...preferred, ...COMMON_FIRST])];
  const signMatches = findCurrenciesBySign(query);
  const terms = toSearchKey(query).split(' ');
  const nameMatches = currencies.filter((currency) => {
    const names = LANGUAGES.map((language) => getCurrencyName(currency, language));
    const text = toSearchKey([currency, ...names].join(' '));
    return terms.every((term) => text.includes(term));
  });
  return [
    ...new Set([
      ...currencies.filter((currency) => signMatches.includes(currency)),
      ...nameMatches,
    ]),
  ];
}
