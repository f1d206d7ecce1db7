export type Bytes = Uint8Array<ArrayBuffer>;

/** The part of Web Crypto that the app uses. */
export interface Cryptography {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt' | 'digest'>;
  getRandomValues(bytes: Bytes): Bytes;
}

export const toBytes = (text: string): Bytes => new TextEncoder().encode(text);
