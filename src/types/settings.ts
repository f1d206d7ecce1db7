import type { Timestamp } from './calendar';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The settings that travel with the household in a backup. */
export interface Settings {
  themeId: string;
  appearance: (typeof APPEARANCES)[number];
  language: Language;
  /** An ISO 4217 code. It labels amounts and converts nothing. */
  currency: string;
  reminderHour: number;
}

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
