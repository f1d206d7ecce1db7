import { calculateChecksum, type Cryptography } from '../cryptography';
import type { KeyValueStorage } from './interfaces';

/** At most 768 KB as UTF-8. Android cannot read back a row of about 2 MB. */
const CHUNK_LENGTH = 256 * 1024;
const MANIFEST_PATTERN = /^(\d{1,4}) (\S+)$/;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair cannot be encoded as UTF-8.
    const splitsPair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (splitsPair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export const getSlotKey = (slot: string, part: number | 'manifest' | 'summary') =>
  `monthroom/${slot}/${part}`;

/** A slot stores a text of any length as chunks, with a manifest of their count and checksum. */
export function createSlots(storage: KeyValueStorage, crypto: Cryptography) {
  async function countChunks(slot: string): Promise<number> {
    let count = 0;
    while ((await storage.getItem(getSlotKey(slot, count))) !== null) count += 1;
    return count;
  }

  /** If the manifest is missing or corrupt, `checksum` is undefined and the chunks are counted. */
  async function readManifest(slot: string) {
    const manifest = await storage.getItem(getSlotKey(slot, 'manifest'));
    const [, count, checksum] = MANIFEST_PATTERN.exec(manifest ?? '') ?? [];
    const chunkCount = count === undefined ? await countChunks(slot) : Number(count);
    return { exists: manifest !== null, chunkCount, checksum };
  }

  async function readChunks(slot: string, chunkCount: number): Promise<string> {
    let text = '';
    for (let index = 0; index < chunkCount; index += 1) {
      text += (await storage.getItem(getSlotKey(slot, index))) ?? '';
    }
    return text;
  }

  async function clear(slot: string): Promise<void> {
    const { exists, chunkCount } = await readManifest(slot);
    for (let index = chunkCount - 1; index >= 0; index -= 1) {
      await storage.removeItem(getSlotKey(slot, index));
    }
    if (exists) await storage.removeItem(getSlotKey(slot, 'manifest'));
  }

  return {
    clear,

    /** Returns the slot's chunks without verifying them. */
    readRaw: async (slot: string) => readChunks(slot, (await readManifest(slot)).chunkCount),

    /** Returns `undefined` if the slot is empty or its checksum does not match. */
    async read(slot: string): Promise<string | undefined> {
      const { chunkCount, checksum } = await readManifest(slot);
      if (!checksum) return undefined;
      const text = await readChunks(slot, chunkCount);
      return (await calculateChecksum(crypto, text)) === checksum ? text : undefined;
    },

    /** A failed write clears the slot, so that its partial chunks use no space. */
    async write(slot: string, text: string): Promise<void> {
      const chunks = splitIntoChunks(text);
      const manifest = `${chunks.length} ${await calculateChecksum(crypto, text)}`;
      await clear(slot);
      try {
        // The manifest is first, so that `clear` finds the chunks of an interrupted write.
        await storage.setItem(getSlotKey(slot, 'manifest'), manifest);
        for (const [index, chunk] of chunks.entries()) {
          await storage.setItem(getSlotKey(slot, index), chunk);
        }
      } catch (error) {
        await Promise.allSettled([clear(slot)]);
        throw error;
      }
    },
  };
}
