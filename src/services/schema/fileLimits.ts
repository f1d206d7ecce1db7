// Limits apply to imported files only. Stored data is never refused for one.
import { findExceededLimit } from '../../budget/householdLimits';
import { HOUSEHOLD_LIMITS, type LimitName } from '../../constants/limits';
import type { Household } from '../../types/household';

const TABLE_LIMITS = [
  ['recurringItems', 'itemCount'],
  ['categories', 'categoryCount'],
  ['scenarios', 'scenarioCount'],
] as const;

export class LimitError extends Error {
  readonly limit: LimitName;

  constructor(limit: LimitName) {
    super(`${limit} exceeds ${HOUSEHOLD_LIMITS[limit]}.`);
    this.limit = limit;
  }
}

/** Refuses an oversized table of any format version before its rows are validated or migrated. */
export function assertTableLengths(payload: Record<string, unknown>): void {
  for (const [table, limit] of TABLE_LIMITS) {
    const rows = payload[table];
    if (Array.isArray(rows) && rows.length > HOUSEHOLD_LIMITS[limit]) throw new LimitError(limit);
  }
}

export function assertWithinLimits(household: Household): void {
  const limit = findExceededLimit(household);
  if (limit) throw new LimitError(limit);
}
