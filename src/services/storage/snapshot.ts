import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { Timestamp } from '../../types/calendar';
import type { StoredState } from '../../types/household';
import { readHousehold } from '../schema';
import { FORMAT, FORMAT_VERSION } from '../schema/migrations';
import { integer, record } from '../schema/readers';
import { readDeviceSettings } from '../schema/tables';
import { timestamp } from '../schema/values';

/** One save of everything. */
export interface Snapshot {
  generation: number;
  savedAt: Timestamp;
  state: StoredState;
}

const readLabel = record<Omit<Snapshot, 'state'> & Pick<StoredState, 'device'>>({
  generation: integer(0, Number.MAX_SAFE_INTEGER),
  savedAt: timestamp,
  device: readDeviceSettings,
});

/** A stored text is also a valid plain backup file, so that rescued raw data can be imported. */
export function encodeSnapshot({ generation, savedAt, state }: Snapshot): string {
  const { device, ...payload } = state;
  const head = { format: FORMAT, version: FORMAT_VERSION, encrypted: false };
  return JSON.stringify({ ...head, generation, savedAt, device, payload });
}

export function decodeSnapshot(text: string): Snapshot {
  const document: unknown = JSON.parse(text);
  const household = readHousehold(document, DEFAULT_SETTINGS);
  const { generation, savedAt, device } = readLabel(document);
  return { generation, savedAt, state: { ...household, device } };
}
