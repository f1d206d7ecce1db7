import { flag, oneOf, optional, record } from './readers';
import { timestamp } from './values';
import { BACKUP_TARGETS, type DeviceSettings, type LastImport, SHELVES } from '../../types/device';

export const readDeviceSettings = record<DeviceSettings>({
  onboarded: flag,
  lockEnabled: flag,
  proOwned: flag,
  autoBackup: flag,
  backupTarget: oneOf(BACKUP_TARGETS),
  lastBackupAt: optional(timestamp),
  lastImport: optional(record<LastImport>({ at: timestamp, shelf: oneOf(SHELVES), undone: flag })),
});
