import { fromByteArray } from 'base64-js';

export type Bytes = Uint8Array<ArrayBuffer>;

/** The part of Web Crypto that the app uses. */
export interface Cryptography {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt' | 'digest'>;
  getRandomValues(bytes: Bytes): Bytes;
}

export const toBytes = (text: string): Bytes => new TextEncoder().encode(text);

/** The SHA-256 of `text`, in base64. */
export async function calculateChecksum({ subtle }: Cryptography, text: string): Promise<string> {
  return fromByteArray(new Uint8Array(await subtle.digest('SHA-256', toBytes(text))));
}
