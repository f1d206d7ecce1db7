import { completeHousehold } from './completion';
import { checkIntegrity } from './integrity';
import { migrate } from './migrations';
import { integer, record } from './readers';
import { readTables } from './tables';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';

export const readVersioned = record<{ version: number; payload: unknown }>({
  version: integer(1, Number.MAX_SAFE_INTEGER),
  payload: (raw) => raw,
});

/**
 * The one way in, for stored data and backup files alike. It throws a `DataError`.
 * `settings` stand in for any that the data does not name.
 */
export function readHousehold(document: unknown, settings: Settings): Household {
  const { version, payload } = readVersioned(document);
  const tables = readTables(migrate(payload, version));
  checkIntegrity(tables);
  return completeHousehold(tables, settings);
}
