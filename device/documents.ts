import { Directory, File, Paths } from 'expo-file-system';

import type { BackupFolder } from '../src/services/files';
import type { DataMarker } from '../src/services/storage/interfaces';

// iOS copies the documents folder to iCloud, so it holds only an empty file and encrypted ones.

const markerFile = () => new File(Paths.document, 'has-data');
const folder = () => new Directory(Paths.document, 'backups');

export const marker: DataMarker = {
  exists: async () => markerFile().exists,
  async create() {
    if (!markerFile().exists) markerFile().create();
  },
};

export const backupFolder: BackupFolder = {
  /** A write is not atomic, so the file gets its name only once it has been read back. */
  async write(name, bytes) {
    folder().create({ idempotent: true });
    const draft = new File(folder(), 'unfinished');
    draft.create({ overwrite: true });
    draft.write(bytes);
    const written = await draft.bytes();
    if (written.length !== bytes.length || written.some((byte, at) => byte !== bytes[at])) {
      draft.delete();
      throw new Error('The backup did not read back as it was written.');
    }
    await draft.move(new File(folder(), name));
  },

  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],

  async open(name) {
    const file = new File(folder(), name);
    return { size: file.size, read: () => file.bytes() };
  },

  remove: async (name) => new File(folder(), name).delete(),
};
