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

/** One save of everything. */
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

/** A stored text is also a valid plain backup file, so that rescued raw data can be imported. */
export function encodeSnapshot({ generation, savedAt, state }: Snapshot, extra?: object): string {
  const { device, ...payload } = state;
  const head = { format: FORMAT, version: FORMAT_VERSION, encrypted: false };
  return JSON.stringify({ ...head, generation, savedAt, device, payload, ...extra });
}

export function decodeSnapshot(text: string): Snapshot {
  const document: unknown = JSON.parse(text);
  const household = readHousehold(document, DEFAULT_SETTINGS);
  const { generation, savedAt, device } = readHeader(document);
  const formatVersion = readVersioned(document).version;
  return { formatVersion, generation, savedAt, state: { ...household, device } };
}

/**
 * Throws for a state that would not open again, which must never push out those that do.
 * Rows that are still those of the state before are not read twice.
 */
export function checkStorable(state: StoredState, before: StoredState | undefined): void {
  const checked = new Set<unknown>(Object.values(before ?? {}).flat());
  const fresh = Object.entries(state).map(([name, table]: [string, unknown]) => [
    name,
    Array.isArray(table) ? table.filter((row) => !checked.has(row)) : table,
  ]);
  readTables(Object.fromEntries(fresh));
  readDeviceSettings(state.device);
  checkIntegrity(state);
}
