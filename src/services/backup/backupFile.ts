import { MAX_FILE_BYTES, MAX_KEY_ITERATIONS } from '../../constants/limits';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';
import { type Bytes, type Cryptography, toBytes } from '../cryptography';
import type { ReadableFile } from '../files';
import { readHousehold, readVersioned } from '../schema';
import { KEY_DERIVATION, encryptPayload, type EncryptedFile, decryptPayload } from './encryption';
import { DataError } from '../schema/DataError';
import { FORMAT, FORMAT_VERSION } from '../schema/migrations';
import { flag, integer, isRecord, oneOf, record } from '../schema/readers';
import { id as filled } from '../schema/values';

const readKind = record<{ encrypted: boolean }>({ encrypted: flag });

const readEncryptedFile = record<EncryptedFile>({
  format: filled,
  version: integer(1, FORMAT_VERSION),
  kdf: oneOf([KEY_DERIVATION]),
  iterations: integer(1, MAX_KEY_ITERATIONS),
  salt: filled,
  nonce: filled,
  payload: filled,
});

/** A backup file: encrypted when there is a passphrase, else plain. */
export async function encodeBackup(
  crypto: Cryptography,
  household: Household,
  passphrase?: string,
): Promise<Bytes> {
  const head = { format: FORMAT, version: FORMAT_VERSION, encrypted: passphrase !== undefined };
  const file =
    passphrase === undefined
      ? { ...head, payload: household }
      : await encryptPayload(crypto, head, toBytes(JSON.stringify(household)), passphrase);
  const bytes = toBytes(`${JSON.stringify(file, null, 2)}\n`);
  // A file that could not be imported again would be no backup.
  if (bytes.length > MAX_FILE_BYTES) throw new DataError('tooLarge');
  return bytes;
}

function toText(bytes: Bytes): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DataError('notText');
  }
}

function parseJson(bytes: Bytes): unknown {
  const text = toText(bytes).trim();
  if (text === '') throw new DataError('empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new DataError(text.startsWith('{') || text.includes(FORMAT) ? 'cutOff' : 'foreign');
  }
}

type OpenedBackup =
  | { household: Household; unlock?: never }
  | { household?: never; unlock(passphrase: string): Promise<Household> };

/** Reads and checks a backup file, as far as that goes without a passphrase. Throws a `DataError`. */
export async function openBackup(
  crypto: Cryptography,
  file: ReadableFile,
  settings: Settings,
): Promise<OpenedBackup> {
  if (file.size > MAX_FILE_BYTES) throw new DataError('tooLarge');
  const document = parseJson(await file.read());
  if (!isRecord(document) || document.format !== FORMAT) throw new DataError('foreign');
  const { version } = readVersioned(document);
  if (version > FORMAT_VERSION) throw new DataError('newer', version);
  if (!readKind(document).encrypted) return { household: readHousehold(document, settings) };

  if (Number(document.iterations) > MAX_KEY_ITERATIONS) throw new DataError('tooManyIterations');
  const encryptedFile = readEncryptedFile(document);
  return {
    async unlock(passphrase) {
      const payload = parseJson(await decryptPayload(crypto, encryptedFile, passphrase));
      return readHousehold({ version, payload }, settings);
    },
  };
}
