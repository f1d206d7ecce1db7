import { Directory, File, Paths } from 'expo-file-system';

import { writeVerified } from './verifiedWrite';
import type { BackupFolder } from '../src/services/files';
import { createQueue } from '../src/services/queue';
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

/** All writes share one temporary file, which also replaces that of an interrupted write. */
const writeQueue = createQueue();

export const backupFolder: BackupFolder = {
  /** A write is not atomic, so the file gets its name only once it has been read back. */
  write: (name, bytes) =>
    writeQueue(async () => {
      folder().create({ idempotent: true });
      const temporaryFile = new File(folder(), 'unfinished');
      temporaryFile.create({ overwrite: true });
      await writeVerified(temporaryFile, bytes);
      await temporaryFile.move(new File(folder(), name));
    }),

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
