import type { Day } from './calendar';

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

export const WEEKEND_SHIFTS = ['before', 'after'] as const;
export type WeekendShift = (typeof WEEKEND_SHIFTS)[number];

/** -1 is the last such weekday of the month. */
export const WEEKDAY_ORDINALS = [1, 2, 3, 4, -1] as const;

export interface Interval {
  /** With `once`, the schedule has a single payment and `intervalCount` is 1. */
  intervalUnit: IntervalUnit | 'once';
  intervalCount: number;
}

/** Selects one day in a month. `day` is clamped to the month's length, so 31 is the last day. */
export type DayRule =
  | { type: 'dayOfMonth'; day: number }
  | { type: 'lastWorkingDay' }
  // `weekday` is 0 for Sunday through 6 for Saturday.
  | { type: 'weekday'; weekday: number; ordinal: (typeof WEEKDAY_ORDINALS)[number] };

/** A recurrence rule. It extends in both directions from `anchorDate`; the item bounds it. */
export interface Schedule extends Interval {
  /** One scheduled date. All others are counted from it. */
  anchorDate: Day;
  /** Month and year units: one rule, or two for twice a month. Defaults to the anchor's day. */
  dayRules?: DayRule[];
  /** The months of the year (1 to 12) that have payments, the anchor's among them. */
  months?: number[];
  /** Moves a Saturday or Sunday to a working day. The payment stays booked in its month. */
  weekendShift?: WeekendShift;
  /** The user gave no day. That of `anchorDate` is a placeholder: it is not shown, nor a payday. */
  isUndated?: boolean;
}
