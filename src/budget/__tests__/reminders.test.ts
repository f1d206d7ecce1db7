import { lightFormat } from 'date-fns/lightFormat';

import { cost, endOn, income, createLedger, TODAY, yearly } from '../../../test/builders';
import { summariseItem } from '../itemList';
import { calculateReminderThreshold, planReminders } from '../reminders';

const reminded = (name, fields) =>
  cost(name, 100, { remind: true, remindDaysBefore: 3, ...fields });

const planFor = (items) =>
  planReminders(createLedger(items), new Date(`${TODAY}T18:00`), 9).map(({ at }) =>
    lightFormat(at, 'yyyy-MM-dd HH:mm'),
  );

test('a spread bill is announced before its real due date, at the hour on the wall', () => {
  expect(
    planFor([reminded('Insurance', { ...yearly, startDate: '2027-07-15' }), cost('Rent', 900)]),
  ).toEqual(['2027-07-12 09:00', '2028-07-12 09:00']);
});

test('past times, pauses, deleted entries and the end date get none', () => {
  const gym = reminded('Gym', {
    startDate: '2027-01-10',
    ...endOn('2027-06-09'),
    paymentOverrides: { '2027-04': { isSkipped: true } },
    pauses: [{ from: '2027-03-01', to: '2027-03-31' }],
  });
  expect(planFor([gym])).toEqual(['2027-02-07 09:00', '2027-05-07 09:00']);
});

test('the nearest 60 are planned, also where a later bill is announced early', () => {
  const daily = reminded('Daily', { intervalUnit: 'day', remindDaysBefore: 0 });
  const plan = planFor([
    daily,
    reminded('Tax', { ...yearly, startDate: '2027-04-01', remindDaysBefore: 30 }),
  ]);
  expect(plan).toHaveLength(60);
  expect(plan.filter((at) => at === '2027-03-02 09:00')).toHaveLength(2);
  expect([plan[0], plan[59]]).toEqual(['2027-01-08 09:00', '2027-03-07 09:00']);
});

test('reminders are offered from 1.5 times the median expense', () => {
  const items = [cost('A', 10), cost('B', 40), cost('C', 900), income('Pay', 3000)];
  expect(calculateReminderThreshold(items.map((item) => summariseItem(item, TODAY, 1)))).toBe(6000);
  expect(calculateReminderThreshold([])).toBe(Infinity);
});
