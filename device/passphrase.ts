import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecretStore } from '../src/services/files';

const KEY = 'backup-passphrase';
/** With the default, the background task could not read it while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const passphrase: SecretStore = {
  get: () => getItemAsync(KEY, OPTIONS),
  set: (secret) => setItemAsync(KEY, secret, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
