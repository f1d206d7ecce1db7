// Divides the payments of a spread item with a month or year unit over the months.
import { getCalendarMonth, getMonthIndex } from './calendar';
import type { CompiledItem } from './compiledItem';
import { findIndexAt } from './history';
import { getCycleLength } from './interval';
import { divideDown, sumParts } from './money';
import type { SchedulePeriod } from './occurrences';
import { generatePeriodPayments, type Payment } from './payments';
import { findPreviousDueIndex, includesMonth } from './schedule';
import type { DateEnd } from '../types/item';
import type { Schedule } from '../types/schedule';

/** The part of one payment that one month books. */
export interface Share {
  payment: Payment;
  cents: number;
}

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
    ownCents + sumParts(amountCents - ownCents, 12 - activeCount, 0, inactiveCount, roundingUnit)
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
  return sumParts(amountCents, cycleLength, start, end, roundingUnit);
}

/** The first month whose payments under a seasonal `schedule` can have a share in month `index`. */
function getSeasonStartIndex(compiled: CompiledItem, schedule: Schedule, index: number): number {
  // A due month has shares of earlier payments only if the item ends in it.
  return includesMonth(schedule, index) && !compiled.hasEndOrPause ? index : index - 11;
}

/**
 * The share of `payment`, which is due in the month `dueIndex`, in the month `index`. A skipped
 * payment has a share of 0 in its due month, from which it can be restored, and none after it.
 */
function findShare(
  payment: Payment,
  end: DateEnd | undefined,
  dueIndex: number,
  index: number,
  roundingUnit: number,
): Share | undefined {
  if (payment.isSkipped) return index === dueIndex ? { payment, cents: 0 } : undefined;
  const offset = index - dueIndex;
  if (end && index > getMonthIndex(end.date)) return undefined;
  const booksRest = end && !end.isRefunded && index === getMonthIndex(end.date);
  return {
    payment,
    cents: sumShares(payment, offset, booksRest ? Infinity : offset + 1, roundingUnit),
  };
}

function listBills(compiled: CompiledItem, period: SchedulePeriod, dueIndex: number): Payment[] {
  const cached = compiled.cachedBills;
  if (cached?.period === period && cached.dueIndex === dueIndex) return cached.payments;
  const payments = generatePeriodPayments(compiled, period, getCalendarMonth(dueIndex));
  compiled.cachedBills = { period, dueIndex, payments };
  return payments;
}

const NO_SHARES: readonly Share[] = [];

/** Lists the shares that a spread item has in the month `index`, oldest first. */
export function listShares(
  compiled: CompiledItem,
  index: number,
  roundingUnit: number,
): readonly Share[] {
  let shares = NO_SHARES;
  const { periods } = compiled;
  // Without a JIT, `for...of` would cost more than the bodies of these loops.
  for (let position = 0, period = periods[0]; period; period = periods[(position += 1)]) {
    const { grid } = period;
    if (!period.canSpread || grid.usesDays) continue;
    const lastIndex = findPreviousDueIndex(grid, index);
    // A monthly schedule can be spread only if it is seasonal.
    let dueIndex =
      grid.step === 1 ? getSeasonStartIndex(compiled, grid.schedule, index) : lastIndex;
    for (; dueIndex <= lastIndex; dueIndex += 1) {
      const bills = listBills(compiled, period, dueIndex);
      for (let billIndex = 0, bill = bills[0]; bill; bill = bills[(billIndex += 1)]) {
        const end = compiled.hasEndOrPause ? findEndAfter(bill) : undefined;
        const share = findShare(bill, end, dueIndex, index, roundingUnit);
        if (share) shares = shares === NO_SHARES ? [share] : [...shares, share];
      }
    }
  }
  return shares;
}
