import type { Services } from '..';
import { BACKUP_TIMEOUT_MS, type DeviceBackup, readBackup } from './deviceBackups';
import type { DeviceSettings, FolderLocation } from '../../types/device';
import { OperationError, withErrorCode } from '../OperationError';
import { withTimeout } from '../timeout';

/** Returns the remembered folder while it is the selected destination. */
export const getDestinationFolder = (device: DeviceSettings): FolderLocation | undefined =>
  device.backupTarget === 'folder' ? device.backupFolder : undefined;

/** Copies `backup` to `location`, unless a file of that name is already there. */
export function copyBackupToFolder(
  services: Services,
  backup: DeviceBackup,
  location: FolderLocation,
): Promise<void> {
  async function copyFile() {
    const folder = services.folders?.open(location.uri);
    if (!folder) throw new OperationError('folderUnavailable');
    if ((await folder.list()).includes(backup.name)) return;
    await folder.write(backup.name, await readBackup(services, backup));
  }
  return services.backupQueue(() =>
    withErrorCode('folderUnavailable', () => withTimeout(copyFile(), BACKUP_TIMEOUT_MS)),
  );
}
