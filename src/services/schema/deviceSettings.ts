import { flag, oneOf, optional, record, text } from './readers';
import { day, timestamp } from './values';
import { CATEGORY_SORTS } from '../../types/category';
import { BACKUP_DESTINATIONS, type DeviceSettings, type FolderLocation } from '../../types/device';
import { ITEM_SORTS } from '../../types/item';

const anyText = text(() => true);

/** Reads every format version. Version 1's `lastBackupAt` and `lastImport` are derived instead. */
export const readDeviceSettings = record<DeviceSettings>({
  onboarded: flag,
  lockEnabled: flag,
  proOwned: flag,
  autoBackup: flag,
  backupTarget: oneOf(BACKUP_DESTINATIONS),
  backupFolder: optional(
    record<FolderLocation>({ uri: anyText, name: anyText, dailyBackupName: optional(anyText) }),
  ),
  externalCopyAt: optional(timestamp),
  uncopiedSince: optional(day),
  lastChangedOn: optional(day),
  backupReminderSnoozedOn: optional(day),
  categorySort: optional(oneOf(CATEGORY_SORTS)),
  itemSort: optional(oneOf(ITEM_SORTS)),
});
