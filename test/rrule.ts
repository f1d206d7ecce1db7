import { RRule } from 'rrule';

export const FREQUENCIES = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' };
export const toDay = (date) => date.toISOString().slice(0, 10);

const WEEKDAYS = [RRule.SU, RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR, RRule.SA];

/** The rrule options for `dayRules`. Undefined if one rule cannot express them. */
function toDayOptions(dayRules) {
  const [rule] = dayRules;
  if (dayRules.every(({ day }) => day <= 28 || day === 31)) {
    return { bymonthday: dayRules.map(({ day }) => (day === 31 ? -1 : day)) };
  }
  if (dayRules.length > 1) return undefined;
  if (rule.type === 'lastWorkingDay') return { byweekday: WEEKDAYS.slice(1, 6), bysetpos: -1 };
  if (rule.type === 'weekday') return { byweekday: WEEKDAYS[rule.weekday].nth(rule.ordinal) };
  // Clamping selects the last of the days from the 28th to `rule.day` that a month has.
  return { bymonthday: [28, 29, 30].filter((day) => day <= rule.day), bysetpos: -1 };
}

/** Converts a schedule to an uncached rrule. Undefined if rrule cannot express it. */
export function toRRule({ anchorDate, intervalUnit, intervalCount, dayRules, months }) {
  const [, month, day] = anchorDate.split('-').map(Number);
  const dtstart = new Date(anchorDate);
  if (intervalUnit === 'once') return new RRule({ freq: RRule.DAILY, count: 1, dtstart }, true);
  const dayOptions = ['day', 'week'].includes(intervalUnit)
    ? {}
    : toDayOptions(dayRules ?? [{ type: 'dayOfMonth', day }]);
  const bymonth = intervalUnit === 'year' ? month : months;
  const options = {
    freq: RRule[FREQUENCIES[intervalUnit]],
    interval: intervalCount,
    dtstart,
    bymonth,
  };
  return dayOptions && new RRule({ ...options, ...dayOptions }, true);
}
