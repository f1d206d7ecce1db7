// Named operations on an item's start, pauses and end.
import { findReplacedOccurrence, setDueDate } from './anchors';
import { changeSchedule } from './schedules';
import type { Day, Month } from '../../types/calendar';
import type { ItemEnd, Pause, RecurringItem } from '../../types/item';
import {
  getCalendarMonth,
  getFirstDay,
  getLastDay,
  getMonthIndex,
  getMonth,
  shiftDay,
} from '../calendar';
import { pickEarlier, pickLater, sumBy } from '../collections';
import { listEntries } from '../entries';
import { isDayBased } from '../interval';
import { findOccurrence, listOccurrences, type Occurrence } from '../occurrences';
import { getPauseEnd, mergePauses } from '../pauses';
import { findNextPayment } from '../payments';
import { getTerms } from '../terms';

/** The months from `month` on count, and no earlier ones. An end by count follows the start. */
export function moveStart(item: RecurringItem, month: Month): RecurringItem {
  return { ...item, startDate: getFirstDay(month) };
}

/** Skips the payments of the months `from` through `to`, or until resumed without `to`. */
export function pauseItem(item: RecurringItem, from: Month, to?: Month): RecurringItem {
  const pause = { from: getFirstDay(from), to: to && getLastDay(to) };
  return { ...item, pauses: mergePauses([...item.pauses, pause]) };
}

export function removePause(item: RecurringItem, { from }: Pause): RecurringItem {
  return { ...item, pauses: item.pauses.filter((pause) => pause.from !== from) };
}

/** Shortens the pause that covers `day`, so that it ends the day before. */
function endPausesBefore(pauses: readonly Pause[], day: Day): Pause[] {
  return pauses.flatMap((pause) => {
    if (pause.from > day || getPauseEnd(pause) < day) return [pause];
    return pause.from < day ? [{ ...pause, to: shiftDay(day, -1) }] : [];
  });
}

/** Ends a pause, so that `month` has payments again. The paused months before it stay so. */
export function unpauseItem(item: RecurringItem, month: Month): RecurringItem {
  return { ...item, pauses: endPausesBefore(item.pauses, getFirstDay(month)) };
}

/** Sets or corrects the end. Without `end`, the item is as if it had never ended. */
export function endItem(item: RecurringItem, end: ItemEnd | undefined): RecurringItem {
  return { ...item, end };
}

/**
 * Like `endItem`. An item without past months also changes from averages to its real payments, as
 * if it had been entered with `end`, because a few averages do not add up to what is paid.
 */
export function endItemWithDefaultMode(
  item: RecurringItem,
  end: ItemEnd | undefined,
  today: Day,
): RecurringItem {
  const isNew = !item.end && getMonth(item.startDate) >= getMonth(today);
  const booksPayments = end && isNew && item.schedules.every(({ value }) => isDayBased(value));
  return endItem(booksPayments ? { ...item, bookingMode: 'due' } : item, end);
}

/** The day before the first payment after `today`, so that the paid cycle runs out in full. */
export function suggestEndDate(item: RecurringItem, today: Day): Day {
  const next = findNextPayment(endItem(item, undefined), shiftDay(today, 1));
  return next ? shiftDay(next.scheduledDate, -1) : today;
}

/** The part of a spread bill that falls after an end on `date`. If it is 0, a refund is moot. */
export function calculateUnusedCents(item: RecurringItem, date: Day, roundingUnit: number): number {
  const sumEndMonth = (isRefunded: boolean) =>
    sumBy(
      listEntries(
        endItem(item, { date, isRefunded }),
        getCalendarMonth(getMonthIndex(date)),
        roundingUnit,
      ),
      ({ plannedCents }) => plannedCents,
    );
  return sumEndMonth(false) - sumEndMonth(true);
}

/** The first day of the month of `occurrence`, unless that month has an earlier occurrence. */
function getPauseBoundary(item: RecurringItem, { key, scheduledDate }: Occurrence): Day {
  const [first] = listOccurrences(item.schedules, getCalendarMonth(getMonthIndex(key)));
  return first?.key === key ? getFirstDay(getMonth(key)) : scheduledDate;
}

/** Continues an item that ended by date with a payment on `date`. The time between is a pause. */
export function resumeItem(item: RecurringItem, date: Day): RecurringItem {
  const formerEnd = item.end;
  if (!formerEnd?.date) return item;
  const findFrom = ({ schedules }: RecurringItem, minDate: Day) =>
    findOccurrence(schedules, getMonth(minDate), ({ scheduledDate }) => scheduledDate >= minDate);

  let resumed = endItem(item, undefined);
  const firstMissed = findFrom(item, pickLater(shiftDay(formerEnd.date, 1), item.startDate));
  if (!firstMissed) return resumed;
  if (findFrom(item, date)?.scheduledDate !== date) {
    const replaced =
      date < firstMissed.scheduledDate
        ? firstMissed
        : findReplacedOccurrence(item, firstMissed, date);
    const { schedule } = getTerms(item, replaced.key);
    resumed = changeSchedule(resumed, replaced, setDueDate(schedule, date));
  }

  const firstResumed = findFrom(resumed, date);
  const resumeDate = firstResumed ? getPauseBoundary(resumed, firstResumed) : date;
  const from = pickEarlier(getPauseBoundary(item, firstMissed), shiftDay(formerEnd.date, 1));
  const gap = from < resumeDate ? [{ from, to: shiftDay(resumeDate, -1), formerEnd }] : [];
  return { ...resumed, pauses: mergePauses([...endPausesBefore(item.pauses, resumeDate), ...gap]) };
}
