import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupTarget, FileExchange } from '../src/services/files';
import { withErrorCode } from '../src/services/OperationError';

const outbox = () => new Directory(Paths.cache, 'outbox');
/** Where expo-document-picker puts its copies. */
const inbox = () => new Directory(Paths.cache, 'DocumentPicker');

export const files: FileExchange = {
  async pick() {
    // iOS makes a copy of its own, and would keep that one if a second were asked for.
    const copyToCacheDirectory = Platform.OS === 'android';
    // Drives label JSON files in many ways, and a narrower type would hide some.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    const uri = assets?.[0]?.uri;
    if (!uri) return undefined;
    const copy = new File(uri);
    if (!copyToCacheDirectory) {
      // A copy that is never read must be where `deleteTemporaryFiles` finds it.
      inbox().create({ idempotent: true });
      await copy.move(new File(inbox(), copy.name), { overwrite: true });
    }
    return { size: copy.size, read: () => copy.bytes().finally(() => copy.delete()) };
  },

  /** The receiving app may read the file after the sheet has closed, so it stays until the next launch. */
  async share(name, bytes) {
    const file = new File(outbox(), name);
    await withErrorCode('writeFailed', async () => {
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    });
    await shareAsync(file.uri, {
      mimeType: name.endsWith('.csv') ? 'text/csv' : 'application/json',
    });
  },

  async deleteTemporaryFiles() {
    for (const folder of [outbox(), inbox()]) {
      if (folder.exists) folder.delete();
    }
  },
};

async function isOffline(): Promise<boolean> {
  const { isConnected } = await getNetworkStateAsync();
  if (isConnected !== false) return false;
  // Android can hide every network from an app without the INTERNET permission, as this one is.
  return Platform.OS === 'android' ? isAirplaneModeEnabledAsync() : true;
}

/** The user's cloud drive, through the share sheet, which cannot look into it. */
export const cloudDrive: BackupTarget = {
  async write(name, bytes) {
    // The share sheet also opens offline, so it does not report an unreachable drive.
    if (await isOffline()) throw new Error('The device has no network connection.');
    await files.share(name, bytes);
  },
  list: async () => [],
};
