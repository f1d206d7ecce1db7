import * as fc from 'fast-check';

import { createLocale } from '../../../dev/standIns/locale';
import { getRoundingUnit } from '../../constants/currencies';
import { MAX_AMOUNT_CENTS } from '../../constants/limits';
import { searchCurrencies } from '../currencies';
import { createFormat } from '../format';

/** The format of a fresh install on a device that is set to `localeTag`. */
function createDeviceFormat(localeTag) {
  const locale = createLocale(localeTag);
  const language = locale.languageCode === 'de' ? 'de' : 'en';
  return createFormat(language, locale.currencyCode ?? 'EUR', locale);
}

describe('amounts', () => {
  test.each([
    ['de-CH', "CHF 123'373.45"],
    ['de-DE', '123.373,45 €'],
    ['de-AT', '€ 123.373,45'],
    ['en-CA', '$123,373.45'],
    ['en-IN', '₹1,23,373.45'],
    ['cs-CZ', '123 373,45 Kč'],
    ['es-MX', '$123,373.45'],
    ['ar-EG', 'EGP 123,373.45'],
  ])('%s writes %s with no breaking space', (localeTag, expected) => {
    expect(createDeviceFormat(localeTag).money(12_337_345)).toBe(
      expected.replaceAll(' ', '\u00A0'),
    );
  });

  test.each(['en-US', 'en-IN', 'en-ZA', 'de-DE', 'pt-BR'])('%s agrees with Intl', (localeTag) => {
    const { money, currency } = createDeviceFormat(localeTag);
    const reference = new Intl.NumberFormat(localeTag, { style: 'currency', currency });
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), (cents) => {
        expect(money(cents)).toBe(reference.format(cents / 100));
      }),
    );
  });

  test("English takes the device's separators where Intl has no data for the region", () => {
    const locale = { ...createLocale('pt-BR'), languageCode: 'en' };
    expect(createFormat('en', 'BRL', locale).money(12_337_345)).toBe('R$123.373,45');
  });

  test('the minus or plus comes first', () => {
    expect(createDeviceFormat('en-IE').money(-123_456)).toBe('-€1,234.56');
    expect(createDeviceFormat('de-DE').signedMoney(5)).toBe('+0,05\u00A0€');
  });

  test('whole yen have no decimals', () => {
    const { money, amountInput } = createDeviceFormat('ja-JP');
    expect([money(29_916_700), amountInput(29_916_700)]).toEqual(['¥299,167', '299167']);
  });

  test('a stored fraction of a yen is shown and edited in full', () => {
    const { money, amountInput } = createDeviceFormat('ja-JP');
    expect([money(1399), amountInput(1399)]).toEqual(['¥13.99', '13.99']);
  });

  test('the rounding unit is 100 only for currencies without decimals', () => {
    expect(['EUR', 'KWD', 'JPY', 'KRW'].map(getRoundingUnit)).toEqual([1, 1, 100, 100]);
  });
});

describe('dates', () => {
  test.each([
    ['en-US', ['Jan 8, 2027', 'Fri, Jan 8', 'January 8', 'January 8, 2027', '01/08/2027']],
    ['en-GB', ['8 Jan 2027', 'Fri 8 Jan', '8 January', '8 January 2027', '08/01/2027']],
    ['pt-BR', ['8 Jan 2027', 'Fri 8 Jan', '8 January', '8 January 2027', '08/01/2027']],
    ['de-DE', ['8. Jan. 2027', 'Fr., 8. Jan.', '8. Januar', '8. Januar 2027', '08.01.2027']],
  ])('%s writes %j', (localeTag, expected) => {
    const { day, weekdayAndDay, dayAndMonth, longDay, numericDay } = createDeviceFormat(localeTag);
    const formatters = [day, weekdayAndDay, dayAndMonth, longDay, numericDay];
    expect(formatters.map((formatDay) => formatDay('2027-01-08'))).toEqual(expected);
  });

  test("a short date has a year only outside the reference's year", () => {
    const { shortDay } = createDeviceFormat('en-US');
    expect(shortDay('2027-03-15', '2027-01')).toBe('Mar 15');
    expect(shortDay('2028-03-15', '2027-01')).toBe('Mar 15, 2028');
  });

  test('the last storable day can be written', () => {
    expect(createDeviceFormat('en-GB').weekdayAndDay('9999-12-31', '2027-01')).toBe(
      'Fri 31 Dec 9999',
    );
  });

  test.each([
    ['en-GB', ['1st', '2nd', '11th', '23rd', '30th']],
    ['de-DE', ['1.', '2.', '11.', '23.', '30.']],
  ])('ordinals in %s are %j', (localeTag, expected) => {
    expect([1, 2, 11, 23, 30].map(createDeviceFormat(localeTag).ordinal)).toEqual(expected);
  });

  test('a weekday is named from a day or from its index', () => {
    const { weekdayName } = createDeviceFormat('de-DE');
    expect([weekdayName('2027-01-08'), weekdayName(0)]).toEqual(['Freitag', 'Sonntag']);
  });

  test.each([
    ['en-US', ['12 AM', '9 AM', '12 PM', '6 PM']],
    ['en-GB', ['00:00', '09:00', '12:00', '18:00']],
  ])('hours in %s are %j', (localeTag, expected) => {
    expect([0, 9, 12, 18].map(createDeviceFormat(localeTag).hour)).toEqual(expected);
  });

  test('a timestamp is written in local time', () => {
    const instant = new Date(2027, 0, 8, 18, 5).toISOString();
    expect(createDeviceFormat('en-US').dayAndTime(instant)).toBe('Jan 8, 2027, 6:05 PM');
  });
});

describe('region', () => {
  test.each([
    ['en-US', '.', ',', 'mdy'],
    ['en-GB', '.', ',', 'dmy'],
    ['de-DE', ',', ';', 'dmy'],
    ['de-CH', '.', ';', 'dmy'],
    ['ja-JP', '.', ',', 'ymd'],
    ['th-TH', '.', ',', 'dmy'],
  ])('%s has "%s", "%s" and %s', (localeTag, decimalSign, listSeparator, dateOrder) => {
    const { region } = createDeviceFormat(localeTag);
    expect(region).toMatchObject({ decimalSign, listSeparator, dateOrder });
  });

  test("it does not depend on the app's language", () => {
    const locale = createLocale('en-US');
    expect(createFormat('de', 'USD', locale).region).toEqual(createDeviceFormat('en-US').region);
  });

  test('a malformed region code falls back to the language', () => {
    const locale = { ...createLocale('en-US'), regionCode: 'not a region' };
    expect(createFormat('en', 'EUR', locale).money(123_456)).toBe('€1,234.56');
  });
});

describe('currency search', () => {
  test.each([
    ['thb', 'THB'],
    ['zloty', 'PLN'],
    ['Kč', 'CZK'],
    ['schweizer', 'CHF'],
    ['dollar canad', 'CAD'],
  ])('"%s" finds %s first', (query, expected) => {
    expect(searchCurrencies(query, [])[0]).toBe(expected);
  });

  test('an empty query lists the preferred currencies first, also one that is not on offer', () => {
    expect(searchCurrencies('', ['DEM', 'CAD']).slice(0, 3)).toEqual(['DEM', 'CAD', 'EUR']);
  });
});
