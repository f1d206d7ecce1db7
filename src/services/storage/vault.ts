import type { Services } from '..';
import { createSlots } from './slots';
import { decodeSnapshot, encodeSnapshot, type Snapshot } from './snapshot';
import type { StoredState } from '../../types/household';
import { type Shelf, SHELVES } from '../../types/settings';
import { DataError } from '../schema/DataError';
import { checkIntegrity } from '../schema/integrity';

const POINTER = 'monthroom/generation';

/** The current generation, the one before it and the one being written take turns in three slots. */
const slotOf = (generation: number) => `slot-${generation % 3}`;
const SLOTS = [0, 1, 2].map(slotOf);
const shelfSlot = (shelf: Shelf) => `shelf-${shelf}`;

export type OpenFailure = 'unreadable' | 'damaged' | 'vanished' | 'newer';

type Opened =
  | { outcome: 'whole' | 'fellBack'; snapshot: Snapshot }
  | { outcome: 'firstLaunch' | OpenFailure; snapshot?: never };

/**
 * The stored household. A save writes a new generation beside the current one and switches one
 * pointer last, so whenever it is cut short, a whole generation remains.
 */
export function createVault(
  services: Pick<Services, 'storage' | 'marker' | 'crypto' | 'queue' | 'clock'>,
) {
  const { storage, marker, queue, clock } = services;
  const slots = createSlots(storage, services.crypto);
  let generation = 0;
  let hasFailedToRead = false;

  const encode = (state: StoredState, number: number) =>
    encodeSnapshot({ generation: number, savedAt: clock.now().toISOString(), state });

  async function readSlot(slot: string): Promise<Snapshot | undefined> {
    const text = await slots.read(slot);
    try {
      return text === undefined ? undefined : decodeSnapshot(text);
    } catch (error) {
      if (error instanceof DataError && error.problem !== 'newer') return undefined;
      throw error;
    }
  }

  async function find(): Promise<Opened> {
    const pointer = await storage.getItem(POINTER);
    const pointed = /^\d+$/.test(pointer ?? '') ? Number(pointer) : undefined;
    generation = pointed ?? generation;
    const current = pointed === undefined ? undefined : await readSlot(slotOf(pointed));
    if (current && current.generation === pointed) return { outcome: 'whole', snapshot: current };

    // After a failed read, iOS answers null for what it could not read.
    if (hasFailedToRead) return { outcome: 'unreadable' };

    const survivors = (await Promise.all(SLOTS.map(readSlot))).flatMap((found) => found ?? []);
    const [newest] = survivors.sort((a, b) => b.generation - a.generation);
    const wasEverSaved = pointer !== null || (await marker.exists());
    if (newest) return { outcome: wasEverSaved ? 'fellBack' : 'whole', snapshot: newest };
    if (!wasEverSaved) return { outcome: 'firstLaunch' };
    return { outcome: pointer === null ? 'vanished' : 'damaged' };
  }

  /** The save has succeeded by now, and the next one tries again what fails here. */
  async function tidy(): Promise<void> {
    await Promise.allSettled([slots.clear(slotOf(generation + 1)), marker.create()]);
  }

  async function commit(state: StoredState): Promise<void> {
    // A state that would not open again must never push out the generations that do.
    checkIntegrity(state);
    const next = generation + 1;
    await slots.write(slotOf(next), encode(state, next));
    await storage.setItem(POINTER, String(next));
    generation = next;
    await tidy();
  }

  return {
    /** Reads, migrates and validates. It never writes and never rejects. */
    open: () =>
      queue(async (): Promise<Opened> => {
        try {
          const opened = await find();
          generation = opened.snapshot?.generation ?? generation;
          return opened;
        } catch (error) {
          if (error instanceof DataError) return { outcome: 'newer' };
          hasFailedToRead = true;
          return { outcome: 'unreadable' };
        }
      }),

    commit: (state: StoredState) => queue(() => commit(state)),

    /** After a fresh start, none of what was there may come back as a fallback. */
    dropAllButCurrent: () =>
      queue(async () => {
        const others = [...SLOTS, ...SHELVES.map(shelfSlot)].filter(
          (slot) => slot !== slotOf(generation),
        );
        await Promise.allSettled(others.map(slots.clear));
      }),

    /** Keeps a household aside, for undoing an import. */
    shelve: (shelf: Shelf, state: StoredState) =>
      queue(() => slots.write(shelfSlot(shelf), encode(state, 0))),
    readShelf: (shelf: Shelf) => queue(async () => (await readSlot(shelfSlot(shelf)))?.state),
    clearShelf: (shelf: Shelf) => queue(() => slots.clear(shelfSlot(shelf))),

    /** Every stored text that can still be read, unchecked, for the user to keep. */
    dump: () =>
      queue(async () => {
        const names = [...SLOTS, ...SHELVES.map(shelfSlot)];
        const texts = await Promise.all(names.map((slot) => slots.readRaw(slot).catch(() => '')));
        return texts.filter((text) => text !== '').join('\n');
      }),
  };
}

export type Vault = ReturnType<typeof createVault>;
