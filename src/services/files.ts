import type { Bytes } from './cryptography';
import type { FolderLocation } from '../types/device';

/** A file whose size is known before it is read, so that a huge one is refused at once. */
export interface ReadableFile {
  size: number;
  read(): Promise<Bytes>;
}

/** Files that the user brings or takes away. */
export interface FileExchange {
  /** Gives nothing when the user cancels. */
  pick(): Promise<ReadableFile | undefined>;
  /** Hands a file to the share sheet, which never tells whether it was saved. */
  share(name: string, bytes: Bytes): Promise<void>;
  /** Removes the temporary copies that picking and sharing left behind. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface BackupTarget {
  /** Rejects when the target is unavailable or refuses. */
  write(name: string, bytes: Bytes): Promise<void>;
  list(): Promise<string[]>;
}

/** The backups on the device. A file is listed only once it has been read back whole. */
export interface BackupFolder extends BackupTarget {
  open(name: string): Promise<ReadableFile>;
  remove(name: string): Promise<void>;
}

/** Folders outside the app. Their methods reject once access has been revoked. */
export interface FolderAccess {
  /** Returns `undefined` if the user cancels. Access to the result outlasts a restart. */
  pick(): Promise<FolderLocation | undefined>;
  open(uri: string): Omit<BackupFolder, 'open'>;
}

/** The system's scheduler for the daily background backup. */
export interface BackupSchedule {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** One secret in the device's secure storage. */
export interface SecretStore {
  get(): Promise<string | null>;
  set(secret: string): Promise<void>;
  clear(): Promise<void>;
}
