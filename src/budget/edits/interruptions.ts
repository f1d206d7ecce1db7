// Defaults and corrections for an item's pauses, and for its resumption after an end.
import { endItem, removePause, suggestEndDate } from './lifecycle';
import { LAST_DAY } from '../../constants/limits';
import type { Day, Month } from '../../types/calendar';
import type { Pause, RecurringItem } from '../../types/item';
import { getFirstDay, getLastDay, getMonth, shiftDay, shiftMonth } from '../calendar';
import { pickLater } from '../collections';
import { mergePauses } from '../pauses';
import { findLastPayment, findNextPayment } from '../payments';
import { findEndDate } from '../terms';

const removeInterruptions = (item: RecurringItem) => ({ ...item, end: undefined, pauses: [] });

/** The first month without a due date before `today`, where a pause can begin or end. */
export function suggestPauseMonth(item: RecurringItem, today: Day): Month {
  const thisMonth = getMonth(today);
  const first = findNextPayment(removeInterruptions(item), getFirstDay(thisMonth));
  return first && first.dueDate < today ? shiftMonth(thisMonth, 1) : thisMonth;
}

/** Sets the months of `pause`. A boundary that stays in its month keeps its day. */
export function changePause(item: RecurringItem, pause: Pause, from: Month, to?: Month) {
  const start = from === getMonth(pause.from) ? pause : { from: getFirstDay(from) };
  const lastDay = pause.to && to === getMonth(pause.to) ? pause.to : to && getLastDay(to);
  const { pauses } = removePause(item, pause);
  return { ...item, pauses: mergePauses([...pauses, { ...start, to: lastDay }]) };
}

/** True if days remain after an end by date, or if the last instalment is before `today`. */
export function canResumeItem(item: RecurringItem, today: Day): boolean {
  if (!item.end) return false;
  return item.end.date ? item.end.date < LAST_DAY : (findEndDate(item) ?? today) < today;
}

/** Restates an end by count as the end date that books the same, which `resumeItem` requires. */
export function convertToDateEnd(item: RecurringItem): RecurringItem {
  const last = item.end?.paymentCount ? findLastPayment(item) : undefined;
  if (!last) return item;
  const date = suggestEndDate(item, pickLater(last.dueDate, last.scheduledDate));
  return endItem(item, { date, isRefunded: false });
}

/** The first regular date that is after `endDate` and not before `today`. */
export function suggestResumeDate(item: RecurringItem, endDate: Day, today: Day): Day {
  const minDate = pickLater(today, shiftDay(endDate, 1));
  const next = findNextPayment(removeInterruptions(item), minDate);
  return pickLater(next?.scheduledDate ?? minDate, minDate);
}
