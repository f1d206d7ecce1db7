import { Directory, type File } from 'expo-file-system';

import { writeVerified } from './verifiedWrite';
import type { FolderAccess } from '../src/services/files';

const CANCELLED_ERROR_CODE = 'ERR_PICKER_CANCELLED';

/** Other providers, such as cloud drives, have an opaque id in place of a path. */
const isLocalUri = (uri: string) =>
  uri.startsWith('content://com.android.externalstorage.documents/');

/** A local URI ends in `volume:path`, so a top-level entry's `name` has the volume as a prefix. */
const getDisplayName = ({ name }: Directory | File) => name.slice(name.indexOf(':') + 1);

/** Android's Storage Access Framework. expo-file-system persists the permission that it grants. */
export const folders: FolderAccess = {
  async pick() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return {
        uri: directory.uri,
        name: isLocalUri(directory.uri) ? getDisplayName(directory) : '',
      };
    } catch (error) {
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === CANCELLED_ERROR_CODE;
      if (isCancelled) return undefined;
      throw error;
    }
  },

  open: (uri) => ({
    write: async (name, bytes) =>
      writeVerified(new Directory(uri).createFile(name, 'application/json'), bytes),
    async list() {
      const directory = new Directory(uri);
      // `info` has the real names, but also walks every subfolder for its size.
      return isLocalUri(uri)
        ? directory.list().map(getDisplayName)
        : (directory.info().files ?? []);
    },
    async remove(name) {
      const entries = new Directory(uri).list();
      entries.find((entry) => getDisplayName(entry) === name)?.delete();
    },
  }),
};
