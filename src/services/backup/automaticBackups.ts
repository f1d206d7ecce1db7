import type { Services } from '..';
import { createBackup, deleteBackup, type DeviceBackup, listBackups } from './deviceBackups';
import { copyBackupToFolder, getDestinationFolder } from './externalFolder';
import { getLocalDay } from '../../budget/calendar';
import { isEmptyHousehold } from '../../budget/emptyHousehold';
import type { StoredState } from '../../types/household';
import { OperationError, withErrorCode } from '../OperationError';
import { createSnapshotRepository } from '../storage/snapshotRepository';

export const MAX_AUTOMATIC_BACKUPS = 14;

/** Future-dated backups are excluded, so they neither count towards the limit nor get pruned. */
async function listAutomaticBackups(services: Services): Promise<DeviceBackup[]> {
  const backups = await listBackups(services);
  return backups.filter(({ kind, isFutureDated }) => kind === 'automatic' && !isFutureDated);
}

/** Creates an automatic backup, then deletes those beyond `MAX_AUTOMATIC_BACKUPS`. */
export async function createAutomaticBackup(
  services: Services,
  { device, ...household }: StoredState,
  passphrase: string,
): Promise<DeviceBackup> {
  const backup = await createBackup(services, 'automatic', household, passphrase);
  const expiredBackups = (await listAutomaticBackups(services)).slice(MAX_AUTOMATIC_BACKUPS);
  const location = getDestinationFolder(device);
  const folder = location && services.folders?.open(location.uri);
  // The folder may hold another phone's backups, so only the names that expire here are removed.
  for (const { name } of expiredBackups) folder?.remove(name).catch(() => undefined);
  await Promise.allSettled(expiredBackups.map((expired) => deleteBackup(services, expired)));
  return backup;
}

/**
 * Returns today's automatic backup, and creates it if there is none. Returns `undefined` if they
 * are off, or if the household is empty, whose backups would only displace useful ones.
 */
export function ensureDailyBackup(services: Services, state: StoredState) {
  return services.backupQueue(async (): Promise<DeviceBackup | undefined> => {
    if (!state.device.autoBackup || !state.device.proOwned) return undefined;
    const [newest] = await listAutomaticBackups(services);
    const today = getLocalDay(services.clock.now());
    if (newest && getLocalDay(new Date(newest.createdAt)) === today) return newest;
    if (isEmptyHousehold(state)) return undefined;

    const passphrase = await withErrorCode('passphraseUnavailable', () =>
      services.passphrase.get(),
    );
    if (passphrase === null) throw new OperationError('passphraseUnavailable');
    return createAutomaticBackup(services, state, passphrase);
  });
}

/** The background task. It only reads the stored household, so it is safe beside a running app. */
export async function runBackgroundBackup(services: Services): Promise<void> {
  const { outcome, snapshot } = await createSnapshotRepository(services).open();
  if (outcome !== 'valid') return;
  const startedAt = services.clock.now().toISOString();
  const backup = await ensureDailyBackup(services, snapshot.state);
  const location = getDestinationFolder(snapshot.state.device);
  // The task cannot record a copy, so it copies only a new backup. The next launch retries a failure.
  if (backup && location && backup.createdAt >= startedAt) {
    await copyBackupToFolder(services, backup, location);
  }
}
