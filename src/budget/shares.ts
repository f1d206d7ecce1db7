// Divides the payments of a spread item with a month or year unit over the months.
import { type CalendarMonth, calendarMonth, monthIndex } from './calendar';
import { findIndexAt } from './history';
import { canSpread, getCycleLength, isDayBased } from './interval';
import { divideDown, sumFirstParts } from './money';
import { generatePayments, type Payment } from './payments';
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
  for (let index = findIndexAt(pauses, scheduledDate) + 1; index < pauses.length; index += 1) {
    const formerEnd = pauses[index]?.formerEnd;
    if (formerEnd && formerEnd.date >= scheduledDate) return formerEnd;
  }
  return end?.date ? end : undefined;
}

/** The part of `payment` that the first `monthCount` months of its cycle book. */
function sumShares(payment: Payment, dueIndex: number, monthCount: number, roundingUnit: number) {
  const { amountCents, schedule } = payment;
  if (!isSeasonal(schedule)) {
    return sumFirstParts(amountCents, getCycleLength(schedule), monthCount, roundingUnit);
  }
  if (monthCount === 0) return 0;
  // The due month books the year's average, and the months without a payment share the rest.
  const activeCount = schedule.months?.length ?? 12;
  const ownCents = divideDown(amountCents * activeCount, 12, roundingUnit);
  let inactiveCount = 0;
  for (let offset = 1; offset < monthCount; offset += 1) {
    if (!includesMonth(schedule, dueIndex + offset)) inactiveCount += 1;
  }
  return (
    ownCents + sumFirstParts(amountCents - ownCents, 12 - activeCount, inactiveCount, roundingUnit)
  );
}

/** The months whose payments under `schedule` have a share in the month at `index`. */
function listSourceIndexes(schedule: Schedule, index: number): number[] {
  if (!isSeasonal(schedule)) return [findPreviousDueIndex(schedule, index)];
  if (includesMonth(schedule, index)) return [index];
  return Array.from({ length: 11 }, (_, offset) => index - 11 + offset);
}

/**
 * Lists the shares in one month, oldest payment first. A skipped payment has a share of 0 in its
 * due month, from which it can be restored, and none after it.
 */
export function listShares(item: RecurringItem, calendar: CalendarMonth, roundingUnit: number) {
  const { index } = calendar;
  const shares: Share[] = [];
  for (const { value: schedule } of item.schedules) {
    if (isDayBased(schedule) || !canSpread(schedule)) continue;
    for (const dueIndex of listSourceIndexes(schedule, index)) {
      for (const payment of generatePayments(item, calendarMonth(dueIndex))) {
        if (payment.schedule !== schedule) continue;
        const end = findEndAfter(payment);
        const endIndex = end ? monthIndex(end.date) : Infinity;
        if (index > (payment.isSkipped ? dueIndex : endIndex)) continue;
        const bookedBefore = sumShares(payment, dueIndex, index - dueIndex, roundingUnit);
        const bookedAfter =
          index === endIndex && !end?.isRefunded
            ? payment.amountCents
            : sumShares(payment, dueIndex, index - dueIndex + 1, roundingUnit);
        shares.push({ payment, cents: payment.isSkipped ? 0 : bookedAfter - bookedBefore });
      }
    }
  }
  return shares;
}
