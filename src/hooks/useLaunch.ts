import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';
import { getLocalDay } from '../budget/calendar';
import { DEFAULT_DEVICE_SETTINGS } from '../constants/defaults';
import { createSnapshotRepository } from '../services/storage/snapshotRepository';
import { createFirstLaunchState } from '../store/firstLaunch';
import { type Launch, launch, launchWith } from '../store/launch';
import { restoreCompleted } from '../store/slices/sessionSlice';
import { createRestoredState } from '../store/thunks/importing';
import type { Household, StoredState } from '../types/household';

/** Opens the stored data, and returns the recovery operations for when that fails. */
export function useLaunch() {
  const services = useServices();
  const [repository] = useState(() => createSnapshotRepository(services));
  const [launched, setLaunched] = useState<Launch>();
  const [restartCount, setRestartCount] = useState(0);
  const saver = launched?.outcome === 'running' ? launched.saver : undefined;

  useEffect(() => {
    void launch(services, repository).then(setLaunched);
    // A failure is ignored, because the next launch retries.
    services.files.deleteTemporaryFiles().catch(() => undefined);
  }, [services, repository]);

  useEffect(() => {
    saver?.setActive(true);
    // A failed write cannot wait for its retry timer once the app leaves the foreground.
    const subscription = AppState.addEventListener('change', () => void saver?.flush());
    return () => {
      subscription.remove();
      // Android can mount the app anew in the same runtime, and a late retry would overwrite it.
      saver?.setActive(false);
    };
  }, [saver]);

  async function restartWith(state: StoredState, restoredSlot?: string) {
    const start = () => launchWith(services, repository, state, restoredSlot);
    const restarted = await (saver ? saver.transferOwnership(start) : start());
    setLaunched(restarted);
    setRestartCount((count) => count + 1);
    return restarted.store;
  }

  /** `device` holds the newest known settings of this phone. */
  async function restoreHousehold(
    household: Household,
    device = DEFAULT_DEVICE_SETTINGS,
    restoredSlot?: string,
  ) {
    const state = createRestoredState(household, device, getLocalDay(services.clock.now()));
    const store = await restartWith(state, restoredSlot);
    store.dispatch(restoreCompleted());
  }

  /** The replaced household stays reachable as a rollback snapshot, so the app lock stays too. */
  async function resetHousehold({ lockEnabled } = DEFAULT_DEVICE_SETTINGS) {
    const state = createFirstLaunchState(services.locale);
    await restartWith({ ...state, device: { ...state.device, lockEnabled } });
    await repository.deletePreviousGenerations();
  }

  return {
    launched,
    restartCount,
    restartWith,
    restoreHousehold,
    resetHousehold,
    retryLaunch: async () => setLaunched(await launch(services, repository)),
  };
}

export type Launcher = ReturnType<typeof useLaunch>;
