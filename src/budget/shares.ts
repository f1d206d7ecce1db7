// Divides the payments of a spread item with a month or year unit over the months.
import { getCalendarMonth, getMonthIndex } from './calendar';
import { findIndexAt } from './history';
import { getCycleLength } from './interval';
import { divideDown, sumFirstParts } from './money';
import { forEachOccurrence } from './occurrences';
import { getPaymentFactory, type Payment } from './payments';
import { findPreviousDueIndex, includesMonth } from './schedule';
import type { DateEnd, RecurringItem } from '../types/item';
import type { Schedule } from '../types/schedule';

/** The part of one payment that one month books. */
export interface Share {
  payment: Payment;
  cents: number;
}

/** A monthly schedule in chosen months. Its cycle is the year. */
const isSeasonal = (schedule: Schedule) => getCycleLength(schedule) === 1;

/** Returns the first end of the item, current or former, on or after the date of `payment`. */
export function findEndAfter({ item, scheduledDate }: Payment): DateEnd | undefined {
  const { pauses, end } = item;
  if (!end && pauses.length === 0) return undefined;
  for (let index = findIndexAt(pauses, scheduledDate) + 1; index < pauses.length; index += 1) {
    const formerEnd = pauses[index]?.formerEnd;
    if (formerEnd && formerEnd.date >= scheduledDate) return formerEnd;
  }
  return end?.date ? end : undefined;
}

/** The part of a seasonal `payment` that the first `monthCount` months of its year book. */
function sumSeasonalShares(
  { amountCents, schedule, key }: Payment,
  monthCount: number,
  roundingUnit: number,
) {
  if (monthCount === 0) return 0;
  // The due month books the year's average, and the months without a payment share the rest.
  const activeCount = schedule.months?.length ?? 12;
  const ownCents = divideDown(amountCents * activeCount, 12, roundingUnit);
  let inactiveCount = 0;
  for (let offset = 1; offset < monthCount; offset += 1) {
    if (!includesMonth(schedule, getMonthIndex(key) + offset)) inactiveCount += 1;
  }
  return (
    ownCents + sumFirstParts(amountCents - ownCents, 12 - activeCount, inactiveCount, roundingUnit)
  );
}

/** The part of `payment` that the months from offset `start` up to `end` of its cycle book. */
function sumShares(payment: Payment, start: number, end: number, roundingUnit: number): number {
  const { amountCents } = payment;
  const cycleLength = getCycleLength(payment.schedule);
  if (cycleLength === 1) {
    return (
      sumSeasonalShares(payment, Math.min(end, 12), roundingUnit) -
      sumSeasonalShares(payment, start, roundingUnit)
    );
  }
  const partCents = divideDown(amountCents, cycleLength, roundingUnit);
  return (end >= cycleLength ? amountCents : partCents * end) - partCents * start;
}

/** The first month whose payments under a seasonal `schedule` can have a share in month `index`. */
function getSeasonStartIndex(item: RecurringItem, schedule: Schedule, index: number): number {
  // A due month has shares of earlier payments only if the item ends in it.
  const canEnd = item.end !== undefined || item.pauses.length > 0;
  return includesMonth(schedule, index) && !canEnd ? index : index - 11;
}

/**
 * The share of `payment`, which is due in the month `dueIndex`, in the month `index`. A skipped
 * payment has a share of 0 in its due month, from which it can be restored, and none after it.
 */
function findShare(
  payment: Payment,
  dueIndex: number,
  index: number,
  roundingUnit: number,
): Share | undefined {
  if (payment.isSkipped) return index === dueIndex ? { payment, cents: 0 } : undefined;
  const end = findEndAfter(payment);
  const endIndex = end ? getMonthIndex(end.date) : Infinity;
  if (index > endIndex) return undefined;
  const offset = index - dueIndex;
  const booksRest = index === endIndex && !end?.isRefunded;
  return {
    payment,
    cents: sumShares(payment, offset, booksRest ? Infinity : offset + 1, roundingUnit),
  };
}

/** Lists the shares that the payments under `schedules` have in the month `index`, oldest first. */
export function listShares(
  item: RecurringItem,
  schedules: readonly Schedule[],
  index: number,
  roundingUnit: number,
): Share[] {
  const createPayment = getPaymentFactory(item);
  const shares: Share[] = [];
  schedules.forEach((spreadSchedule) => {
    const hasSeason = spreadSchedule.months !== undefined && isSeasonal(spreadSchedule);
    const lastIndex = hasSeason ? index : findPreviousDueIndex(spreadSchedule, index);
    let dueIndex = hasSeason ? getSeasonStartIndex(item, spreadSchedule, index) : lastIndex;
    for (; dueIndex <= lastIndex; dueIndex += 1) {
      forEachOccurrence(item.schedules, getCalendarMonth(dueIndex), (key, date, schedule) => {
        const payment = schedule === spreadSchedule && createPayment(key, date, schedule);
        const share = payment && findShare(payment, dueIndex, index, roundingUnit);
        if (share) shares.push(share);
      });
    }
  });
  return shares;
}
