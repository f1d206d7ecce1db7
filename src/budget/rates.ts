// Converts the price of one payment to the cost of an average month or year.
import { getMonthIndex } from './calendar';
import {
  countPaymentsPerCycle,
  DAYS_IN_48_MONTHS,
  getCycleLength,
  isDayBased,
  isOneOff,
} from './interval';
import { divideDown, divideHalfUp } from './money';
import { includesMonth } from './schedule';
import type { Schedule } from '../types/schedule';

/** The long-run rate as a fraction: `paymentCount` payments in `monthCount` months. */
export function getPaymentRate(schedule: Schedule) {
  const cycleLength = getCycleLength(schedule);
  if (isOneOff(schedule)) return { paymentCount: 0, monthCount: 1 };
  if (isDayBased(schedule)) {
    const activeMonthCount = schedule.months?.length ?? 12;
    return {
      paymentCount: DAYS_IN_48_MONTHS * activeMonthCount,
      monthCount: cycleLength * 48 * 12,
    };
  }
  const paymentCount = countPaymentsPerCycle(schedule);
  if (!schedule.months) return { paymentCount, monthCount: cycleLength };

  // After twelve cycles, the months of the year repeat.
  const anchorIndex = getMonthIndex(schedule.anchorDate);
  const dueIndexes = Array.from({ length: 12 }, (_, cycle) => anchorIndex + cycle * cycleLength);
  const activeCycleCount = dueIndexes.filter((index) => includesMonth(schedule, index)).length;
  return { paymentCount: paymentCount * activeCycleCount, monthCount: cycleLength * 12 };
}

/** Rounds as shares do: half up for day and week units, otherwise down. 0 for a one-off. */
export function calculateMonthlyCents(cents: number, schedule: Schedule, roundingUnit: number) {
  const { paymentCount, monthCount } = getPaymentRate(schedule);
  return isDayBased(schedule)
    ? divideHalfUp(cents * paymentCount, monthCount * roundingUnit) * roundingUnit
    : divideDown(cents * paymentCount, monthCount, roundingUnit);
}

/** Rounds half up. 0 for a one-off. */
export function calculateYearlyCents(cents: number, schedule: Schedule, roundingUnit: number) {
  const { paymentCount, monthCount } = getPaymentRate(schedule);
  // Dividing by the years keeps the largest daily amount within safe integers.
  const yearlyUnits = isDayBased(schedule)
    ? divideHalfUp(cents * paymentCount, (monthCount / 12) * roundingUnit)
    : divideHalfUp(cents * paymentCount * 12, monthCount * roundingUnit);
  return yearlyUnits * roundingUnit;
}
