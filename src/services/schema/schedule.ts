import { assertCondition } from './assertions';
import { flag, integer, list, oneOf, optional, type Reader, record } from './readers';
import { day } from './values';
import { getCalendarMonth, getMonthIndex } from '../../budget/calendar';
import { isDayBased, isOneOff } from '../../budget/interval';
import { listScheduledDates } from '../../budget/schedule';
import { MAX_INTERVAL_COUNT } from '../../constants/limits';
import {
  type DayRule,
  INTERVAL_UNITS,
  type Schedule,
  WEEKDAY_ORDINALS,
  WEEKEND_SHIFTS,
} from '../../types/schedule';

type DayRuleOf<Type> = Extract<DayRule, { type: Type }>;

const DAY_RULE_READERS = {
  dayOfMonth: record<DayRuleOf<'dayOfMonth'>>({ type: oneOf(['dayOfMonth']), day: integer(1, 31) }),
  lastWorkingDay: record<DayRuleOf<'lastWorkingDay'>>({ type: oneOf(['lastWorkingDay']) }),
  weekday: record<DayRuleOf<'weekday'>>({
    type: oneOf(['weekday']),
    weekday: integer(0, 6),
    ordinal: oneOf(WEEKDAY_ORDINALS),
  }),
};

const readRuleType = record<Pick<DayRule, 'type'>>({
  type: oneOf(['dayOfMonth', 'lastWorkingDay', 'weekday']),
});

const dayRule: Reader<DayRule> = (raw) => DAY_RULE_READERS[readRuleType(raw).type](raw);

const readFields = record<Schedule>({
  intervalUnit: oneOf([...INTERVAL_UNITS, 'once']),
  intervalCount: integer(1, MAX_INTERVAL_COUNT),
  anchorDate: day,
  dayRules: optional(list(dayRule)),
  months: optional(list(integer(1, 12))),
  weekendShift: optional(oneOf(WEEKEND_SHIFTS)),
  isUndated: optional(flag),
});

export function readSchedule(raw: unknown): Schedule {
  const schedule = readFields(raw);
  const { anchorDate, intervalCount, dayRules, months } = schedule;
  const assertField = (condition: boolean, field: keyof Schedule) =>
    assertCondition(condition, 'invalid', schedule[field], [field]);

  if (isOneOff(schedule)) assertField(intervalCount === 1 && !dayRules && !months, 'intervalUnit');
  if (dayRules) assertField(!isDayBased(schedule) && [1, 2].includes(dayRules.length), 'dayRules');
  if (months)
    assertField(
      months.every((month, index) => month > (months[index - 1] ?? 0)),
      'months',
    );
  if (dayRules || months) {
    const dates = listScheduledDates(schedule, [getCalendarMonth(getMonthIndex(anchorDate))]);
    assertField(dates.includes(anchorDate), 'anchorDate');
  }
  return schedule;
}
