import type { Store } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { type Persistor, persistReducer, persistStore } from 'redux-persist';

import { withChangeTracking } from './changeTracking';
import { withLimitEnforcement } from './limitEnforcement';
import { rootReducer } from './rootReducer';
import type { Saver } from '../services/storage/saver';
import type { StoredState } from '../types/household';
import { pickStored } from './selectors/household';

/**
 * Left to read for itself, redux-persist answers any failure by saving an empty state over the
 * user's. So it is handed a state that the repository has read and checked, and it writes through the
 * saver, which orders, retries and reports.
 */
export function persistedReducer(stored: StoredState, saver: Saver) {
  const config = {
    key: 'root',
    whitelist: Object.keys(stored),
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: () => Promise.resolve(stored),
      setItem: (_key: string, state: StoredState) => saver.save(pickStored(state)),
      removeItem: () => Promise.reject(new Error('The household is never purged.')),
    },
  };
  return persistReducer(config, withChangeTracking(withLimitEnforcement(rootReducer)));
}

export async function startPersisting(store: Store): Promise<void> {
  const persistor = await new Promise<Persistor>((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });

  // redux-persist would write from a timer, and Android pauses timers in the background.
  let flushed: unknown;
  store.subscribe(() => {
    // A flush is itself an action.
    if (shallowEqual(store.getState(), flushed)) return;
    flushed = store.getState();
    void persistor.flush();
  });
}
