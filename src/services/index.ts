import type { Billing } from './billing';
import type { Cryptography } from './cryptography';
import type { Feedback } from './feedback';
import type {
  BackupFolder,
  BackupSchedule,
  BackupTarget,
  FileExchange,
  FolderAccess,
  SecretStore,
} from './files';
import type { Authenticator, ScreenGuard } from './lock';
import type { Notifier } from './notifier';
import type { Queue } from './queue';
import type { DataMarker, KeyValueStorage } from './storage/interfaces';
import type { DeviceLocale } from '../types/locale';
import type { Settings } from '../types/settings';

/** The native window around the app. */
export interface AppWindow {
  hideSplash(): void;
  /** Colours what the app does not draw itself, such as the area behind the keyboard. */
  setBackground(color: string): void;
  /** Applies the app's appearance to the system's bars, pickers and dialogs. */
  setAppearance(appearance: Settings['appearance'], scheme: 'light' | 'dark'): void;
}

/** Everything that the app needs from the world around it. An entry point hands these in. */
export interface Services {
  appVersion: string;
  appWindow: AppWindow;
  feedback: Feedback;
  clock: { now(): Date };
  locale: DeviceLocale;
  newId(): string;

  /** Serialises all access to `storage`, the background task's too. */
  queue: Queue;
  storage: KeyValueStorage;
  marker: DataMarker;
  crypto: Cryptography;

  files: FileExchange;
  /** Serialises daily backups. It is separate from `queue`, so that a backup never delays a save. */
  backupQueue: Queue;
  backupFolder: BackupFolder;
  /** Undefined where the share sheet already offers saving to a folder. */
  folders?: FolderAccess;
  cloudDrive: BackupTarget;
  backupSchedule: BackupSchedule;
  passphrase: SecretStore;

  notifier: Notifier;
  authenticator: Authenticator;
  screenGuard: ScreenGuard;
  /** Without a store, Pro cannot be bought or restored. */
  billing?: Billing;
}
