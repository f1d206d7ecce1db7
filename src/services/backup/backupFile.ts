import { MAX_FILE_BYTES, MAX_KEY_ITERATIONS, MAX_WAIVED_FILE_BYTES } from '../../constants/limits';
import type { Timestamp } from '../../types/calendar';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';
import { type Bytes, type Cryptography, toBytes } from '../cryptography';
import type { ReadableFile } from '../files';
import { withErrorCode } from '../OperationError';
import { readHousehold, readVersioned } from '../schema';
import { KEY_DERIVATION, encryptPayload, type EncryptedFile, decryptPayload } from './encryption';
import { DataError } from '../schema/DataError';
import { assertTableLengths, assertWithinLimits } from '../schema/fileLimits';
import { createLimitWaiver, statesLimitWaiver, verifyLimitWaiver } from '../schema/limitWaiver';
import { FORMAT, FORMAT_VERSION } from '../schema/migrations';
import { flag, integer, isRecord, oneOf, optional, record } from '../schema/readers';
import { id as nonEmptyText, timestamp } from '../schema/values';

const readHeader = record<{ encrypted: boolean; savedAt?: Timestamp }>({
  encrypted: flag,
  savedAt: optional(timestamp),
});

const readEncryptedFile = record<EncryptedFile>({
  format: nonEmptyText,
  version: integer(1, FORMAT_VERSION),
  kdf: oneOf([KEY_DERIVATION]),
  iterations: integer(1, MAX_KEY_ITERATIONS),
  salt: nonEmptyText,
  nonce: nonEmptyText,
  payload: nonEmptyText,
});

/**
 * Returns a backup file, which is encrypted if `passphrase` is given. It throws a `DataError` if the
 * file exceeds `MAX_WAIVED_FILE_BYTES`, because it could not be imported.
 */
export async function encodeBackup(
  crypto: Cryptography,
  household: Household,
  passphrase?: string,
  savedAt?: Timestamp,
): Promise<Bytes> {
  const encrypted = passphrase !== undefined;
  const header = { format: FORMAT, version: FORMAT_VERSION, encrypted, savedAt };
  const { payload, ...fields } = encrypted
    ? await encryptPayload(crypto, header, toBytes(JSON.stringify(household)), passphrase)
    : { ...header, payload: household };
  const limitWaiver = await createLimitWaiver(crypto, household, payload);
  const file = { ...fields, limitWaiver, payload };
  const indented = toBytes(`${JSON.stringify(file, null, 2)}\n`);
  // Indentation can double the size, which must not make a file too large to import.
  const bytes = indented.length <= MAX_FILE_BYTES ? indented : toBytes(JSON.stringify(file));
  if (bytes.length > MAX_WAIVED_FILE_BYTES) throw new DataError('tooLarge');
  return bytes;
}

function decodeUtf8(bytes: Bytes): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DataError('notText');
  }
}

function parseJson(bytes: Bytes): unknown {
  const text = decodeUtf8(bytes).trim();
  if (text === '') throw new DataError('empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new DataError(text.startsWith('{') || text.includes(FORMAT) ? 'cutOff' : 'foreign');
  }
}

/** `savedAt` is undefined if the file does not state it, as in format version 1. */
type OpenedBackup = { savedAt?: Timestamp } & (
  | { household: Household; unlock?: never }
  | { household?: never; unlock(passphrase: string): Promise<Household> }
);

/**
 * Reads and validates `file`, as far as possible without a passphrase. It throws a `DataError` for
 * invalid content, and a `LimitError` for a household that exceeds a limit.
 */
export async function openBackup(
  crypto: Cryptography,
  file: ReadableFile,
  settings: Settings,
): Promise<OpenedBackup> {
  if (file.size > MAX_WAIVED_FILE_BYTES) throw new DataError('tooLarge');
  const bytes = await withErrorCode('fileUnreadable', () => file.read());
  const isOversized = bytes.length > MAX_FILE_BYTES;
  if (isOversized && !statesLimitWaiver(bytes)) throw new DataError('tooLarge');

  const document = parseJson(bytes);
  if (!isRecord(document) || document.format !== FORMAT) throw new DataError('foreign');
  const { version, payload } = readVersioned(document);
  if (version > FORMAT_VERSION) throw new DataError('newer', version);
  const { encrypted, savedAt } = readHeader(document);
  if (payload === undefined || payload === null) throw new DataError('noPayload');
  const hasWaiver = await verifyLimitWaiver(crypto, document);
  if (isOversized && !hasWaiver) throw new DataError('tooLarge');

  function readPayload(tables: unknown): Household {
    if (!isRecord(tables)) throw new DataError('invalid', tables, ['payload']);
    if (!hasWaiver) assertTableLengths(tables);
    const household = readHousehold({ version, payload: tables }, settings);
    if (!hasWaiver) assertWithinLimits(household);
    return household;
  }

  if (!encrypted) return { savedAt, household: readPayload(payload) };
  if (Number(document.iterations) > MAX_KEY_ITERATIONS) throw new DataError('tooManyIterations');
  const encryptedFile = readEncryptedFile(document);
  return {
    savedAt,
    unlock: async (passphrase) =>
      readPayload(parseJson(await decryptPayload(crypto, encryptedFile, passphrase))),
  };
}
