import { shallowEqual } from 'react-redux';

import { createGenerations, GENERATION_SLOTS, getGenerationSlot } from './generations';
import {
  createRollbackRepository,
  type ReplacedData,
  type StorageServices,
} from './rollbackRepository';
import { createSlots } from './slots';
import { checkStorable, encodeSnapshot, type Snapshot } from './snapshot';
import { isEmptyHousehold } from '../../budget/emptyHousehold';
import type { StoredState } from '../../types/household';
import { withErrorCode } from '../OperationError';
import { DataError } from '../schema/DataError';
import { FORMAT_VERSION } from '../schema/migrations';

/** Exists while the app lock is on, so that the setting outlives a corrupt generation. */
const LOCK_KEY = 'monthroom/lock';

export type OpenFailure = 'fellBack' | 'unreadable' | 'damaged' | 'vanished' | 'newer';

type OpenResult =
  | { outcome: 'valid'; snapshot: Snapshot }
  // Here `snapshot` is the newest valid generation, which the user can fall back on.
  | { outcome: 'firstLaunch' | OpenFailure; snapshot?: Snapshot };

const serializeHousehold = (state: StoredState) => JSON.stringify({ ...state, device: undefined });

/**
 * The stored household. A commit writes a new generation beside the current one and switches the
 * pointer last, so a valid generation remains wherever it is interrupted.
 */
export function createSnapshotRepository(services: StorageServices) {
  const { storage, marker, queue, clock } = services;
  const slots = createSlots(storage, services.crypto);
  const generations = createGenerations(services);
  const rollbacks = createRollbackRepository(services).unqueued;
  /** The valid generation that the next one follows. */
  let latest: Snapshot | undefined;
  let hasFailedToRead = false;

  async function readCurrentGeneration(): Promise<OpenResult> {
    const pointer = await generations.readPointer();
    const current = await generations.readSlot(getGenerationSlot(pointer.generation));
    if (current?.generation === pointer.generation) return { outcome: 'valid', snapshot: current };

    const snapshot = await generations.findNewestValid();
    // After a failed read, iOS returns null for the rows that it could not read.
    if (hasFailedToRead) return { outcome: 'unreadable', snapshot };
    const wasEverSaved = pointer.exists || (await marker.exists());
    if (snapshot) return { outcome: wasEverSaved ? 'fellBack' : 'valid', snapshot };
    if (!wasEverSaved) return { outcome: 'firstLaunch' };
    return { outcome: pointer.exists ? 'damaged' : 'vanished' };
  }

  async function open(): Promise<OpenResult> {
    const result = await readCurrentGeneration().catch(async (error): Promise<OpenResult> => {
      if (error instanceof DataError) return { outcome: 'newer' };
      hasFailedToRead = true;
      return { outcome: 'unreadable', snapshot: await generations.findNewestValid() };
    });
    // An unreadable generation may be valid, so the next one must not take its slot.
    latest = result.outcome === 'unreadable' ? undefined : result.snapshot;
    return result;
  }

  async function writeGeneration(state: StoredState, generation: number): Promise<void> {
    const savedAt = clock.now().toISOString();
    const snapshot = { formatVersion: FORMAT_VERSION, generation, savedAt, state };
    if (state.device.lockEnabled) await storage.setItem(LOCK_KEY, 'on');
    // A generation in an older format stays current until its migrated successor has been decoded.
    await generations.write(snapshot, { verify: latest?.formatVersion !== FORMAT_VERSION });
    latest = snapshot;
    // The commit has succeeded, and the next one retries whatever fails here.
    await Promise.allSettled([
      slots.clear(getGenerationSlot(generation + 1)),
      marker.create(),
      state.device.lockEnabled ? Promise.resolve() : storage.removeItem(LOCK_KEY),
    ]);
  }

  async function commit(state: StoredState): Promise<void> {
    // This await also moves the validation and encoding out of the tap's task.
    const pointer = await generations.readPointer();
    if (latest?.generation === pointer.generation && shallowEqual(state, latest.state)) return;
    checkStorable(state, latest?.state);
    try {
      await writeGeneration(state, (latest ?? pointer).generation + 1);
    } catch (error) {
      await Promise.allSettled([rollbacks.deleteIncompleteSnapshots()]);
      throw error;
    }
  }

  /** Returns `undefined` if storage holds nothing that `replacement` would lose. */
  async function readReplacedData(replacement: StoredState): Promise<ReplacedData | undefined> {
    const snapshot = latest ?? (await open()).snapshot;
    if (snapshot) {
      const { state } = snapshot;
      const isUnchanged = serializeHousehold(state) === serializeHousehold(replacement);
      if (isUnchanged || isEmptyHousehold(state)) return undefined;
      return { text: encodeSnapshot(snapshot), household: state };
    }
    // A text with a valid checksum that this version cannot decode may open after an update.
    const { generation } = await generations.readPointer();
    const text = await slots.read(getGenerationSlot(generation)).catch(() => undefined);
    return text === undefined ? undefined : { text };
  }

  async function replace(state: StoredState, restoredSlot: string | undefined): Promise<void> {
    const replacedData = await readReplacedData(state);
    const pointer = await generations.readPointer();
    const rollbackSlot = replacedData && (await rollbacks.saveSnapshot(replacedData));
    try {
      await writeGeneration(state, (latest ?? pointer).generation + 1);
    } catch (error) {
      const isPointerUnchanged =
        (await generations.readPointer()).generation === pointer.generation;
      if (rollbackSlot && isPointerUnchanged) await rollbacks.clearSlot(rollbackSlot);
      throw error;
    }
    if (!rollbackSlot) return;
    // Without a free slot, the new snapshot can have overwritten `restoredSlot`.
    const obsoleteSlot = restoredSlot === rollbackSlot ? undefined : restoredSlot;
    await Promise.allSettled([rollbacks.pruneSnapshots(obsoleteSlot)]);
  }

  async function deletePreviousGenerations(): Promise<void> {
    if (!latest) return;
    const currentSlot = getGenerationSlot(latest.generation);
    await Promise.allSettled(
      GENERATION_SLOTS.filter((slot) => slot !== currentSlot).map(slots.clear),
    );
  }

  return {
    /** Reads, migrates and validates. It never writes and never rejects. */
    open: () => queue(open),
    commit: (state: StoredState) => queue(() => commit(state)),

    /**
     * Saves the stored household as a rollback snapshot, then commits `state`. A failure leaves
     * storage as it was. `restoredSlot` is the rollback slot that `state` came from, if any.
     */
    replace: (state: StoredState, restoredSlot?: string) =>
      queue(() => {
        checkStorable(state, latest?.state);
        return withErrorCode('writeFailed', () => replace(state, restoredSlot));
      }),

    /** After a reset, the replaced household must not be offered as a fallback. */
    deletePreviousGenerations: () => queue(deletePreviousGenerations),

    /** Whether the app lock was on at the last commit. A read error counts as on. */
    wasLockEnabled: () =>
      queue(() => storage.getItem(LOCK_KEY)).then(
        (value) => value !== null,
        () => true,
      ),
  };
}

export type SnapshotRepository = ReturnType<typeof createSnapshotRepository>;
