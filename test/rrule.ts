import { RRule } from 'rrule';

export const FREQUENCIES = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' };

export const toDay = (date) => date.toISOString().slice(0, 10);

/** A schedule in the rrule package's terms, with its cache off. */
export function toRRule({ startDate, intervalUnit, intervalCount }) {
  const [, month, day] = startDate.split('-').map(Number);
  // The last of the days from the 28th to the wanted one that a month has.
  const clamping = day > 28 &&
    ['month', 'year'].includes(intervalUnit) && {
      bymonthday: [28, 29, 30, 31].filter((candidate) => candidate <= day),
      bysetpos: -1,
      ...(intervalUnit === 'year' && { bymonth: month }),
    };
  return new RRule(
    {
      freq: RRule[FREQUENCIES[intervalUnit]],
      interval: intervalCount,
      dtstart: new Date(startDate),
      ...clamping,
    },
    true,
  );
}
