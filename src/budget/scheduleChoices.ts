// The schedules that the user can pick for a date.
import {
  getCalendarMonth,
  getDayNumber,
  getDayOfMonth,
  getWeekday,
  getMonthIndex,
} from './calendar';
import { getDayRules, resolveDayRule } from './dayRules';
import { INTERVAL_PRESETS, isDayBased } from './interval';
import { findScheduledDate, listScheduledDates, moveAnchor } from './schedule';
import type { Day } from '../types/calendar';
import {
  type DayRule,
  type Interval,
  type IntervalUnit,
  type Schedule,
  WEEKDAY_ORDINALS,
} from '../types/schedule';

/** The `day` of the `dayOfMonth` rule that selects the last day of every month. */
export const LAST_DAY_OF_MONTH = 31;
export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const createDayRule = (day: number): DayRule => ({ type: 'dayOfMonth', day });

/** A monthly schedule, anchored on `date` or else on the rules' first date in the same month. */
function createMonthlySchedule(date: Day, dayRules: DayRule[]): Schedule {
  const schedule = { ...INTERVAL_PRESETS.monthly, anchorDate: date, dayRules };
  const dates = listScheduledDates(schedule, [getCalendarMonth(getMonthIndex(date))]);
  return dates.includes(date) ? schedule : { ...schedule, anchorDate: dates[0] ?? date };
}

/** The customary pair of days, about half a month apart, that includes `day`. */
function getTwiceMonthlyDays(day: number, monthLength: number): number[] {
  if (day === 1) return [1, 15];
  if (day === 15 || day === monthLength) return [15, LAST_DAY_OF_MONTH];
  return day < 15 ? [day, day + 15] : [day - 15, day];
}

/** Lists the common schedules for `date`. One that does not select it is anchored in its month. */
export function listScheduleChoices(date: Day): Schedule[] {
  const calendar = getCalendarMonth(getMonthIndex(date));
  const day = getDayOfMonth(date);
  const weekday = getWeekday(getDayNumber(date));
  const weekdayRules = WEEKDAY_ORDINALS.map((ordinal): DayRule => ({
    type: 'weekday',
    weekday,
    ordinal,
  })).filter((rule) => resolveDayRule(rule, calendar) === day);
  const monthlyRules: DayRule[] = [
    ...(day === LAST_DAY_OF_MONTH ? [] : [createDayRule(LAST_DAY_OF_MONTH)]),
    { type: 'lastWorkingDay' },
    ...weekdayRules,
  ];
  const { monthly, quarterly, halfYearly, yearly } = INTERVAL_PRESETS;

  return [
    { ...monthly, anchorDate: date },
    ...monthlyRules.map((rule) => createMonthlySchedule(date, [rule])),
    ...[1, 2, 4].map((intervalCount): Schedule => ({
      intervalUnit: 'week',
      intervalCount,
      anchorDate: date,
    })),
    createMonthlySchedule(date, getTwiceMonthlyDays(day, calendar.length).map(createDayRule)),
    ...[quarterly, halfYearly, yearly].map((interval) => ({ ...interval, anchorDate: date })),
    { intervalUnit: 'once', intervalCount: 1, anchorDate: date },
  ];
}

/** Marks `schedule` as undated, unless its day rules determine its days. */
export const markUndated = (schedule: Schedule): Schedule =>
  schedule.dayRules ? schedule : { ...schedule, isUndated: true };

/** Lists the common schedules for a form that has no date yet. */
export function listUndatedChoices(placeholderDate: Day): Schedule[] {
  const { monthly, quarterly, halfYearly, yearly } = INTERVAL_PRESETS;
  const fromInterval = (interval: Interval) =>
    markUndated({ ...interval, anchorDate: placeholderDate });
  const fromRules = (...rules: DayRule[]) => createMonthlySchedule(placeholderDate, rules);

  return [
    fromInterval(monthly),
    fromRules(createDayRule(LAST_DAY_OF_MONTH)),
    fromRules({ type: 'lastWorkingDay' }),
    ...[1, 2, 4].map((intervalCount) => fromInterval({ intervalUnit: 'week', intervalCount })),
    fromRules(createDayRule(1), createDayRule(15)),
    fromRules(createDayRule(15), createDayRule(LAST_DAY_OF_MONTH)),
    ...[quarterly, halfYearly, yearly].map(fromInterval),
    fromInterval({ intervalUnit: 'once', intervalCount: 1 }),
  ];
}

interface CustomScheduleOptions extends Pick<Schedule, 'intervalCount' | 'weekendShift'> {
  intervalUnit: IntervalUnit;
  /** At least one month of the year, from 1. */
  months: readonly number[];
  /** The day of a second payment in each due month. Only for the month unit. */
  secondDay?: number;
}

/** Splits the day rules of `schedule` into the one that selects its anchor, and the other. */
export function splitDayRules(schedule: Schedule) {
  const calendar = getCalendarMonth(getMonthIndex(schedule.anchorDate));
  const day = getDayOfMonth(schedule.anchorDate);
  const rules = getDayRules(schedule);
  const anchorRule = rules.find((rule) => resolveDayRule(rule, calendar) === day);
  return {
    anchorRule: anchorRule ?? createDayRule(day),
    secondRule: rules.find((rule) => rule !== anchorRule),
  };
}

/** Keeps the day of `base`. If its month is not chosen, the anchor moves to the next that is. */
export function customizeSchedule(base: Schedule, options: CustomScheduleOptions): Schedule {
  const { secondDay, months, ...fields } = options;
  const { anchorDate } = base;
  const schedule: Schedule = { ...fields, anchorDate };
  if (months.length < MONTH_NUMBERS.length) schedule.months = [...months].sort((a, b) => a - b);

  const { anchorRule } = splitDayRules(base);
  if (fields.intervalUnit === 'month' && secondDay) {
    const rules = [anchorRule, createDayRule(secondDay)];
    schedule.dayRules = secondDay < getDayOfMonth(anchorDate) ? rules.reverse() : rules;
  } else if (base.dayRules && !isDayBased(schedule)) {
    schedule.dayRules = [anchorRule];
  }

  const searched = isDayBased(schedule) ? schedule : { ...schedule, ...INTERVAL_PRESETS.monthly };
  const firstDate = findScheduledDate(searched, anchorDate);
  return firstDate ? moveAnchor(schedule, firstDate) : { ...schedule, months: undefined };
}
