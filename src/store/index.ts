import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { getLocalDay } from '../budget/calendar';
import type { Services } from '../services';
import { persistedReducer, startPersisting } from './persistence';
import type { RootState } from './rootReducer';
import { createSaver, type Saver } from '../services/storage/saver';
import type { SnapshotRepository } from '../services/storage/snapshotRepository';
import type { StoredState } from '../types/household';
import { localeDetected } from './slices/localeSlice';
import { dayBegan, saveStatusChanged } from './slices/sessionSlice';

interface ThunkServices extends Services {
  repository: SnapshotRepository;
  saver: Saver;
}

/** Starts the store on a state that the repository has read, or on that of a first launch. */
export async function openStore(
  services: Services,
  repository: SnapshotRepository,
  stored: StoredState,
) {
  const saver: Saver = createSaver({
    initialState: stored,
    commit: repository.commit,
    onStatus: (status) => void store.dispatch(saveStatusChanged(status)),
  });
  const extraArgument: ThunkServices = { ...services, repository, saver };

  const store = configureStore({
    reducer: persistedReducer(stored, saver),
    devTools: false,
    middleware: (defaults) =>
      // Both checks walk every table on every action, which a large household makes slow.
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
  store.dispatch(localeDetected(services.locale));
  store.dispatch(dayBegan(getLocalDay(services.clock.now())));
  await startPersisting(store);
  return { store, saver };
}

export type OpenStore = Awaited<ReturnType<typeof openStore>>;
export type AppStore = OpenStore['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
