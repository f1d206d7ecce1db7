import { fromByteArray } from 'base64-js';

import { type Cryptography, toBytes } from '../cryptography';
import type { KeyValueStorage } from './interfaces';

/** At most 768 KB as UTF-8. Android cannot read back a row of about 2 MB. */
const CHUNK_LENGTH = 256 * 1024;
const MANIFEST = /^(\d{1,4}) (\S+)$/;

function toChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive being stored as UTF-8.
    const splitsPair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH - (splitsPair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Named places for a text of any length: chunks, and a manifest with their count and checksum. */
export function createSlots(storage: KeyValueStorage, crypto: Cryptography) {
  const keyOf = (slot: string, part: number | 'manifest') => `monthroom/${slot}/${part}`;

  const checksumOf = async (text: string) =>
    fromByteArray(new Uint8Array(await crypto.subtle.digest('SHA-256', toBytes(text))));

  async function readManifest(slot: string) {
    const stored = await storage.getItem(keyOf(slot, 'manifest'));
    const [, count = 0, checksum] = MANIFEST.exec(stored ?? '') ?? [];
    return { exists: stored !== null, count: Number(count), checksum };
  }

  /** Whatever the slot holds, whole or not. */
  async function readRaw(slot: string): Promise<string> {
    const { count } = await readManifest(slot);
    let text = '';
    for (let at = 0; !count || at < count; at += 1) {
      const chunk = await storage.getItem(keyOf(slot, at));
      if (chunk === null && !count) break;
      text += chunk ?? '';
    }
    return text;
  }

  async function clear(slot: string): Promise<void> {
    const { exists, count } = await readManifest(slot);
    for (let at = count - 1; at >= 0; at -= 1) await storage.removeItem(keyOf(slot, at));
    if (exists) await storage.removeItem(keyOf(slot, 'manifest'));
  }

  return {
    readRaw,
    clear,

    /** The slot's text, if it is exactly as it was written. */
    async read(slot: string): Promise<string | undefined> {
      const { checksum } = await readManifest(slot);
      if (!checksum) return undefined;
      const text = await readRaw(slot);
      return (await checksumOf(text)) === checksum ? text : undefined;
    },

    /** The manifest goes first, so that the chunks of a write that was cut short can be found. */
    async write(slot: string, text: string): Promise<void> {
      const chunks = toChunks(text);
      await clear(slot);
      await storage.setItem(keyOf(slot, 'manifest'), `${chunks.length} ${await checksumOf(text)}`);
      for (const [at, chunk] of chunks.entries()) await storage.setItem(keyOf(slot, at), chunk);
    },
  };
}
