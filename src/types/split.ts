import type { Month } from './calendar';

export const SPLIT_MODES = ['equal', 'income', 'custom'] as const;

export interface SplitRule {
  mode: (typeof SPLIT_MODES)[number];
  customPercentPerson1: number;
}

export interface PastSplitRule extends SplitRule {
  /** The last month to which the rule applies. */
  through: Month;
}

/** The current rule, which applies to every month after the last of `pastRules`. */
export interface SplitSettings extends SplitRule {
  /** The first month that is settled. Absent until the split is switched on. */
  startMonth?: Month;
  /** A month before `startMonth` that the clock has shown since. See `updateSplitStart`. */
  pendingStartMonth?: Month;
  /** The day of `pendingStartMonth` (1 to 31) that the clock showed first. */
  pendingStartDay?: number;
  /** Ascending by `through`. */
  pastRules?: PastSplitRule[];
}

/**
 * The part of a booked settlement that cannot be derived. A positive amount is owed by the second
 * person, and a negative one by the first. A month before `startMonth` is settled if it has a record.
 */
export interface SettlementRecord {
  /** The month that is settled. The settlement is booked on the 1st of the next. */
  month: Month;
  /** The calculated amount when the user edited the settlement, or before the first correction. */
  calculatedCents: number;
  /** Replaces the calculated amount, so that the settlement no longer follows corrections. */
  amountCents?: number;
  isDeleted?: boolean;
}
