import type { Day, Month, Timestamp } from './calendar';

export const ITEM_KINDS = ['income', 'expense'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const INTERVAL_UNITS = ['day', 'week', 'month', 'year'] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

export const BOOKING_MODES = ['due', 'spread'] as const;
export type BookingMode = (typeof BOOKING_MODES)[number];

export interface Interval {
  intervalUnit: IntervalUnit;
  intervalCount: number;
}

export interface Schedule extends Interval {
  /** The first due date. Every later one is counted from it. */
  startDate: Day;
  /** The month in which spreading begins, where that is before the first due date. */
  spreadFrom?: Month;
}

/** The part of an item that can change from a month on. */
export interface Terms extends Schedule {
  amountCents: number;
  personId: string;
  shared: boolean;
}

export interface TermsChange extends Terms {
  from: Month;
}

/** Months that book nothing, both ends included. Without `to` it lasts until resumed. */
export interface Pause {
  from: Month;
  to?: Month;
}

/**
 * An income or a fixed cost. Its own `Terms` fields are the ones that it began with:
 * ask `termsIn` for those in force in a month.
 */
export interface RecurringItem extends Terms {
  id: string;
  kind: ItemKind;
  name: string;
  categoryId: string;
  /** The last day on which a payment can fall. */
  endDate?: Day;
  yearlyMode: BookingMode;
  remind: boolean;
  remindDaysBefore: number;
  /** Oldest first, at most one for each month. */
  changes: TermsChange[];
  /** Oldest first, never overlapping. */
  pauses: Pause[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}
