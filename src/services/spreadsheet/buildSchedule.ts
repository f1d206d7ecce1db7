import { createDay, type DateParts, parseDate } from './cells/dates';
import type { ParsedInterval } from './cells/intervals';
import type { ItemDraft } from './draft';
import {
  getDayNumber,
  getDayOfMonth,
  getFirstDay,
  getWeekday,
  getMonthIndex,
  getMonth,
  shiftDay,
  getYear,
} from '../../budget/calendar';
import {
  getCycleLength,
  INTERVAL_PRESETS,
  isDayBased,
  isOneOff,
  isSameInterval,
} from '../../budget/interval';
import { findScheduledDate, includesMonth, moveAnchor } from '../../budget/schedule';
import type { Day } from '../../types/calendar';
import type { DayRule, Schedule } from '../../types/schedule';

/** A row without an interval is monthly, unless it names a single month. */
export function getDraftInterval({ interval, due }: ItemDraft): ParsedInterval {
  return interval ?? INTERVAL_PRESETS[due.months?.length === 1 ? 'yearly' : 'monthly'];
}

/** Whether the row says in which month or week a cycle begins. */
export const hasKnownCycle = ({ due, startDate }: ItemDraft) =>
  Boolean(due.date ?? due.months ?? startDate) || due.weekday !== undefined;

/** Whether the row's due dates are stated rather than assumed. */
export function isDayKnown(draft: ItemDraft): boolean {
  const isMonthly = isSameInterval(getDraftInterval(draft), INTERVAL_PRESETS.monthly);
  return hasKnownCycle(draft) || (isMonthly && draft.due.dayRules !== undefined);
}

/** The changes to `draft` with which `buildSchedule` returns `schedule`. */
export function toScheduleCorrection(
  draft: ItemDraft,
  schedule: Schedule,
  today: Day,
): Partial<ItemDraft> {
  const { intervalUnit, intervalCount, anchorDate, dayRules, months, weekendShift } = schedule;
  const firstDate = draft.paymentCount ? buildSchedule(draft, today)?.anchorDate : undefined;
  const startDate = draft.startDate ?? firstDate;
  // A past start keeps its payment on whichever day of the month that now falls.
  const pastStart =
    startDate && !isDayBased(schedule) ? getFirstDay(getMonth(startDate)) : startDate;
  return {
    startDate: startDate && startDate >= today ? anchorDate : pastStart,
    interval: { intervalUnit, intervalCount },
    due: { date: parseDate(anchorDate, 'ymd'), dayRules, months },
    weekendShift,
  };
}

/** A date without a year is its next occurrence from the month of `today` on. */
function completeDate({ year, month, day = 1 }: DateParts, today: Day): Day {
  const hasPassed = month < (getMonthIndex(today) % 12) + 1;
  return createDay(year ?? getYear(today) + (hasPassed ? 1 : 0), month, day);
}

/** The earliest day that can be the anchor. */
function findReferenceDay({ due, startDate }: ItemDraft, today: Day): Day {
  if (due.date) return completeDate(due.date, today);
  const [nextMonthStart] = (due.months ?? []).map((month) => completeDate({ month }, today)).sort();
  const day = nextMonthStart ?? startDate ?? getFirstDay(getMonth(today));
  if (due.weekday === undefined) return day;
  return shiftDay(day, (due.weekday - getWeekday(getDayNumber(day)) + 7) % 7);
}

function buildDayRules(draft: ItemDraft, referenceDay: Day): DayRule[] | undefined {
  const interval = getDraftInterval(draft);
  const { dayRules } = draft.due;
  if (isDayBased(interval) || isOneOff(interval)) return undefined;
  if (!interval.isTwiceMonthly || dayRules?.length === 2) return dayRules;

  // The row names at most one of the two days. The other is half a month away.
  const rule = dayRules?.[0];
  const day = rule?.type === 'dayOfMonth' ? rule.day : getDayOfMonth(referenceDay);
  const days = day < 15 ? [day, day + 14] : day === 15 || day > 29 ? [15, 31] : [day - 15, day];
  return days.map((ruleDay) => ({ type: 'dayOfMonth', day: ruleDay }));
}

/** Whether `schedule.months` removes any payment. "Yearly in March" needs no list of months. */
function isRestrictedByMonths(schedule: Schedule): boolean {
  if (!schedule.months) return false;
  const step = isDayBased(schedule) ? 1 : getCycleLength(schedule);
  const anchorIndex = getMonthIndex(schedule.anchorDate);
  const dueIndexes = Array.from({ length: 12 }, (_, cycle) => anchorIndex + cycle * step);
  return dueIndexes.some((index) => !includesMonth(schedule, index));
}

/** Returns `undefined` if the row's date, interval and months never coincide. */
export function buildSchedule(draft: ItemDraft, today: Day): Schedule | undefined {
  const { intervalUnit, intervalCount } = getDraftInterval(draft);
  const { date, months } = draft.due;
  const referenceDay = findReferenceDay(draft, today);
  const dayRules = buildDayRules(draft, referenceDay);
  const unrestricted: Schedule = {
    intervalUnit,
    intervalCount,
    anchorDate: referenceDay,
    ...(dayRules && { dayRules }),
    ...(draft.weekendShift && { weekendShift: draft.weekendShift }),
  };

  // In "quarterly, February", the month only places the cycle.
  const isAnchorMonth = !date && months?.length === 1;
  const restricted = { ...unrestricted, months };
  const keepsMonths = !isAnchorMonth && !isOneOff(restricted) && isRestrictedByMonths(restricted);
  const schedule = keepsMonths ? restricted : unrestricted;

  const nextDate = findScheduledDate(schedule, referenceDay);
  const anchorDate =
    nextDate && getMonth(nextDate) === getMonth(referenceDay)
      ? nextDate
      : findScheduledDate(schedule, getFirstDay(getMonth(referenceDay)));
  return anchorDate === undefined ? undefined : moveAnchor(schedule, anchorDate);
}
