import type { Day, Timestamp } from './calendar';
import type { CategorySort } from './category';
import type { ItemSort } from './item';

export const BACKUP_DESTINATIONS = ['device', 'cloud', 'folder'] as const;
export type BackupDestination = (typeof BACKUP_DESTINATIONS)[number];

/** A folder outside the app to which the user has granted access. */
export interface FolderLocation {
  uri: string;
  /** Empty if the folder's provider has only an id for it. */
  name: string;
  /** The last daily backup copied there, so that a resume need not list the folder. */
  dailyBackupName?: string;
}

/** The settings that belong to this phone and are never exported or imported. */
export interface DeviceSettings {
  onboarded: boolean;
  lockEnabled: boolean;
  proOwned: boolean;
  autoBackup: boolean;
  backupTarget: BackupDestination;
  backupFolder?: FolderLocation;
  /** The creation time of the newest backup or export of this household that has left the app. */
  externalCopyAt?: Timestamp;
  /** The day of the first change or replacement that no external copy contains. */
  uncopiedSince?: Day;
  lastChangedOn?: Day;
  backupReminderSnoozedOn?: Day;
  categorySort?: CategorySort;
  itemSort?: ItemSort;
}
