import { divideHalfUp, firstParts } from './money';
import type { Interval } from '../types/item';

export const INTERVAL_PRESETS = {
  monthly: { intervalUnit: 'month', intervalCount: 1 },
  quarterly: { intervalUnit: 'month', intervalCount: 3 },
  halfYearly: { intervalUnit: 'month', intervalCount: 6 },
  yearly: { intervalUnit: 'year', intervalCount: 1 },
} as const satisfies Record<string, Interval>;

const PRESET_NAMES = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const;

export const INTERVAL_NAMES = [...PRESET_NAMES, 'custom'] as const;
export type IntervalName = (typeof INTERVAL_NAMES)[number];

/** Four years have 1,461 days, which makes the average month 30.4375 days long. */
const DAYS_IN_48_MONTHS = 1461;

type Price = Interval & { amountCents: number };

export function countsInDays({ intervalUnit }: Interval): boolean {
  return intervalUnit === 'day' || intervalUnit === 'week';
}

/** A cycle's length: in days where the interval `countsInDays`, else in months. */
export function cycleLength({ intervalUnit, intervalCount }: Interval): number {
  return intervalCount * (intervalUnit === 'year' ? 12 : intervalUnit === 'week' ? 7 : 1);
}

export function sameInterval(first: Interval, second: Interval): boolean {
  return countsInDays(first) === countsInDays(second) && cycleLength(first) === cycleLength(second);
}

export function isMonthly({ intervalUnit, intervalCount }: Interval): boolean {
  return intervalUnit === 'month' && intervalCount === 1;
}

export function isLongerThanAMonth(interval: Interval): boolean {
  return cycleLength(interval) > (countsInDays(interval) ? DAYS_IN_48_MONTHS / 48 : 1);
}

export function intervalName(interval: Interval): IntervalName {
  return PRESET_NAMES.find((name) => sameInterval(INTERVAL_PRESETS[name], interval)) ?? 'custom';
}

/** What a price comes to in an ordinary month when it is spread. */
export function monthlyShare(price: Price): number {
  return countsInDays(price)
    ? divideHalfUp(price.amountCents * DAYS_IN_48_MONTHS, cycleLength(price) * 48)
    : firstParts(price.amountCents, cycleLength(price), 1);
}

export function yearlyCost(price: Price): number {
  return countsInDays(price)
    ? divideHalfUp(price.amountCents * DAYS_IN_48_MONTHS, cycleLength(price) * 4)
    : divideHalfUp(price.amountCents * 12, cycleLength(price));
}
