import type { TFunction } from 'i18next';

import type { createDateFormat } from './dates';
import { getDayRules } from '../budget/dayRules';
import { getCycleLength, getIntervalName, isTwiceAMonth } from '../budget/interval';
import { LAST_DAY_OF_MONTH, MONTH_NUMBERS } from '../budget/scheduleChoices';
import type { Month } from '../types/calendar';
import type { DayRule, Interval, Schedule } from '../types/schedule';

/** A month of an arbitrary year, for looking up the name of `monthNumber` (1 to 12). */
export const createSampleMonth = (monthNumber: number): Month =>
  `2000-${String(monthNumber).padStart(2, '0')}`;

export function createScheduleFormat(t: TFunction, dates: ReturnType<typeof createDateFormat>) {
  function formatInterval(interval: Interval): string {
    if (interval.intervalUnit === 'once') return t('common.interval.once');
    const name = getIntervalName(interval);
    return name === 'custom'
      ? t(`common.every.${interval.intervalUnit}`, { count: interval.intervalCount })
      : t(`common.interval.${name}`);
  }

  function formatDayRule(rule: DayRule): string {
    if (rule.type === 'lastWorkingDay') return t('schedule.lastWorkingDay');
    if (rule.type === 'weekday') {
      return t(`schedule.weekday.${rule.ordinal}`, { weekday: dates.weekdayName(rule.weekday) });
    }
    return rule.day === LAST_DAY_OF_MONTH
      ? t('schedule.lastDay')
      : t('schedule.dayOfMonth', { day: dates.ordinal(rule.day) });
  }

  function formatDueDays(schedule: Schedule): string {
    const { intervalUnit, anchorDate } = schedule;
    if (intervalUnit === 'once') return dates.day(anchorDate);
    if (intervalUnit === 'week') return dates.weekdayName(anchorDate);

    const rules = getDayRules(schedule);
    const [first = '', second] = rules.map(formatDayRule);
    const day = second ? t('schedule.twoDays', { first, second }) : first;
    if (getCycleLength(schedule) % 12 !== 0) return day;
    return !second && rules[0]?.type === 'dayOfMonth'
      ? dates.dayAndMonth(anchorDate)
      : t('schedule.dayInMonth', { day, month: dates.monthName(anchorDate) });
  }

  const formatFrequency = (schedule: Schedule) =>
    isTwiceAMonth(schedule) ? t('schedule.twiceAMonth') : formatInterval(schedule);

  function formatRecurrence(schedule: Schedule): string {
    const interval = formatFrequency(schedule);
    if (schedule.intervalUnit === 'day' || schedule.isUndated) return interval;
    return t('schedule.on', { interval, day: formatDueDays(schedule) });
  }

  const formatMonthNumber = (number: number) => dates.monthName(createSampleMonth(number));

  function formatChosenMonths(months: readonly number[]): string {
    const excluded = MONTH_NUMBERS.filter((number) => !months.includes(number));
    // A range can wrap around the end of the year.
    const [first, otherFirst] = months.filter((number) => excluded.includes(number - 1 || 12));
    const last = months.find((number) => excluded.includes((number % 12) + 1));
    if (first && last && !otherFirst && months.length > 1 && excluded.length > 1) {
      return t('schedule.monthRange', {
        first: formatMonthNumber(first),
        last: formatMonthNumber(last),
      });
    }
    return excluded.length < months.length
      ? t('schedule.exceptIn', { months: excluded.map(formatMonthNumber).join(', ') })
      : t('schedule.onlyIn', { months: months.map(formatMonthNumber).join(', ') });
  }

  return {
    /** Quarterly, Every 2 weeks */
    interval: formatInterval,

    /** Twice a month; Monthly, April to January */
    frequency(schedule: Schedule): string {
      const frequency = formatFrequency(schedule);
      return schedule.months ? `${frequency}, ${formatChosenMonths(schedule.months)}` : frequency;
    },

    /** Monthly on the 1st, April to January */
    schedule(schedule: Schedule): string {
      const { months, weekendShift } = schedule;
      const parts = [formatRecurrence(schedule)];
      if (months) parts.push(formatChosenMonths(months));
      if (weekendShift) parts.push(t(`schedule.shifted.${weekendShift}`));
      return parts.join(', ');
    },
  };
}
