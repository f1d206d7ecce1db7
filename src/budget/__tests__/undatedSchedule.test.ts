import { cost, fortnightly, listPaymentRows, quarterly } from '../../../test/builders';
import { completeSchedule } from '../undatedSchedule';

const monthly = {
  intervalUnit: 'month',
  intervalCount: 1,
  anchorDate: '2027-02-01',
  isUndated: true,
};

test.each([
  ['no day is the 1st', {}, {}, ['02-01', '03-01', '04-01', '05-01']],
  ['31 in February stays the last day', {}, { day: 31 }, ['02-28', '03-31', '04-30', '05-31']],
  [
    'a monthly schedule ignores the month',
    {},
    { day: 5, month: '2027-05' },
    ['02-05', '03-05', '04-05', '05-05'],
  ],
  ['a longer cycle starts in its month', quarterly, { day: 15, month: '2027-04' }, ['04-15']],
  [
    'chosen months stay as they are',
    { months: [4, 5], anchorDate: '2027-04-01' },
    { day: 5 },
    ['04-05', '05-05'],
  ],
  [
    'a day rule overrides the day',
    { ...quarterly, dayRules: [{ type: 'lastWorkingDay' }] },
    { day: 5, month: '2027-02' },
    ['02-26', '05-31'],
  ],
  ['weeks count from the date', fortnightly, { day: 5, date: '2027-05-07' }, ['05-07', '05-21']],
])('%s', (_, fields, parts, expected) => {
  const schedule = completeSchedule({ ...monthly, ...fields }, parts, '2027-02-10');
  const item = cost('Bill', 10, { ...schedule, startDate: schedule.anchorDate });
  const dates = listPaymentRows(item, '2027-01-01', '2027-05-31').map(([date]) => date.slice(5));
  expect(dates).toEqual(expected);
});
