import {
  customizeSchedule,
  listScheduleChoices,
  MONTH_NUMBERS,
} from '../../budget/scheduleChoices';
import { createFormat } from '../format';

const [english, german] = [createFormat('en', 'EUR'), createFormat('de', 'EUR')];
const MONTHLY = { intervalUnit: 'month', intervalCount: 1, anchorDate: '2027-04-01' };

test('the choices for 30 April are worded from that date', () => {
  expect(
    listScheduleChoices('2027-04-30').map((choice) => [
      english.schedule(choice),
      german.schedule(choice),
    ]),
  ).toEqual([
    ['Monthly on the 30th', 'Monatlich am 30.'],
    ['Monthly on the last day', 'Monatlich am letzten Tag'],
    ['Monthly on the last working day', 'Monatlich am letzten Arbeitstag'],
    ['Monthly on the last Friday', 'Monatlich am letzten Freitag'],
    ['Weekly on Friday', 'Wöchentlich am Freitag'],
    ['Every 2 weeks on Friday', 'Alle 2 Wochen am Freitag'],
    ['Every 4 weeks on Friday', 'Alle 4 Wochen am Freitag'],
    ['Twice a month on the 15th and the last day', 'Zweimal im Monat am 15. und am letzten Tag'],
    ['Quarterly on the 30th', 'Vierteljährlich am 30.'],
    ['Half-yearly on the 30th', 'Halbjährlich am 30.'],
    ['Yearly on 30 April', 'Jährlich am 30. April'],
    ['Once on 30 Apr 2027', 'Einmalig am 30. Apr. 2027'],
  ]);
});

test.each([
  [{ months: [1, 4, 5, 6, 7, 8, 9, 10, 11, 12] }, 'Monthly on the 1st, April to January'],
  [{ months: MONTH_NUMBERS.slice(1) }, 'Monthly on the 1st, except in January'],
  [{ months: [4, 9] }, 'Monthly on the 1st, only in April, September'],
  [{ weekendShift: 'before' }, 'Monthly on the 1st, moved before a weekend'],
  [{ secondDay: 20 }, 'Twice a month on the 1st and the 20th'],
  [{ intervalUnit: 'day', intervalCount: 10 }, 'Every 10 days'],
  [{ intervalUnit: 'year', intervalCount: 2 }, 'Every 2 years on 1 April'],
])('the custom options %j read "%s"', (options, expected) => {
  const defaults = { intervalUnit: 'month', intervalCount: 1, months: MONTH_NUMBERS };
  expect(english.schedule(customizeSchedule(MONTHLY, { ...defaults, ...options }))).toBe(expected);
});

test('a yearly day rule names its month', () => {
  const schedule = {
    ...MONTHLY,
    intervalUnit: 'year',
    anchorDate: '2027-04-30',
    dayRules: [{ type: 'lastWorkingDay' }],
  };
  expect(english.schedule(schedule)).toBe('Yearly on the last working day of April');
});
