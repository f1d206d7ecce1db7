// The last days on which an item's contract or trial can be cancelled.
import { addMonths } from 'date-fns/addMonths';

import { toLocalDate, getLocalDay, getMonthIndex, shiftDay, getYear } from './calendar';
import { compareText, pickEarlier } from './collections';
import { endItem, suggestEndDate } from './edits/lifecycle';
import { isLongerThanAMonth } from './interval';
import { LAST_MONTH_INDEX } from './schedule';
import { findEndDate, getFirstOccurrence, getTerms } from './terms';
import { LAST_DAY } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { Contract, RecurringItem } from '../types/item';

interface Term {
  /** The last day to cancel. */
  date: Day;
  /** The day on which the item ends if it is cancelled by `date`. */
  termEndDate: Day;
}

export interface CancelDeadline extends Term {
  item: RecurringItem;
  isTrial: boolean;
}

/** A day that the target month lacks becomes its last day. */
const shiftDayByMonths = (day: Day, monthCount: number): Day =>
  getLocalDay(addMonths(toLocalDate(day), monthCount));

/** Returns the term that ends `monthCount` months after `contract.termEndDate`. */
function getTerm({ termEndDate, noticeCount, noticeUnit }: Contract, monthCount: number): Term {
  const renewalDate = shiftDayByMonths(shiftDay(termEndDate, 1), monthCount);
  const noticeStartDate =
    noticeUnit === 'month'
      ? shiftDayByMonths(renewalDate, -noticeCount)
      : shiftDay(renewalDate, -noticeCount * (noticeUnit === 'week' ? 7 : 1));
  return { date: shiftDay(noticeStartDate, -1), termEndDate: shiftDay(renewalDate, -1) };
}

/** Lists up to `limit` terms whose last day to cancel is in `from` through `to`. */
function listTerms(contract: Contract, from: Day, to: Day, limit: number): Term[] {
  const { termEndDate, renewalMonths } = contract;
  const firstIndex = getMonthIndex(termEndDate);
  const elapsedMonths = Math.max(getMonthIndex(from) - firstIndex - 1, 0);
  const terms: Term[] = [];
  let monthCount = renewalMonths ? elapsedMonths - (elapsedMonths % renewalMonths) : 0;
  while (terms.length < limit && firstIndex + monthCount < LAST_MONTH_INDEX) {
    const term = getTerm(contract, monthCount);
    if (term.date > to) break;
    if (term.date >= from) terms.push(term);
    if (!renewalMonths) break;
    monthCount += renewalMonths;
  }
  return terms;
}

/** A cancelled trial ends before the first payment, even if that is due on the trial's last day. */
function findTrial(item: RecurringItem): Term | undefined {
  if (!item.trialEndDate) return undefined;
  const dayBeforePayment = shiftDay(getFirstOccurrence(item).scheduledDate, -1);
  return { date: item.trialEndDate, termEndDate: pickEarlier(item.trialEndDate, dayBeforePayment) };
}

/**
 * Lists the last days to cancel in `from` through `to`, ascending. An item with an end date counts
 * as cancelled. Pass `limit` if `to` is far away.
 */
export function listCancelDeadlines(
  item: RecurringItem,
  from: Day,
  to: Day,
  limit = Infinity,
): CancelDeadline[] {
  if (!item.contract && !item.trialEndDate) return [];
  const terms = item.contract && !item.end?.date ? listTerms(item.contract, from, to, limit) : [];
  const deadlines = terms.map((term) => ({ ...term, item, isTrial: false }));
  const trial = findTrial(item);
  if (trial && trial.date >= from && trial.date <= to) {
    deadlines.push({ ...trial, item, isTrial: true });
  }
  const endDate = findEndDate(item) ?? LAST_DAY;
  return deadlines
    .filter(({ termEndDate }) => termEndDate < endDate)
    .sort((a, b) => compareText(a.date, b.date))
    .slice(0, limit);
}

/** Returns the first last day to cancel that is not before `today`. */
export function findCancelDeadline(item: RecurringItem, today: Day): CancelDeadline | undefined {
  return listCancelDeadlines(item, today, LAST_DAY, 1)[0];
}

/** Returns the latest deadline of the year before `today` whose term is still running. */
export function findPassedDeadline(item: RecurringItem, today: Day): CancelDeadline | undefined {
  return listCancelDeadlines(item, shiftDayByMonths(today, -12), shiftDay(today, -1))
    .filter(({ termEndDate }) => termEndDate >= today)
    .at(-1);
}

/** Ends the item with the term of `deadline`. */
export function cancelContract({ item, termEndDate }: CancelDeadline): RecurringItem {
  return endItem(item, { date: termEndDate, isRefunded: false });
}

/** The day before the next payment if the cycle exceeds a month, otherwise the end of this year. */
export function suggestTermEndDate(item: RecurringItem, today: Day): Day {
  return isLongerThanAMonth(getTerms(item, today).schedule)
    ? suggestEndDate(item, today)
    : `${getYear(today)}-12-31`;
}
