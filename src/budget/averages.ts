// Books a spread item with a day or week unit as its monthly average.
import { type CalendarMonth, getCalendarMonth, getMonthIndex, getMonth } from './calendar';
import { DAYS_IN_48_MONTHS, getCycleLength, isDayBased } from './interval';
import { divideHalfUp } from './money';
import { findOccurrence } from './occurrences';
import { generatePayments, isCounted, type Payment } from './payments';
import { findPreviousDueIndex, getGrid, includesMonth } from './schedule';
import { findEndAfter, type Share } from './shares';
import type { RecurringItem } from '../types/item';

interface Average {
  cents: number;
  /** The payments that `cents` stands for, each with what is paid. */
  sources: Share[];
}

function calculatePlannedAverage({ plannedCents, schedule }: Payment, roundingUnit: number) {
  const divisor = getCycleLength(schedule) * 48 * roundingUnit;
  return divideHalfUp(plannedCents * DAYS_IN_48_MONTHS, divisor) * roundingUnit;
}

/** For a month without an occurrence, returns the payment whose cycle spans it. */
function findSpanningPayment(item: RecurringItem, calendar: CalendarMonth): Payment | undefined {
  let payment: Payment | undefined;
  for (const { value: schedule } of item.schedules) {
    if (!isDayBased(schedule) || !includesMonth(schedule, calendar.index)) continue;
    const dueIndex = findPreviousDueIndex(getGrid(schedule), calendar.index);
    const candidate = generatePayments(item, getCalendarMonth(dueIndex)).at(-1);
    if (candidate?.schedule === schedule) payment = candidate;
  }
  if (!payment || payment.isSkipped) return undefined;
  const end = findEndAfter(payment);
  if (end && getMonthIndex(end.date) < calendar.index) return undefined;
  const { key } = payment;
  const next = findOccurrence(item.schedules, getMonth(key), (other) => other.key > key);
  return next && getMonth(next.key) <= calendar.month ? undefined : payment;
}

function calculateSpanningAverage(
  item: RecurringItem,
  calendar: CalendarMonth,
  roundingUnit: number,
): Average | undefined {
  const payment = findSpanningPayment(item, calendar);
  if (!payment) return undefined;
  return {
    cents: calculatePlannedAverage(payment, roundingUnit),
    sources: [{ payment, cents: payment.amountCents }],
  };
}

export function calculateAverage(
  item: RecurringItem,
  calendar: CalendarMonth,
  roundingUnit: number,
): Average | undefined {
  const payments = generatePayments(item, calendar);
  const sources: Share[] = [];
  let dayBasedCount = 0;
  let averageSum = 0;
  let plannedCents = 0;
  let paidCents = 0;
  let previous: Payment | undefined;
  let plannedAverage = 0;
  // Without a JIT, `for...of` would cost more than the body of this loop.
  for (let index = 0, payment = payments[0]; payment; payment = payments[(index += 1)]) {
    // Most payments of a month have the terms of the one before them.
    if (payment.schedule !== previous?.schedule || payment.plannedCents !== previous.plannedCents) {
      if (!isDayBased(payment.schedule)) continue;
      plannedAverage = calculatePlannedAverage(payment, roundingUnit);
      previous = payment;
    }
    dayBasedCount += 1;
    if (!isCounted(payment)) continue;
    const cents = payment.isSkipped ? 0 : payment.amountCents;
    sources.push({ payment, cents });
    averageSum += plannedAverage;
    plannedCents += payment.plannedCents;
    paidCents += cents;
  }
  if (dayBasedCount === 0) return calculateSpanningAverage(item, calendar, roundingUnit);
  // In a month that switches to or from a month unit, a full average would count twice.
  if (paidCents === 0 || dayBasedCount < payments.length) return { cents: paidCents, sources };

  const averageCents = divideHalfUp(averageSum, sources.length * roundingUnit) * roundingUnit;
  return { cents: Math.max(averageCents + paidCents - plannedCents, 0), sources };
}
