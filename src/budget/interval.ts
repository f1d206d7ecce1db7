import type { Interval, Schedule } from '../types/schedule';

export const INTERVAL_PRESETS = {
  monthly: { intervalUnit: 'month', intervalCount: 1 },
  quarterly: { intervalUnit: 'month', intervalCount: 3 },
  halfYearly: { intervalUnit: 'month', intervalCount: 6 },
  yearly: { intervalUnit: 'year', intervalCount: 1 },
} as const satisfies Record<string, Interval>;

const PRESET_NAMES = ['monthly', 'quarterly', 'halfYearly', 'yearly'] as const;
type IntervalName = (typeof PRESET_NAMES)[number] | 'custom';

/** Four years have 1,461 days, which makes the average month 30.4375 days long. */
export const DAYS_IN_48_MONTHS = 1461;

export function isDayBased({ intervalUnit }: Interval): boolean {
  return intervalUnit === 'day' || intervalUnit === 'week';
}

/** In days if the interval `isDayBased`, otherwise in months. */
export function getCycleLength({ intervalUnit, intervalCount }: Interval): number {
  return intervalCount * (intervalUnit === 'year' ? 12 : intervalUnit === 'week' ? 7 : 1);
}

export const isOneOff = ({ intervalUnit }: Interval): boolean => intervalUnit === 'once';

export function isSameInterval(first: Interval, second: Interval): boolean {
  return (
    isDayBased(first) === isDayBased(second) &&
    isOneOff(first) === isOneOff(second) &&
    getCycleLength(first) === getCycleLength(second)
  );
}

export function isLongerThanAMonth(interval: Interval): boolean {
  return getCycleLength(interval) > (isDayBased(interval) ? DAYS_IN_48_MONTHS / 48 : 1);
}

export function getIntervalName(interval: Interval): IntervalName {
  return PRESET_NAMES.find((name) => isSameInterval(INTERVAL_PRESETS[name], interval)) ?? 'custom';
}

export const countPaymentsPerCycle = ({ dayRules }: Schedule): number => dayRules?.length ?? 1;

export const isTwiceAMonth = (schedule: Schedule): boolean =>
  countPaymentsPerCycle(schedule) === 2 && getCycleLength(schedule) === 1;

/** Whether the payments of two schedules correspond one to one, so that only their days differ. */
export function isSameFrequency(first: Schedule, second: Schedule): boolean {
  return (
    isSameInterval(first, second) && countPaymentsPerCycle(first) === countPaymentsPerCycle(second)
  );
}

/** False for a one-off and for a schedule that is due in every month: both always book as due. */
export function canSpread(schedule: Schedule): boolean {
  return isDayBased(schedule) || getCycleLength(schedule) > 1 || schedule.months !== undefined;
}
