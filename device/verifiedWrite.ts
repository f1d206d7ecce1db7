import type { File } from 'expo-file-system';

import type { Bytes } from '../src/services/cryptography';

/** Writes `bytes` to the existing `file` and reads them back. On any failure it deletes `file`. */
export async function writeVerified(file: File, bytes: Bytes): Promise<void> {
  try {
    file.write(bytes);
    const written = await file.bytes();
    if (written.length !== bytes.length || written.some((byte, index) => byte !== bytes[index])) {
      throw new Error(`File ${file.name} did not read back as it was written.`);
    }
  } catch (error) {
    file.delete();
    throw error;
  }
}
