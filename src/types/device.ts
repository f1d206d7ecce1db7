import type { Timestamp } from './calendar';

export const BACKUP_TARGETS = ['device', 'cloud'] as const;

export const SHELVES = ['a', 'b'] as const;
export type Shelf = (typeof SHELVES)[number];

export interface LastImport {
  at: Timestamp;
  /** Where the household that was replaced is kept. */
  shelf: Shelf;
  /** Once undone, the shelf holds the imported household, with any changes made to it. */
  undone: boolean;
}

/** The settings that belong to this phone and are never exported or imported. */
export interface DeviceSettings {
  onboarded: boolean;
  lockEnabled: boolean;
  proOwned: boolean;
  autoBackup: boolean;
  backupTarget: (typeof BACKUP_TARGETS)[number];
  lastBackupAt?: Timestamp;
  lastImport?: LastImport;
}
