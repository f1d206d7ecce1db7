// Limits apply to imported files only. Stored data is never refused for one.
import { oneOf, optionalList } from './readers';
import { listExceededLimits } from '../../budget/householdLimits';
import { HOUSEHOLD_LIMITS, LIMIT_NAMES, type LimitName } from '../../constants/limits';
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

/**
 * Format version 1 had no limits, so stored data can exceed some. Its files name those in their
 * header, and an import waives them, so that every export can be imported.
 */
export function createLimitHeader(household: Household): { waivedLimits?: LimitName[] } {
  const waivedLimits = listExceededLimits(household);
  return waivedLimits.length > 0 ? { waivedLimits } : {};
}

export const readWaivedLimits = optionalList(oneOf(LIMIT_NAMES));

/** Refuses an oversized table of any format version before its rows are validated or migrated. */
export function assertTableLengths(
  payload: Record<string, unknown>,
  waivedLimits: readonly LimitName[],
): void {
  for (const [table, limit] of TABLE_LIMITS) {
    const rows = payload[table];
    const isExceeded = Array.isArray(rows) && rows.length > HOUSEHOLD_LIMITS[limit];
    if (isExceeded && !waivedLimits.includes(limit)) throw new LimitError(limit);
  }
}

export function assertWithinLimits(household: Household, waivedLimits: readonly LimitName[]): void {
  const limit = listExceededLimits(household).find((name) => !waivedLimits.includes(name));
  if (limit) throw new LimitError(limit);
}
