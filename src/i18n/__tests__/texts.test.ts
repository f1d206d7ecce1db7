import { translatorFor } from '..';
import { fortnightly, TODAY } from '../../../test/builders';
import { getLocalDay } from '../../budget/calendar';
import { createFormat } from '../format';
import { TEXTS } from '../texts';

const [english, german] = [createFormat('en', 'EUR'), createFormat('de', 'EUR')];

const placeholdersOf = (texts) =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/{{\w+}}/g))].sort()
    : Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, placeholdersOf(text)]));

test.each(Object.entries(TEXTS))(
  'the German texts for %s take the same values',
  (_, { en, de }) => {
    expect(placeholdersOf(de)).toEqual(placeholdersOf(en));
  },
);

test('a payment due tomorrow says so in the evening too', () => {
  const today = getLocalDay(new Date(`${TODAY}T18:00`));
  expect(
    ['06', '07', '08', '10', '15'].map((day) => english.soon(`2027-01-${day}`, today)),
  ).toEqual([undefined, 'today', 'tomorrow', 'in 3 days', undefined]);
  expect(german.soon('2027-01-10', today)).toBe('in 3 Tagen');
});

test('dates and intervals follow the language', () => {
  expect([
    english.day('2027-03-01'),
    english.month('2027-03'),
    english.interval(fortnightly),
  ]).toEqual(['1 Mar 2027', 'March 2027', 'Every 2 weeks']);
  expect([german.day('2027-03-01'), german.month('2027-03'), german.interval(fortnightly)]).toEqual(
    ['1. März 2027', 'März 2027', 'Alle 2 Wochen'],
  );
});

test.each(['<b>&', '$t(common.save)', '{{target}}', '$& $1'])(
  'the name %s stays as it was typed',
  (name) => {
    expect(translatorFor('en')('categories.merged', { name, target: 'Home' })).toBe(
      `“${name}” merged into “Home”`,
    );
  },
);
