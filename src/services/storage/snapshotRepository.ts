import type { Services } from '..';
import { createSlots } from './slots';
import { checkStorable, decodeSnapshot, encodeSnapshot, type Snapshot } from './snapshot';
import { type Shelf, SHELVES } from '../../types/device';
import type { StoredState } from '../../types/household';
import { DataError } from '../schema/DataError';

const POINTER = 'monthroom/generation';

/** The current generation, the one before it and the one being written take turns in three slots. */
const slotOf = (generation: number) => `slot-${generation % 3}`;
const shelfSlot = (shelf: Shelf) => `shelf-${shelf}`;
const GENERATION_SLOTS = [0, 1, 2].map(slotOf);
const ALL_SLOTS = [...GENERATION_SLOTS, ...SHELVES.map(shelfSlot)];

export type OpenFailure = 'fellBack' | 'unreadable' | 'damaged' | 'vanished' | 'newer';

type Opened =
  | { outcome: 'valid'; snapshot: Snapshot }
  // Here the snapshot is the newest that is left, for the user to fall back on.
  | { outcome: 'firstLaunch' | OpenFailure; snapshot?: Snapshot };

/**
 * The stored household. A save writes a new generation beside the current one and switches one
 * pointer last, so whenever it is cut short, a whole generation remains.
 */
export function createSnapshotRepository(
  services: Pick<Services, 'storage' | 'marker' | 'crypto' | 'queue' | 'clock'>,
) {
  const { storage, marker, queue, clock } = services;
  const slots = createSlots(storage, services.crypto);
  /** The whole generation that the next one follows. */
  let latest: Snapshot | undefined;
  let hasFailedToRead = false;

  const snapshotOf = (state: StoredState, generation: number): Snapshot => ({
    generation,
    savedAt: clock.now().toISOString(),
    state,
  });

  async function readPointer() {
    const text = await storage.getItem(POINTER);
    return { exists: text !== null, generation: /^\d+$/.test(text ?? '') ? Number(text) : 0 };
  }

  /** Nothing if the slot is damaged. It rejects if it cannot be read, or is from a newer version. */
  async function readSlot(slot: string): Promise<Snapshot | undefined> {
    const text = await slots.read(slot);
    try {
      return text === undefined ? undefined : decodeSnapshot(text);
    } catch (error) {
      if (error instanceof DataError && error.problem !== 'newer') return undefined;
      throw error;
    }
  }

  async function newestWhole(): Promise<Snapshot | undefined> {
    const found = await Promise.all(
      GENERATION_SLOTS.map((slot) => readSlot(slot).catch(() => undefined)),
    );
    return found
      .flatMap((snapshot) => snapshot ?? [])
      .sort((a, b) => b.generation - a.generation)[0];
  }

  async function find(): Promise<Opened> {
    const pointer = await readPointer();
    const current = await readSlot(slotOf(pointer.generation));
    if (current?.generation === pointer.generation) return { outcome: 'valid', snapshot: current };

    const snapshot = await newestWhole();
    // After a failed read, iOS answers null for what it could not read.
    if (hasFailedToRead) return { outcome: 'unreadable', snapshot };
    const wasEverSaved = pointer.exists || (await marker.exists());
    if (snapshot) return { outcome: wasEverSaved ? 'fellBack' : 'valid', snapshot };
    if (!wasEverSaved) return { outcome: 'firstLaunch' };
    return { outcome: pointer.exists ? 'damaged' : 'vanished' };
  }

  async function open(): Promise<Opened> {
    const opened = await find().catch(async (error: unknown): Promise<Opened> => {
      if (error instanceof DataError) return { outcome: 'newer' };
      hasFailedToRead = true;
      return { outcome: 'unreadable', snapshot: await newestWhole() };
    });
    // What could not be read may be whole, so the next generation must not take its slot.
    latest = opened.outcome === 'unreadable' ? undefined : opened.snapshot;
    return opened;
  }

  async function commit(state: StoredState): Promise<void> {
    // Read even if `latest` is set: the await moves the work below out of the tap's task.
    const pointer = await readPointer();
    checkStorable(state, latest?.state);
    const next = snapshotOf(state, (latest ?? pointer).generation + 1);
    await slots.write(slotOf(next.generation), encodeSnapshot(next));
    await storage.setItem(POINTER, String(next.generation));
    latest = next;
    // The save has succeeded by now, and the next one tries again what fails here.
    await Promise.allSettled([slots.clear(slotOf(next.generation + 1)), marker.create()]);
  }

  async function dump(): Promise<string | undefined> {
    const texts = await Promise.all(ALL_SLOTS.map((slot) => slots.readRaw(slot).catch(() => '')));
    const raw = texts.filter((text) => text !== '');
    const whole = await newestWhole();
    if (whole) return encodeSnapshot(whole, { raw });
    return raw.length > 0 ? JSON.stringify({ raw }) : undefined;
  }

  async function dropAllButLatest(): Promise<void> {
    const others = ALL_SLOTS.filter((slot) => latest && slot !== slotOf(latest.generation));
    await Promise.allSettled(others.map(slots.clear));
  }

  return {
    /** Reads, migrates and validates. It never writes and never rejects. */
    open: () => queue(open),
    commit: (state: StoredState) => queue(() => commit(state)),
    /** Every stored text, unchecked, in a file that imports as the newest whole generation. */
    dump: () => queue(dump),
    /** After a fresh start, none of what was there may come back as a fallback. */
    dropAllButLatest: () => queue(dropAllButLatest),

    /** Keeps a household aside, for undoing an import. */
    shelve: (shelf: Shelf, state: StoredState) =>
      queue(() => slots.write(shelfSlot(shelf), encodeSnapshot(snapshotOf(state, 0)))),
    readShelf: (shelf: Shelf) => queue(async () => (await readSlot(shelfSlot(shelf)))?.state),
    clearShelf: (shelf: Shelf) => queue(() => slots.clear(shelfSlot(shelf))),
  };
}

export type SnapshotRepository = ReturnType<typeof createSnapshotRepository>;
