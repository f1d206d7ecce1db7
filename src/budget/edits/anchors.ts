// Relates a typed due date to the payments that an item already has.
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import type { DayRule, Schedule } from '../../types/schedule';
import {
  getCalendarMonth,
  getDayOfMonth,
  countDaysBetween,
  getFirstDay,
  getMonthIndex,
  getMonth,
  shiftDay,
  shiftMonth,
} from '../calendar';
import { getDayRules, resolveDayRule } from '../dayRules';
import { mapHistory } from '../history';
import { getCycleLength, isDayBased, isOneOff } from '../interval';
import { listOccurrences, type Occurrence } from '../occurrences';
import { findScheduledDate, includesMonth, moveAnchor } from '../schedule';

/**
 * Returns the occurrence that a due date typed in place of `shown` replaces: the nearest one in the
 * month of `date`, or else the last one before it. For an earlier month, it is the nearest of all.
 */
export function findReplacedOccurrence(
  item: RecurringItem,
  shown: Occurrence,
  date: Day,
): Occurrence {
  // A month that the schedule leaves out can be typed to add it.
  const schedules = mapHistory(item.schedules, (schedule) => ({ ...schedule, months: undefined }));
  const isEarlier = getMonth(date) < getMonth(shown.key);
  const firstIndex = getMonthIndex(isEarlier ? item.startDate : shown.key);
  const lastIndex = getMonthIndex(isEarlier ? shown.key : date);
  const candidates: Occurrence[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const occurrences = listOccurrences(schedules, getCalendarMonth(index));
    candidates.push(...occurrences.filter(({ scheduledDate }) => scheduledDate >= item.startDate));
  }

  const inMonth = candidates.filter(({ key }) => getMonth(key) === getMonth(date));
  if (inMonth.length === 0 && !isEarlier) return candidates.at(-1) ?? shown;
  const getDistance = ({ scheduledDate }: Occurrence) =>
    Math.abs(countDaysBetween(scheduledDate, date));
  const [nearest = shown] = (inMonth.length > 0 ? inMonth : candidates).sort(
    (a, b) => getDistance(a) - getDistance(b),
  );
  return nearest;
}

/** Re-anchors `schedule`, which replaces `origin`, to replace `target`. Its day rule stays. */
export function rebaseSchedule(
  schedule: Schedule,
  origin: Occurrence,
  target: Occurrence,
): Schedule {
  if (target.key === origin.key) return schedule;
  const { anchorDate } = schedule;
  if (isDayBased(schedule)) {
    const cycleLength = getCycleLength(schedule);
    const cycleCount = Math.round(countDaysBetween(anchorDate, target.scheduledDate) / cycleLength);
    const minDate = shiftDay(anchorDate, cycleCount * cycleLength);
    return moveAnchor(schedule, findScheduledDate(schedule, minDate) ?? anchorDate);
  }
  const originCycleMonths = isDayBased(origin.schedule) ? 1 : getCycleLength(origin.schedule);
  const monthOffset = (getMonthIndex(anchorDate) - getMonthIndex(origin.key)) % originCycleMonths;
  const minDate = getFirstDay(shiftMonth(getMonth(target.key), monthOffset));
  const shifted: Schedule = {
    ...schedule,
    intervalUnit: isOneOff(schedule) ? 'month' : schedule.intervalUnit,
    anchorDate: minDate,
    dayRules: getDayRules(schedule),
  };
  return moveAnchor(schedule, findScheduledDate(shifted, minDate) ?? anchorDate);
}

/**
 * Anchors `schedule` on a typed date. Its day rules stay if they select that date. Otherwise the
 * date's day replaces the nearest rule. The date's month is added to any chosen months.
 */
export function setDueDate(previous: Schedule, anchorDate: Day): Schedule {
  const schedule = { ...previous, isUndated: undefined };
  const calendar = getCalendarMonth(getMonthIndex(anchorDate));
  const months = includesMonth(schedule, calendar.index)
    ? schedule.months
    : [...(schedule.months ?? []), (calendar.index % 12) + 1].sort((a, b) => a - b);
  if (isDayBased(schedule) || isOneOff(schedule)) return { ...schedule, months, anchorDate };

  const day = getDayOfMonth(anchorDate);
  const getDistance = (rule: DayRule) => Math.abs(resolveDayRule(rule, calendar) - day);
  const [nearest, other] = [...getDayRules(schedule)].sort(
    (a, b) => getDistance(a) - getDistance(b),
  );
  if (nearest && getDistance(nearest) === 0) return moveAnchor({ ...schedule, months }, anchorDate);
  const typedRule: DayRule = { type: 'dayOfMonth', day };
  const dayRules = other && schedule.dayRules?.map((rule) => (rule === other ? rule : typedRule));
  return { ...schedule, months, anchorDate, dayRules };
}

/** Like `setDueDate`, for an unsaved item. Its default date of a 31st does not mean the last day. */
export const setDraftDueDate = (schedule: Schedule, anchorDate: Day): Schedule =>
  setDueDate(schedule.dayRules ? schedule : { ...schedule, anchorDate }, anchorDate);
