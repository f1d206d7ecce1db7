import { fromByteArray, toByteArray } from 'base64-js';

import { type Bytes, type Cryptography, toBytes } from '../cryptography';
import { DataError } from '../schema/DataError';

export const KEY_DERIVATION = 'PBKDF2-SHA256';
const ITERATIONS = 600_000;
const SALT_BYTES = 16;
const NONCE_BYTES = 12;
const KEY_BITS = 256;

interface Header {
  format: string;
  version: number;
  kdf: typeof KEY_DERIVATION;
  iterations: number;
  salt: string;
  nonce: string;
}

export interface EncryptedFile extends Header {
  /** The ciphertext followed by its tag, in base64. */
  payload: string;
}

/** Undoes iOS's smart punctuation, which applies only while a passphrase is shown. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFC')
    .replace(/[‘’‚‹›]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/—/g, '--');
}

async function applyCipher(
  direction: 'encrypt' | 'decrypt',
  { subtle }: Cryptography,
  { format, version, kdf, iterations, salt, nonce }: Header,
  passphrase: string,
  data: Bytes,
): Promise<Bytes> {
  const secret = await subtle.importKey('raw', toBytes(passphrase), 'PBKDF2', false, [
    'deriveBits',
  ]);
  const derivation = { name: 'PBKDF2', hash: 'SHA-256', salt: fromBase64(salt), iterations };
  const bits = await subtle.deriveBits(derivation, secret, KEY_BITS);
  const key = await subtle.importKey('raw', bits, 'AES-GCM', false, [direction]);

  const additionalData = toBytes([format, version, kdf, iterations, salt, nonce].join('|'));
  const cipher = { name: 'AES-GCM', iv: fromBase64(nonce), additionalData };
  return new Uint8Array(await subtle[direction](cipher, key, data));
}

const fromBase64 = (text: string): Bytes => new Uint8Array(toByteArray(text));

export async function encryptPayload(
  crypto: Cryptography,
  file: Pick<Header, 'format' | 'version'>,
  plaintext: Bytes,
  passphrase: string,
): Promise<EncryptedFile> {
  const createRandomBase64 = (length: number) =>
    fromByteArray(crypto.getRandomValues(new Uint8Array(length)));
  const header: Header = {
    ...file,
    kdf: KEY_DERIVATION,
    iterations: ITERATIONS,
    salt: createRandomBase64(SALT_BYTES),
    nonce: createRandomBase64(NONCE_BYTES),
  };
  const normalized = normalizePassphrase(passphrase);
  const ciphertext = await applyCipher('encrypt', crypto, header, normalized, plaintext);
  return { ...header, payload: fromByteArray(ciphertext) };
}

export async function decryptPayload(
  crypto: Cryptography,
  file: EncryptedFile,
  passphrase: string,
) {
  // The key of a file from 1.1.1 or earlier derives from the punctuation as it was typed.
  for (const candidate of new Set([normalizePassphrase(passphrase), passphrase.normalize('NFC')])) {
    try {
      return await applyCipher('decrypt', crypto, file, candidate, fromBase64(file.payload));
    } catch {
      // The cipher cannot tell a wrong key from changed bytes, and each library names that differently.
    }
  }
  throw new DataError('wrongPassphrase');
}
