import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupTarget, FileExchange } from '../src/services/files';

const outbox = () => new Directory(Paths.cache, 'outbox');
/** Where expo-document-picker puts its copies. */
const inbox = () => new Directory(Paths.cache, 'DocumentPicker');

export const files: FileExchange = {
  async pick() {
    // Drives label JSON files in many ways, and a narrower type would hide some.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const uri = assets?.[0]?.uri;
    if (!uri) return undefined;
    const copy = new File(uri);
    return { size: copy.size, read: () => copy.bytes().finally(() => copy.delete()) };
  },

  /** The receiving app may read the file after the sheet has closed, so it stays until the sweep. */
  async share(name, bytes) {
    const file = new File(outbox(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: name.endsWith('.json') ? 'application/json' : 'text/plain',
    });
  },

  async sweep() {
    for (const folder of [outbox(), inbox()]) {
      if (folder.exists) folder.delete();
    }
  },
};

/** The user's cloud drive, through the share sheet, which cannot look into it. */
export const cloudDrive: BackupTarget = { write: files.share, list: async () => [] };
