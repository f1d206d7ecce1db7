import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { Timestamp } from '../../types/calendar';
import type { StoredState } from '../../types/household';
import { readHousehold, readVersioned } from '../schema';
import { readDeviceSettings } from '../schema/deviceSettings';
import { checkIntegrity } from '../schema/integrity';
import { FORMAT, FORMAT_VERSION } from '../schema/migrations';
import { integer, record } from '../schema/readers';
import { readTables } from '../schema/tables';
import { timestamp } from '../schema/values';

/** One stored generation of the complete state. */
export interface Snapshot {
  /** The version of the stored text. `state` is always migrated to the current one. */
  formatVersion: number;
  generation: number;
  savedAt: Timestamp;
  state: StoredState;
}

const readHeader = record<Pick<Snapshot, 'generation' | 'savedAt'> & Pick<StoredState, 'device'>>({
  generation: integer(0, Number.MAX_SAFE_INTEGER),
  savedAt: timestamp,
  device: readDeviceSettings,
});

/** The fields that only a rescue file has. */
interface RescueFields {
  limitWaiver?: string;
  raw?: string[];
}

/** A stored text is also a valid plain backup file, so that rescued raw data can be imported. */
export function encodeSnapshot(
  { generation, savedAt, state }: Snapshot,
  { limitWaiver, raw }: RescueFields = {},
): string {
  const { device, ...payload } = state;
  const header = { format: FORMAT, version: FORMAT_VERSION, encrypted: false, limitWaiver };
  return JSON.stringify({ ...header, generation, savedAt, device, payload, raw });
}

export function decodeSnapshot(text: string): Snapshot {
  const document: unknown = JSON.parse(text);
  const household = readHousehold(document, DEFAULT_SETTINGS);
  const { generation, savedAt, device } = readHeader(document);
  const formatVersion = readVersioned(document).version;
  return { formatVersion, generation, savedAt, state: { ...household, device } };
}

/**
 * Throws a `DataError` if `state` would fail to decode, so that it never replaces a valid generation.
 * Rows that it shares with `previous` are not validated again.
 */
export function checkStorable(state: StoredState, previous: StoredState | undefined): void {
  const validatedRows = new Set<unknown>(Object.values(previous ?? {}).flat());
  const changedTables = Object.entries(state).map(([name, table]: [string, unknown]) => [
    name,
    Array.isArray(table) ? table.filter((row) => !validatedRows.has(row)) : table,
  ]);
  readTables(Object.fromEntries(changedTables));
  readDeviceSettings(state.device);
  checkIntegrity(state);
}
