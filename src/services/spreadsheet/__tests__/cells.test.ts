import { createLocale } from '../../../../dev/standIns/locale';
import { createFormat } from '../../../i18n/format';
import { detectDecimalSign, parseAmountCell } from '../cells/amounts';
import { detectDateOrder, parseDate } from '../cells/dates';
import { parseDue } from '../cells/due';
import { parseInterval } from '../cells/intervals';
import { cleanCell, escapeText } from '../cells/text';
import { isIncomeName, parseStatus } from '../cells/words';

describe('intervals', () => {
  const spellings = {
    '1 day': ['daily', 'täglich'],
    '30 day': ['every 30 days', '30 Tage'],
    '1 week': ['Weekly', 'wöchentlich', 'woechentl.', 'per week', 'jede Woche'],
    '2 week': ['fortnightly', 'Bi-weekly', 'every other week', '14-tägig', 'zweiwöchentlich'],
    '4 week': ['4-weekly', 'four weekly', 'alle vier Wochen'],
    '1 month': [
      'MONTHLY',
      'mtl.',
      'pro Monat',
      '/mo',
      'pcm',
      'once a month',
      '1 Month(s)',
      'Monthly DD',
    ],
    '2 month': ['zweimonatlich', 'jeden zweiten Monat', '6 times a year'],
    '3 month': ['Quarterly', 'vierteljährlich', '1/4-jährlich', 'Quartal', '4x im Jahr'],
    '6 month': ['half-yearly', 'Semi-annually', 'halbjährl.', 'twice a year', 'zweimal jährlich'],
    '1 year': ['annual', 'JAEHRLICH', 'p.a.', 'J', 'einmal im Jahr', 'billed annually'],
    '2 year': ['every 2 years', 'biennial', 'alle zwei Jahre'],
    '1 once': ['once', 'One-off', 'einmalig'],
  };
  const cases = Object.entries(spellings).flatMap(([expected, cells]) =>
    cells.map((cell) => [cell, expected]),
  );

  test.each(cases)('%s is %s', (cell, expected) => {
    const interval = parseInterval(cell);
    expect(`${interval?.intervalCount} ${interval?.intervalUnit}`).toBe(expected);
  });

  test.each(['twice a month', 'Semi-monthly', '2x monatlich', 'Zweimal im Monat'])(
    '%s has two payments a month',
    (cell) => expect(parseInterval(cell).isTwiceMonthly).toBe(true),
  );

  test.each(['bimonthly', 'biannual', 'termly', '3', 'every 0 weeks', '1000 days', '5x a year'])(
    '%s is not guessed',
    (cell) => expect(parseInterval(cell)).toBeUndefined(),
  );
});

describe('dates', () => {
  test.each([
    '05.03.2027',
    '5.3.27',
    '5/3/2027',
    '05-03-2027',
    '5. 3. 2027',
    '2027-03-05',
    '2027/3/5',
    '20270305',
    '2027-03-05T00:00:00Z',
    '5/3/2027 12:00 AM',
    '5 Mar 2027',
    '05-MAR-27',
    'March 5th, 2027',
    'Friday, 5 March 2027',
    '5. März 2027',
    'Fr., 05.03.2027',
    '46451',
  ])('%s is 5 March 2027 in a day-first column', (cell) => {
    expect(parseDate(cell, 'dmy')).toEqual({ year: 2027, month: 3, day: 5 });
  });

  test.each(['03/2027', '2027-03', 'März 2027', 'Mar-27'])('%s is a month', (cell) => {
    expect(parseDate(cell, 'dmy')).toEqual({ year: 2027, month: 3 });
  });

  test.each(['29.02.2027', '31/04/2027', '1.13.2027', '5 Foo 2027', '1.1.0027', 'soon'])(
    '%s is not a date',
    (cell) => expect(parseDate(cell, 'dmy')).toBeUndefined(),
  );

  test('one date that is valid in only one order decides the column', () => {
    expect(detectDateOrder(['04/05/2027', '08/19/2027'], ['dmy'])).toEqual({
      order: 'mdy',
      isAssumed: false,
    });
  });

  test('the preferred order is assumed if both are valid', () => {
    expect(detectDateOrder(['04/05/2027'], ['mdy'])).toEqual({ order: 'mdy', isAssumed: true });
  });

  test('nothing is assumed if both orders give the same dates', () => {
    expect(detectDateOrder(['04/04/2027', '2027-05-06'], ['dmy']).isAssumed).toBe(false);
  });
});

describe('due days', () => {
  const onDays = (...days) => ({ dayRules: days.map((day) => ({ type: 'dayOfMonth', day })) });

  test.each([
    ['23rd', onDays(23)],
    ['zum 3.', onDays(3)],
    ['9.0', onDays(9)],
    ['2nd of each month', onDays(2)],
    ['Monatsende', onDays(31)],
    ['1st, 12th', onDays(1, 12)],
    ['15th and last day', onDays(15, 31)],
    ['letzter Werktag', { dayRules: [{ type: 'lastWorkingDay' }] }],
    ['second Wednesday', { dayRules: [{ type: 'weekday', weekday: 3, ordinal: 2 }] }],
    ['Nov to Feb', { months: [1, 2, 11, 12] }],
    ['Feb/Aug', { months: [2, 8] }],
    ['Fridays', { weekday: 5 }],
    ['15.03.', { date: { month: 3, day: 15 } }],
    ['32', undefined],
    ['30/02', undefined],
  ])('%s', (cell, expected) => expect(parseDue(cell, 'dmy')).toEqual(expected));
});

describe('amounts', () => {
  const format = createFormat('en', 'EUR', createLocale('en-IE'));

  test.each([
    ['41.666666667', 4167],
    ['1.25E+02', 12_500],
    ['19.9900', 1999],
    ['(12.50)', -1250],
    ['€9.99/month', 999],
    ['120 EUR p.a.', 12_000],
  ])('%s is %i cents', (cell, cents) => {
    expect(parseAmountCell(cell, format, '.').parsed).toEqual({ cents });
  });

  test('one amount with decimals decides the column', () => {
    expect(detectDecimalSign(['1.200', '8,50'], '.')).toEqual({ sign: ',', isAssumed: false });
  });

  test('the preferred sign is assumed for a lone sign before three digits', () => {
    expect(detectDecimalSign(['1.200', '8'], ',')).toEqual({ sign: ',', isAssumed: true });
  });
});

test.each([
  ['no', 'Active?', 'inactive'],
  ['x', 'Gekündigt', 'inactive'],
  ['nein', 'Gekündigt', 'active'],
  ['gekündigt zum 31.03.', 'Status', 'inactive'],
  ['nicht gekündigt', 'Status', 'active'],
])('%s under %s is %s', (cell, title, expected) => {
  expect(parseStatus(cell, title)).toBe(expected);
});

test.each(['Income tax', 'Income protection', 'Lohnsteuerhilfe', 'Riester-Rente', 'Pay TV'])(
  '%s is not the name of an income',
  (name) => expect(isIncomeName(name)).toBe(false),
);

test.each(['=1+1', '+Gym', '-5', '@home', '00123456789012345678', '1/2'])('%s is escaped', (text) =>
  expect(escapeText(text)).toBe(`'${text}`),
);

test.each(['=1+1', '+Gym', '-5', '@home', "'=quoted", "'Tis", '007', "'007", '1&1'])(
  'cleanCell reverses escapeText for %s',
  (text) => expect(cleanCell(escapeText(text))).toBe(text),
);
