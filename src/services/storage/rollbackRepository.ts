import type { Services } from '..';
import { createSlots, getSlotKey } from './slots';
import { decodeSnapshot, type Snapshot } from './snapshot';
import { compareText } from '../../budget/collections';
import { isEmptyHousehold } from '../../budget/emptyHousehold';
import type { Timestamp } from '../../types/calendar';
import type { Household } from '../../types/household';
import { OperationError, withErrorCode } from '../OperationError';
import { integer, list, optional, record, text as textReader } from '../schema/readers';
import { timestamp } from '../schema/values';

export const MAX_ROLLBACK_SNAPSHOTS = 5;
const SUMMARY_NAME_COUNT = 3;

/**
 * One more than `MAX_ROLLBACK_SNAPSHOTS`, because the oldest is deleted only after a replacement
 * has succeeded. Format version 1 wrote the first two, without summaries.
 */
export const ROLLBACK_SLOTS = ['a', 'b', 'c', 'd', 'e', 'f'].map((letter) => `shelf-${letter}`);

export type StorageServices = Pick<Services, 'storage' | 'marker' | 'crypto' | 'queue' | 'clock'>;

/** Stored beside a snapshot, so that listing does not decode five households. */
interface RollbackSummary {
  /** Orders the snapshots independently of the clock. */
  sequence: number;
  replacedAt: Timestamp;
  /** Undefined if this version of the app could not decode the snapshot. */
  itemCount?: number;
  firstItemNames: string[];
}

export interface RollbackSnapshot extends RollbackSummary {
  slot: string;
}

/** The stored text that a replacement supersedes, with its household if it can be decoded. */
export interface ReplacedData {
  text: string;
  household?: Household;
}

const readSummary = record<RollbackSummary>({
  sequence: integer(0, Number.MAX_SAFE_INTEGER),
  replacedAt: timestamp,
  itemCount: optional(integer(0, Number.MAX_SAFE_INTEGER)),
  firstItemNames: list(textReader(() => true)),
});

function summarizeItems(household: Household | undefined) {
  const items = household?.recurringItems;
  const firstItemNames = items?.slice(0, SUMMARY_NAME_COUNT).map(({ name }) => name) ?? [];
  return { itemCount: items?.length, firstItemNames };
}

/** Returns `undefined` if `text` is absent or `decode` throws. */
function tryDecode<Value>(text: string | null | undefined, decode: (text: string) => Value) {
  try {
    return text ? decode(text) : undefined;
  } catch {
    return undefined;
  }
}

/** Stores the households that imports, restores and resets have replaced. */
export function createRollbackRepository({ storage, crypto, queue, clock }: StorageServices) {
  const slots = createSlots(storage, crypto);

  /** Returns `undefined` if `slot` is unused, incomplete or holds an empty household. */
  async function inspectSlot(slot: string): Promise<RollbackSnapshot | undefined> {
    const summaryText = await storage.getItem(getSlotKey(slot, 'summary'));
    const summary = tryDecode(summaryText, (json) => readSummary(JSON.parse(json)));
    if (summary) return { ...summary, slot };

    const snapshot = tryDecode(await slots.read(slot), decodeSnapshot);
    if (!snapshot || isEmptyHousehold(snapshot.state)) return undefined;
    return { slot, sequence: 0, replacedAt: snapshot.savedAt, ...summarizeItems(snapshot.state) };
  }

  /** `snapshots` are newest first. A slot whose read fails is in neither list, so it is kept. */
  async function inspectSlots() {
    const snapshots: RollbackSnapshot[] = [];
    const freeSlots: string[] = [];
    await Promise.allSettled(
      ROLLBACK_SLOTS.map(async (slot) => {
        const snapshot = await inspectSlot(slot);
        if (snapshot) snapshots.push(snapshot);
        else freeSlots.push(slot);
      }),
    );
    snapshots.sort((a, b) => b.sequence - a.sequence || compareText(b.replacedAt, a.replacedAt));
    return { snapshots, freeSlots };
  }

  async function clearSlot(slot: string): Promise<void> {
    await storage.removeItem(getSlotKey(slot, 'summary'));
    await slots.clear(slot);
  }

  async function readSnapshot(slot: string): Promise<Snapshot> {
    const text = await withErrorCode('snapshotUnreadable', () => slots.read(slot));
    if (text === undefined) throw new OperationError('snapshotDamaged');
    return decodeSnapshot(text);
  }

  /** Returns the slot that it wrote. On failure that slot is left empty. */
  async function saveSnapshot({ text, household }: ReplacedData): Promise<string> {
    const { snapshots, freeSlots } = await inspectSlots();
    const slot = freeSlots[0] ?? snapshots.at(-1)?.slot;
    if (!slot) throw new OperationError('snapshotUnreadable');
    const summary: RollbackSummary = {
      sequence: (snapshots[0]?.sequence ?? 0) + 1,
      replacedAt: clock.now().toISOString(),
      ...summarizeItems(household),
    };

    await clearSlot(slot);
    try {
      await slots.write(slot, text);
      if ((await slots.read(slot)) !== text) throw new Error(`Slot ${slot} failed verification.`);
      await storage.setItem(getSlotKey(slot, 'summary'), JSON.stringify(summary));
    } catch (error) {
      await clearSlot(slot);
      throw error;
    }
    return slot;
  }

  /**
   * Deletes `restoredSlot`, then the oldest beyond the limit. Its data is now current, so the next
   * replacement would store it a second time and displace another household.
   */
  async function pruneSnapshots(restoredSlot: string | undefined): Promise<void> {
    if (restoredSlot) await clearSlot(restoredSlot);
    const { snapshots } = await inspectSlots();
    for (const { slot } of snapshots.slice(MAX_ROLLBACK_SNAPSHOTS)) await clearSlot(slot);
  }

  /** Frees the chunks of snapshots whose write was interrupted. */
  async function deleteIncompleteSnapshots(): Promise<void> {
    for (const slot of (await inspectSlots()).freeSlots) await slots.clear(slot);
  }

  return {
    list: () => queue(async () => (await inspectSlots()).snapshots),
    read: (slot: string) => queue(() => readSnapshot(slot)),
    remove: (slot: string) => queue(() => withErrorCode('deleteFailed', () => clearSlot(slot))),
    /** For a caller that is already running as a task of `queue`. */
    unqueued: { saveSnapshot, pruneSnapshots, deleteIncompleteSnapshots, clearSlot },
  };
}
