import type { Services } from '..';
import { encodeBackup } from './backupFile';
import { compareText } from '../../budget/collections';
import type { Timestamp } from '../../types/calendar';
import type { Household } from '../../types/household';
import { withErrorCode } from '../OperationError';
import { withTimeout } from '../timeout';

export const BACKUP_TIMEOUT_MS = 60_000;

const NAME_PATTERN =
  /^monthroom-(manual|automatic)-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3}Z)\.json$/;

export interface DeviceBackup {
  name: string;
  kind: 'manual' | 'automatic';
  createdAt: Timestamp;
  /** `createdAt` is after the current time, so the clock was wrong then or is wrong now. */
  isFutureDated: boolean;
}

/** Returns the backups on the device, newest first, followed by the future-dated ones. */
export async function listBackups({ backupFolder, clock }: Services): Promise<DeviceBackup[]> {
  const names = await backupFolder.list();
  const now = clock.now().toISOString();
  const backups = names.flatMap((name): DeviceBackup[] => {
    const [, kind, dayAndHour, minute, second, millisecond] = NAME_PATTERN.exec(name) ?? [];
    if (kind !== 'manual' && kind !== 'automatic') return [];
    const createdAt = `${dayAndHour}:${minute}:${second}.${millisecond}`;
    return [{ name, kind, createdAt, isFutureDated: createdAt > now }];
  });
  return backups.sort(
    (a, b) =>
      Number(a.isFutureDated) - Number(b.isFutureDated) || compareText(b.createdAt, a.createdAt),
  );
}

/** Encrypts `household` into a file on the device. It does not use the write queue. */
export async function createBackup(
  { clock, crypto, backupFolder }: Services,
  kind: DeviceBackup['kind'],
  household: Household,
  passphrase: string,
): Promise<DeviceBackup> {
  const createdAt = clock.now().toISOString();
  const name = `monthroom-${kind}-${createdAt.replace(/[:.]/g, '-')}.json`;
  const bytes = await withTimeout(
    encodeBackup(crypto, household, passphrase, createdAt),
    BACKUP_TIMEOUT_MS,
  );
  await withErrorCode('writeFailed', () =>
    withTimeout(backupFolder.write(name, bytes), BACKUP_TIMEOUT_MS),
  );
  return { name, kind, createdAt, isFutureDated: false };
}

export const readBackup = ({ backupFolder }: Services, { name }: DeviceBackup) =>
  withErrorCode('fileUnreadable', async () => (await backupFolder.open(name)).read());

export const deleteBackup = ({ backupFolder }: Services, { name }: DeviceBackup) =>
  withErrorCode('deleteFailed', () => backupFolder.remove(name));
