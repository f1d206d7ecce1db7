import AsyncStorage from '@react-native-async-storage/async-storage';
import { del, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/storage/interfaces';

const MAX_INLINE_LENGTH = 100_000;
const IN_INDEXED_DB = '(in IndexedDB)';

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

/** AsyncStorage. In a browser that holds only 5 MB, so long values are kept in IndexedDB. */
export function createStorage(area: string): KeyValueStorage {
  const prefixKey = (key: string) => `${area}:${key}`;
  return {
    async getItem(key) {
      // On a phone the result arrives in a later task. localStorage alone would be synchronous.
      await waitForNextTask();
      const value = await AsyncStorage.getItem(prefixKey(key));
      return value === IN_INDEXED_DB ? ((await get<string>(prefixKey(key))) ?? null) : value;
    },
    async setItem(key, value) {
      const isLong = value.length > MAX_INLINE_LENGTH;
      if (isLong) await set(prefixKey(key), value);
      await AsyncStorage.setItem(prefixKey(key), isLong ? IN_INDEXED_DB : value);
    },
    async removeItem(key) {
      if ((await AsyncStorage.getItem(prefixKey(key))) === IN_INDEXED_DB) await del(prefixKey(key));
      await AsyncStorage.removeItem(prefixKey(key));
    },
  };
}
