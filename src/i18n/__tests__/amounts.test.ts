import * as fc from 'fast-check';

import { anyAmount } from '../../../test/arbitraries';
import { CURRENCIES } from '../../constants/currencies';
import { createAmountFormat, parseAmount } from '../amounts';

describe.each(['en', 'de'])('in %s', (language) => {
  test.each([
    [1250, ['12,5', '12.50', ' 12,50 € ', '€12.50', '12.5 EUR', 'CHF 12.50', '１２．５０']],
    [123_456, ['1.234,56', '1,234.56', '1 234,56', "1'234.56", '1’234.56', '1\u202F234,56']],
    [1200, ['12', '12,', '12,-', '12.– Fr.', '012']],
    [50, [',5', '0.50']],
    [123_456_700, ['1.234.567', '1,234,567', '12,34,567']],
    [99_999_999_999, ['999,999,999.99']],
  ])('%d cents can be typed as %j', (cents, texts) => {
    expect(texts.map((text) => parseAmount(text, language))).toEqual(texts.map(() => ({ cents })));
  });

  test.each([
    ['empty', ['', '  ', '€']],
    ['notPositive', ['0', '0,00', '-5', '−5', '-€5']],
    ['notANumber', ['1e3', 'abc', '12k', '.', '0x10', 'Infinity', '1+2']],
    ['separators', ['12,3,4', '12 50', '1.2.3', '1,23.45', '1..2']],
    ['decimals', ['0.125', '0,125', '1.2345', '1234,567', '1,234.567']],
    ['tooLarge', ['1000000000', '9'.repeat(400)]],
  ])('the problem is "%s" with %j', (problem, texts) => {
    expect(texts.map((text) => parseAmount(text, language))).toEqual(
      texts.map(() => ({ problem })),
    );
  });

  test('whatever the app writes, it reads back', () => {
    fc.assert(
      fc.property(anyAmount, fc.constantFrom(...CURRENCIES), (cents, currency) => {
        const { money, amountInput, centsOf } = createAmountFormat(language, currency);
        expect([centsOf(amountInput(cents)), centsOf(money(cents))]).toEqual([cents, cents]);
      }),
    );
  });
});

test("a lone sign before three digits groups thousands only if it is the language's own", () => {
  expect([parseAmount('1.200', 'de'), parseAmount('1,200', 'en')]).toEqual([
    { cents: 120_000 },
    { cents: 120_000 },
  ]);
  expect([parseAmount('1,200', 'de').problem, parseAmount('1.200', 'en').problem]).toEqual([
    'decimals',
    'decimals',
  ]);
});

test('amounts are written by language, always with cents', () => {
  expect(createAmountFormat('en', 'EUR').money(-123_456)).toBe('-€1,234.56');
  expect(createAmountFormat('de', 'EUR').signedMoney(123_456)).toBe('+1.234,56\u00A0€');
  expect(createAmountFormat('en', 'JPY').money(150)).toBe('¥1.50');
});
