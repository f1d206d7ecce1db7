// Format version 1 had no limits, so stored data can exceed them. Its files carry a `limitWaiver`,
// so that every export can be imported. It is the payload's checksum, which an edit invalidates.
import { findExceededLimit } from '../../budget/householdLimits';
import type { Household } from '../../types/household';
import { type Bytes, calculateChecksum, type Cryptography } from '../cryptography';

/** A file states its `limitWaiver` within these first bytes. */
const HEADER_BYTES = 1024;

/** Returns `undefined` if `household` is within the limits. `payload` is its form in the file. */
export async function createLimitWaiver(
  crypto: Cryptography,
  household: Household,
  payload: Household | string,
): Promise<string | undefined> {
  return findExceededLimit(household) && calculateChecksum(crypto, JSON.stringify(payload));
}

/** Lets an oversized file without a waiver be refused before it is parsed. */
export const statesLimitWaiver = (bytes: Bytes): boolean =>
  new TextDecoder().decode(bytes.subarray(0, HEADER_BYTES)).includes('"limitWaiver"');

export async function verifyLimitWaiver(
  crypto: Cryptography,
  { limitWaiver, payload, version, waivedLimits }: Record<string, unknown>,
): Promise<boolean> {
  // Release 1.1.0 named the exceeded limits instead, and its files must keep opening.
  if (typeof limitWaiver !== 'string') return version === 2 && Array.isArray(waivedLimits);
  return limitWaiver === (await calculateChecksum(crypto, JSON.stringify(payload)));
}
