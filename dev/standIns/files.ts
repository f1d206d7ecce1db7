import { createStore, del, get, keys, set } from 'idb-keyval';

import type { Bytes } from '../../src/services/cryptography';
import type {
  BackupFolder,
  BackupTarget,
  FileExchange,
  FolderAccess,
} from '../../src/services/files';

/** The browser's file dialog, and downloads in place of the share sheet. */
export const files: FileExchange = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      const finish = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file && { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) },
        );
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),

  async share(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes]));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  /** A browser keeps no copies. */
  deleteTemporaryFiles: () => Promise.resolve(),
};

/** Unavailable while the browser is offline. */
export const cloudDrive: BackupTarget = {
  async write(name, bytes) {
    if (!navigator.onLine) throw new Error('The browser is offline.');
    await files.share(name, bytes);
  },
  list: async () => [],
};

export function createBackupFolder(area: string): BackupFolder {
  const folder = createStore(`${area}-backups`, 'files');
  return {
    write: (name, bytes) => set(name, bytes, folder),
    list: () => keys<string>(folder),
    remove: (name) => del(name, folder),
    async open(name) {
      const bytes = await get<Bytes>(name, folder);
      if (!bytes) throw new Error(`There is no ${name}.`);
      return { size: bytes.length, read: async () => bytes };
    },
  };
}

/** One folder in IndexedDB, which the picker always returns. `mode` is `revoked`, `none` or null. */
export function createFolderAccess(area: string, mode: string | null): FolderAccess | undefined {
  if (mode === 'none') return undefined;
  const rejectAccess = () => Promise.reject(new Error('Access to the folder has been revoked.'));
  const revokedFolder = { write: rejectAccess, list: rejectAccess, remove: rejectAccess };
  return {
    pick: async () => ({ uri: `${area}-documents`, name: 'Documents' }),
    open: (uri) => (mode === 'revoked' ? revokedFolder : createBackupFolder(uri)),
  };
}
