import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import {
  type CalendarMonth,
  dayNumber,
  dayOfMonth,
  localDate,
  localDay,
  monthIndex,
  monthIndexOfDayNumber,
  monthOf,
} from './calendar';
import { countsInDays, cycleLength } from './interval';
import type { Day } from '../types/calendar';
import type { Schedule } from '../types/item';

const DAY_SUFFIXES = Array.from({ length: 32 }, (_, day) => `-${String(day).padStart(2, '0')}`);

/** The first of `start`, `start + step`, `start + 2 × step` … that is not below `floor`. */
function firstStepFrom(floor: number, start: number, step: number): number {
  return start >= floor ? start : start + Math.ceil((floor - start) / step) * step;
}

/**
 * A schedule's due dates within a run of consecutive months. It jumps straight to the first one
 * and steps in whole numbers, so the cost does not depend on the schedule's age.
 */
export function dueDatesIn(schedule: Schedule, months: readonly CalendarMonth[]): Day[] {
  const dates: Day[] = [];
  const first = months[0];
  if (!first) return dates;
  const step = cycleLength(schedule);

  if (countsInDays(schedule)) {
    let due = firstStepFrom(first.firstDay, dayNumber(schedule.startDate), step);
    for (const { month, firstDay, length } of months) {
      for (; due < firstDay + length; due += step) {
        dates.push(month + DAY_SUFFIXES[due - firstDay + 1]);
      }
    }
    return dates;
  }

  const day = dayOfMonth(schedule.startDate);
  let at = firstStepFrom(first.index, monthIndex(schedule.startDate), step) - first.index;
  for (let due = months[at]; due; due = months[(at += step)]) {
    dates.push(due.month + DAY_SUFFIXES[day < due.length ? day : due.length]);
  }
  return dates;
}

/** The index of the first month, `from` included, that holds a due date. */
export function nextDueMonth(schedule: Schedule, from: CalendarMonth): number {
  const step = cycleLength(schedule);
  return countsInDays(schedule)
    ? monthIndexOfDayNumber(firstStepFrom(from.firstDay, dayNumber(schedule.startDate), step))
    : firstStepFrom(from.index, monthIndex(schedule.startDate), step);
}

/** How many months lie between a due date's month and that of the payment a cycle earlier. */
export function monthsSincePreviousDue(schedule: Schedule, dueDate: Day): number {
  const step = cycleLength(schedule);
  return countsInDays(schedule)
    ? monthIndex(dueDate) - monthIndexOfDayNumber(dayNumber(dueDate) - step)
    : step;
}

/** Whether, seen from `day`, the first due date is in a later month but at most a cycle away. */
export function startsWithinACycle(schedule: Schedule, day: Day): boolean {
  const add = countsInDays(schedule) ? addDays : addMonths;
  const cycleEnd = localDay(add(localDate(day), cycleLength(schedule)));
  return monthOf(schedule.startDate) > monthOf(day) && schedule.startDate <= cycleEnd;
}
