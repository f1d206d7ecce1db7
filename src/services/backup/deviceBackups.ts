import type { Services } from '..';
import { encodeBackup } from './backupFile';
import { localDay } from '../../budget/calendar';
import { ascending } from '../../budget/collections';
import type { Timestamp } from '../../types/calendar';
import type { Household, StoredState } from '../../types/household';
import { createSnapshotRepository } from '../storage/snapshotRepository';

export const AUTOMATIC_BACKUPS_KEPT = 14;

const NAME = /^monthroom-(manual|automatic)-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3}Z)\.json$/;

export interface DeviceBackup {
  name: string;
  kind: 'manual' | 'automatic';
  madeAt: Timestamp;
}

/** The backups on the device, newest first. */
export async function listBackups({ backupFolder }: Services): Promise<DeviceBackup[]> {
  const backups = (await backupFolder.list()).flatMap((name): DeviceBackup[] => {
    const [, kind, hour, minute, second, rest] = NAME.exec(name) ?? [];
    const madeAt = `${hour}:${minute}:${second}.${rest}`;
    return kind === 'manual' || kind === 'automatic' ? [{ name, kind, madeAt }] : [];
  });
  return backups.sort((a, b) => ascending(b.madeAt, a.madeAt));
}

async function writeBackup(
  { clock, crypto, backupFolder }: Services,
  kind: DeviceBackup['kind'],
  household: Household,
  passphrase: string,
): Promise<DeviceBackup> {
  const madeAt = clock.now().toISOString();
  const name = `monthroom-${kind}-${madeAt.replace(/[:.]/g, '-')}.json`;
  await backupFolder.write(name, await encodeBackup(crypto, household, passphrase));
  return { name, kind, madeAt };
}

export function makeManualBackup(services: Services, household: Household, passphrase: string) {
  return services.queue(() => writeBackup(services, 'manual', household, passphrase));
}

/** Makes today's automatic backup, if they are on and it has not been made yet. */
export function makeDueBackup(services: Services, { device, ...household }: StoredState) {
  return services.queue(async () => {
    if (!device.autoBackup || !device.proOwned) return;
    const today = localDay(services.clock.now());
    const earlier = (await listBackups(services)).filter(({ kind }) => kind === 'automatic');
    if (earlier.some(({ madeAt }) => localDay(new Date(madeAt)) === today)) return;

    const passphrase = await services.passphrase.get();
    if (passphrase === null) throw new Error('The passphrase is gone from secure storage.');
    await writeBackup(services, 'automatic', household, passphrase);
    for (const { name } of earlier.slice(AUTOMATIC_BACKUPS_KEPT - 1)) {
      await services.backupFolder.remove(name);
    }
  });
}

/** The background task. It only reads the stored household, so it is safe beside a running app. */
export async function backUpInBackground(services: Services): Promise<void> {
  const { outcome, snapshot } = await createSnapshotRepository(services).open();
  if (outcome === 'valid') await makeDueBackup(services, snapshot.state);
}

/** Offers a backup to the cloud drive. False means that it is on the device alone. */
export async function offerToCloud({ backupFolder, cloudDrive }: Services, name: string) {
  try {
    await cloudDrive.write(name, await (await backupFolder.open(name)).read());
    return true;
  } catch {
    return false;
  }
}
