import type { StorageServices } from './rollbackRepository';
import { createSlots } from './slots';
import { decodeSnapshot, encodeSnapshot, type Snapshot } from './snapshot';
import { DataError } from '../schema/DataError';

const POINTER_KEY = 'monthroom/generation';

/** The previous, current and next generation rotate through three slots. */
export const getGenerationSlot = (generation: number) => `slot-${generation % 3}`;
export const GENERATION_SLOTS = [0, 1, 2].map(getGenerationSlot);

/** Reads and writes numbered snapshots, and the pointer that names the current one. */
export function createGenerations({ storage, crypto }: StorageServices) {
  const slots = createSlots(storage, crypto);

  async function readPointer() {
    const text = await storage.getItem(POINTER_KEY);
    return { exists: text !== null, generation: /^\d+$/.test(text ?? '') ? Number(text) : 0 };
  }

  /** Returns `undefined` if `slot` is corrupt. Rejects on a read error or a newer format version. */
  async function readSlot(slot: string): Promise<Snapshot | undefined> {
    const text = await slots.read(slot);
    try {
      return text === undefined ? undefined : decodeSnapshot(text);
    } catch (error) {
      if (error instanceof DataError && error.problem !== 'newer') return undefined;
      throw error;
    }
  }

  async function findNewestValid(): Promise<Snapshot | undefined> {
    const snapshots = await Promise.all(
      GENERATION_SLOTS.map((slot) => readSlot(slot).catch(() => undefined)),
    );
    return snapshots
      .flatMap((snapshot) => snapshot ?? [])
      .sort((a, b) => b.generation - a.generation)[0];
  }

  /** Writes `snapshot`, then the pointer. With `verify`, it decodes the stored text in between. */
  async function write(snapshot: Snapshot, { verify }: { verify: boolean }): Promise<void> {
    const slot = getGenerationSlot(snapshot.generation);
    await slots.write(slot, encodeSnapshot(snapshot));
    if (verify && !(await readSlot(slot))) {
      await slots.clear(slot);
      throw new Error(`Generation ${snapshot.generation} failed verification.`);
    }
    try {
      await storage.setItem(POINTER_KEY, String(snapshot.generation));
    } catch (error) {
      // A write can report an error and still have reached the disk.
      if ((await readPointer()).generation === snapshot.generation) return;
      await slots.clear(slot);
      throw error;
    }
  }

  return { readPointer, readSlot, findNewestValid, write };
}
