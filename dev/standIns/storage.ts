import AsyncStorage from '@react-native-async-storage/async-storage';
import { del, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/storage/interfaces';

const LONGEST_INLINE = 100_000;
const IN_INDEXED_DB = '(in IndexedDB)';

/** AsyncStorage. In a browser that holds only 5 MB, so long values are kept in IndexedDB. */
export function createStorage(area: string): KeyValueStorage {
  const placeOf = (key: string) => `${area}:${key}`;
  return {
    async getItem(key) {
      const value = await AsyncStorage.getItem(placeOf(key));
      return value === IN_INDEXED_DB ? ((await get<string>(placeOf(key))) ?? null) : value;
    },
    async setItem(key, value) {
      const isLong = value.length > LONGEST_INLINE;
      if (isLong) await set(placeOf(key), value);
      await AsyncStorage.setItem(placeOf(key), isLong ? IN_INDEXED_DB : value);
    },
    async removeItem(key) {
      if ((await AsyncStorage.getItem(placeOf(key))) === IN_INDEXED_DB) await del(placeOf(key));
      await AsyncStorage.removeItem(placeOf(key));
    },
  };
}
