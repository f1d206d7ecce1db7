import * as fc from 'fast-check';

import { createLocale } from '../../../dev/standIns/locale';
import { CURRENCIES } from '../../constants/currencies';
import { MAX_AMOUNT_CENTS } from '../../constants/limits';
import { createFormat } from '../format';

const LOCALE_TAGS = `en-US en-GB en-CA en-IN en-ZA en-DE en-BR de-DE de-AT de-CH fr-FR fr-CH cs-CZ
  hu-HU pt-BR pt-CV es-MX sv-SE ja-JP hi-IN bn-BD ar-EG he-IL fa-IR th-TH ru-RU`.split(/\s+/);

describe.each([
  ['en', 'en-IE'],
  ['de', 'de-DE'],
  ['de', 'de-CH'],
])('in %s on a device set to %s', (language, localeTag) => {
  const { parseAmount } = createFormat(language, 'EUR', createLocale(localeTag));

  test.each([
    [1250, ['12,5', '12.50', ' 12,50 € ', '€12.50', '+12.50', '+€12.50', '12.5 eur', '12,50 Euro']],
    [1250, ['１２．５０', '١٢٫٥٠', '\u200E12.50\u200F', '\u202A€\u00A012,50\u202C', '12.50\n']],
    [123_456, ['1.234,56', '1,234.56', '1 234,56', "1'234.56", '1’234.56', '1\u202F234,56']],
    [1200, ['12', '12,', '12,-', '12.– €', '12/-', '012']],
    [120_000, ['1.200,-', '1 200']],
    [50, [',5', '0.50', '€.50']],
    [123_456_700, ['1.234.567', '1,234,567', '12,34,567']],
    [MAX_AMOUNT_CENTS, ['999,999,999.99']],
  ])('%d cents can be typed as %j', (cents, texts) => {
    expect(texts.map((text) => parseAmount(text))).toEqual(texts.map(() => ({ cents })));
  });

  test.each([
    ['empty', ['', '  ', '€']],
    ['zero', ['0', '0,00']],
    ['negative', ['-5', '−5', '-€5', '€-5', '5-', '(5.00)']],
    ['notANumber', ['1e3', 'abc', '12k', '.', '0x10', 'Infinity', '1+2', '9⁹⁹', '1½', '10-20']],
    ['separators', ['12,3,4', '12 50', '1.2.3', '1,23.45', '1..2']],
    ['decimals', ['0.125', '0,125', '1.2345', '1234,567', '1,234.567']],
    ['tooLarge', ['1000000000', '9'.repeat(400)]],
  ])('the problem is "%s" with %j', (problem, texts) => {
    expect(texts.map((text) => parseAmount(text))).toEqual(texts.map(() => ({ problem })));
  });
});

test.each([
  ['en', 'en-US', '1,200', '1.200'],
  ['de', 'de-DE', '1.200', '1,200'],
  ['de', 'de-CH', '1,200', '1.200'],
  ['en', 'pt-BR', '1.200', '1,200'],
])('in %s on %s, %s is thousands and %s is refused', (language, localeTag, grouped, ambiguous) => {
  const { parseAmount } = createFormat(language, 'EUR', createLocale(localeTag));
  expect(parseAmount(grouped)).toEqual({ cents: 120_000 });
  expect(parseAmount(ambiguous)).toEqual({ problem: 'decimals' });
});

test('every printed amount parses to the same cents', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
      fc.constantFrom('en', 'de'),
      fc.constantFrom(...CURRENCIES, 'DEM'),
      fc.constantFrom(...LOCALE_TAGS.map(createLocale)),
      (cents, language, currency, locale) => {
        const format = createFormat(language, currency, locale);
        const texts = [format.money(cents), format.signedMoney(cents), format.amountInput(cents)];
        expect(texts.map(format.centsOf)).toEqual([cents, cents, cents]);
      },
    ),
    { numRuns: 500 },
  );
});

test.each(LOCALE_TAGS)('an amount printed in the currency of %s parses back', (localeTag) => {
  const locale = createLocale(localeTag);
  const format = createFormat('en', locale.currencyCode ?? 'EUR', locale);
  expect(format.centsOf(format.money(123_400))).toBe(123_400);
});

test.each([
  ['CZK', '120 Kč', 12_000],
  ['HUF', '1200 Ft', 120_000],
  ['CHF', 'Fr.12.50', 1250],
  ['CHF', '12.– Fr.', 1200],
  ['CAD', '$20', 2000],
  ['INR', 'Rs. 1,20,000/-', 12_000_000],
  ['JPY', '1200円', 120_000],
  ['ZAR', 'R 99', 9900],
])('a household in %s accepts %s', (currency, text, cents) => {
  expect(createFormat('en', currency).parseAmount(text)).toEqual({ cents });
});

test.each([
  ['GBP', '$20', 'USD'],
  ['CAD', 'US$20', 'USD'],
  ['EUR', 'CHF 12.50', 'CHF'],
  ['EUR', '120 Kč', 'CZK'],
])('a household in %s refuses %s as %s', (household, text, currency) => {
  expect(createFormat('en', household).parseAmount(text)).toEqual({
    problem: 'otherCurrency',
    currency,
  });
});

test('the message for another currency names both currencies', () => {
  const format = createFormat('en', 'GBP');
  expect(format.amountProblem(format.parseAmount('$20'))).toBe(
    'This amount is in USD (US Dollar), but your household counts in GBP (British Pound).',
  );
});

test("a message's example uses the region's separators", () => {
  const format = createFormat('de', 'CHF', createLocale('de-CH'));
  expect(format.amountProblem(format.parseAmount('12,3,4'))).toContain("1'234.56");
});

test('allowZero accepts 0', () => {
  expect(createFormat('en', 'EUR').parseAmount('0', { allowZero: true })).toEqual({ cents: 0 });
});

test('allowNegative returns negative cents', () => {
  const parsed = createFormat('en', 'EUR').parseAmount('(€5.00)', { allowNegative: true });
  expect(parsed).toEqual({ cents: -500 });
});

test("decimalSign overrides the locale's", () => {
  const parsed = createFormat('en', 'EUR').parseAmount('1.200', { decimalSign: ',' });
  expect(parsed).toEqual({ cents: 120_000 });
});
