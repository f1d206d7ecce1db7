// Completes a schedule that was picked without a date.
import { getCalendarMonth, getFirstDay, getDate, getMonthIndex, getMonth } from './calendar';
import { resolveDayRule } from './dayRules';
import { setDueDate } from './edits/anchors';
import { getCycleLength, isDayBased, isOneOff } from './interval';
import { findScheduledDate } from './schedule';
import type { Day, Month } from '../types/calendar';
import type { DayRule, Schedule } from '../types/schedule';

interface DueParts {
  /** The day of the month. Defaults to 1. */
  day?: number;
  month?: Month;
  date?: Day;
}

/** Which of the `DueParts` apply to `template`. */
export function getApplicableParts(template: Schedule): Record<keyof DueParts, boolean> {
  const date = isDayBased(template) || isOneOff(template);
  return { date, day: !date && !template.dayRules, month: !date && getCycleLength(template) > 1 };
}

/** Anchors `template` on the `parts` that apply to it. A missing month or date is that of `today`. */
export function completeSchedule(template: Schedule, parts: DueParts, today: Day): Schedule {
  const applicable = getApplicableParts(template);
  if (applicable.date) return setDueDate(template, parts.date ?? today);

  const thisMonth = getMonth(today);
  // A monthly schedule begins in the first of its chosen months.
  const month = applicable.month
    ? (parts.month ?? thisMonth)
    : getMonth(findScheduledDate(template, getFirstDay(thisMonth)) ?? today);
  const dayRules: DayRule[] = template.dayRules ?? [{ type: 'dayOfMonth', day: parts.day ?? 1 }];
  const calendar = getCalendarMonth(getMonthIndex(month));
  const anchorDate = getDate(
    calendar,
    Math.min(...dayRules.map((rule) => resolveDayRule(rule, calendar))),
  );
  return setDueDate({ ...template, dayRules }, anchorDate);
}
