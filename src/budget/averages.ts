// Books a spread item with a day or week unit as its monthly average.
import { type CalendarMonth, calendarMonth, monthIndex } from './calendar';
import { DAYS_IN_48_MONTHS, getCycleLength, isDayBased } from './interval';
import { divideHalfUp } from './money';
import { listOccurrences } from './occurrences';
import { generatePayments, isCounted, type Payment } from './payments';
import { findPreviousDueIndex, includesMonth } from './schedule';
import { findEndAfter } from './shares';
import type { RecurringItem } from '../types/item';

interface Average {
  cents: number;
  /** The payments that `cents` stands for. */
  payments: Payment[];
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
    const dueIndex = findPreviousDueIndex(schedule, calendar.index);
    const candidate = generatePayments(item, calendarMonth(dueIndex)).at(-1);
    if (candidate?.schedule === schedule) payment = candidate;
  }
  if (!payment || payment.isSkipped) return undefined;
  const end = findEndAfter(payment);
  if (end && monthIndex(end.date) < calendar.index) return undefined;
  return listOccurrences(item.schedules, calendar).length === 0 ? payment : undefined;
}

/** `generated` is the result of `generatePayments` for the same item and month. */
export function calculateAverage(
  item: RecurringItem,
  calendar: CalendarMonth,
  generated: readonly Payment[],
  roundingUnit: number,
): Average | undefined {
  const dayBased = generated.filter(({ schedule }) => isDayBased(schedule));
  if (dayBased.length === 0) {
    const payment = findSpanningPayment(item, calendar);
    return (
      payment && { cents: calculatePlannedAverage(payment, roundingUnit), payments: [payment] }
    );
  }

  const counted = dayBased.filter(isCounted);
  const payments = counted.length > 0 ? counted : dayBased;
  let averageSum = 0;
  let plannedCents = 0;
  let paidCents = 0;
  for (const payment of payments) {
    averageSum += calculatePlannedAverage(payment, roundingUnit);
    plannedCents += payment.plannedCents;
    if (!payment.isSkipped) paidCents += payment.amountCents;
  }
  // In a month that switches to or from a month unit, a full average would count twice.
  if (paidCents === 0 || dayBased.length < generated.length) return { cents: paidCents, payments };

  const averageCents = divideHalfUp(averageSum, payments.length * roundingUnit) * roundingUnit;
  return { cents: Math.max(averageCents + paidCents - plannedCents, 0), payments };
}
