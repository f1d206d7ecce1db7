import { createGenerations, GENERATION_SLOTS, getGenerationSlot } from './generations';
import { ROLLBACK_SLOTS, type StorageServices } from './rollbackRepository';
import { createSlots } from './slots';
import { encodeSnapshot } from './snapshot';
import { MAX_FILE_BYTES } from '../../constants/limits';
import { type Bytes, toBytes } from '../cryptography';
import { createLimitWaiver } from '../schema/limitWaiver';

async function readRawTexts({ storage, crypto }: StorageServices, slotNames: string[]) {
  const slots = createSlots(storage, crypto);
  const texts = await Promise.all(slotNames.map((slot) => slots.readRaw(slot).catch(() => '')));
  return texts.filter((text) => text !== '');
}

/** Returns those of `texts`, in order, that fit into a JSON array of `availableBytes`. */
function selectFittingTexts(texts: string[], availableBytes: number): string[] {
  const selected: string[] = [];
  let remainingBytes = availableBytes;
  for (const text of texts) {
    const byteCount = toBytes(`${JSON.stringify(text)},`).length;
    if (byteCount > remainingBytes) continue;
    selected.push(text);
    remainingBytes -= byteCount;
  }
  return selected;
}

/**
 * Returns a plain backup of the newest valid generation, with the other slots' unverified texts
 * under `raw` as far as `MAX_FILE_BYTES` allows. Without a valid generation it has only `raw`.
 * Returns `undefined` if nothing can be read.
 */
export function createRescueFile(services: StorageServices): Promise<Bytes | undefined> {
  return services.queue(async () => {
    const snapshot = await createGenerations(services).findNewestValid();
    if (!snapshot) {
      const raw = await readRawTexts(services, [...GENERATION_SLOTS, ...ROLLBACK_SLOTS]);
      return raw.length > 0 ? toBytes(JSON.stringify({ raw })) : undefined;
    }
    // The following generation is first, because it can hold changes that `snapshot` lacks.
    const otherSlots = [1, 2].map((offset) => getGenerationSlot(snapshot.generation + offset));
    const texts = await readRawTexts(services, [...otherSlots, ...ROLLBACK_SLOTS]);
    const { device, ...household } = snapshot.state;
    const limitWaiver = await createLimitWaiver(services.crypto, household, household);
    const encodeFile = (raw: string[]) => toBytes(encodeSnapshot(snapshot, { limitWaiver, raw }));
    return encodeFile(selectFittingTexts(texts, MAX_FILE_BYTES - encodeFile([]).length));
  });
}
