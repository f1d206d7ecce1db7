import { getLocalDay, getMonth } from './calendar';
import { pickLater } from './collections';
import { getChangeAt } from './history';
import { isOneOff } from './interval';
import { findOccurrence, type Occurrence } from './occurrences';
import { removeOpenPause } from './pauses';
import { findLastPayment, findScheduledPayment } from './payments';
import type { Day, Month } from '../types/calendar';
import type { PaymentKey, RecurringItem } from '../types/item';
import type { Schedule } from '../types/schedule';

/** The values of an item's four histories at one payment. */
export interface Terms {
  amountCents: number;
  schedule: Schedule;
  personId: string;
  isShared: boolean;
}

/** `key` is a payment key or a month. */
export function getTerms(item: RecurringItem, key: PaymentKey): Terms {
  return {
    amountCents: getChangeAt(item.amounts, key).value,
    schedule: getChangeAt(item.schedules, key).value,
    personId: getChangeAt(item.payers, key).value,
    isShared: getChangeAt(item.shared, key).value,
  };
}

export const isRepeating = ({ schedules }: RecurringItem): boolean =>
  schedules.some(({ value }) => !isOneOff(value));

/** A trial and a plan of instalments cannot have been running before their first payment. */
export const startsWithFirstPayment = ({ trialEndDate, end }: RecurringItem): boolean =>
  !!trialEndDate || !!end?.paymentCount;

export const getCreationMonth = ({ createdAt }: RecurringItem): Month =>
  getMonth(getLocalDay(new Date(createdAt)));

/** The first occurrence from the key `from` and the item's start, even if paused or after the end. */
export function findFirstOccurrence({ schedules, startDate }: RecurringItem, from: PaymentKey) {
  return findOccurrence(
    schedules,
    getMonth(pickLater(from, startDate)),
    ({ key, scheduledDate }) => key >= from && scheduledDate >= startDate,
  );
}

/** The first occurrence from the item's start, whether or not it is paused or after the end. */
export function getFirstOccurrence(item: RecurringItem): Occurrence {
  const { schedules, startDate } = item;
  const month = getMonth(startDate);
  const first = findFirstOccurrence(item, month);
  // An imported item can start after its only date, or too late to have one by `LAST_DAY`.
  return first ?? { key: month, scheduledDate: startDate, schedule: schedules[0].value };
}

/** The end date, or the date of the last instalment or of a one-off. Undefined if open-ended. */
export function findEndDate(item: RecurringItem): Day | undefined {
  if (item.end?.date) return item.end.date;
  const hasLastPayment = item.end || item.schedules.at(-1)?.value.intervalUnit === 'once';
  const isSuspended = item.pauses.some(({ to }) => !to);
  return hasLastPayment && !isSuspended ? findLastPayment(item)?.dueDate : undefined;
}

/**
 * The payment that the editor shows and that a change starts from by default: the first one scheduled
 * in or after `month`. If all of those are paused, it is the first of them, so that a change leaves
 * the past alone. Falls back to the last payment, and then to the first occurrence.
 */
export function getReferencePayment(item: RecurringItem, month: Month): Occurrence {
  return (
    findScheduledPayment(item, month) ??
    findScheduledPayment(removeOpenPause(item), month) ??
    findLastPayment(item) ??
    getFirstOccurrence(item)
  );
}
