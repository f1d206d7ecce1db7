import { deviceServices } from '../../device';
import type { Services } from '../../src/services';
import type { KeyValueStorage } from '../../src/services/storage/interfaces';
import { createBilling } from '../standIns/billing';
import { createMarker } from '../standIns/marker';

interface Options {
  sample: string | null;
  isProOwned: boolean;
  storeMode: string | null;
}

function createPrefixedStorage(prefix: string): KeyValueStorage {
  const { storage } = deviceServices;
  return {
    getItem: (key) => storage.getItem(`${prefix}:${key}`),
    setItem: (key, value) => storage.setItem(`${prefix}:${key}`, value),
    removeItem: (key) => storage.removeItem(`${prefix}:${key}`),
  };
}

/** The real device services with the Billing fake. A sample is stored apart from typed data. */
export function createPhoneServices({ sample, isProOwned, storeMode }: Options): Services {
  const system = createPrefixedStorage(`${sample ?? 'own'}:system`);
  return {
    ...deviceServices,
    ...(sample && { storage: createPrefixedStorage(sample), marker: createMarker(system) }),
    billing: createBilling(system, isProOwned, storeMode),
  };
}
