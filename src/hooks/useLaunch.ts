import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';
import { createSnapshotRepository } from '../services/storage/snapshotRepository';
import { firstLaunchState } from '../store/firstLaunch';
import { type Launch, launch, launchWith } from '../store/launch';
import type { StoredState } from '../types/household';

/** Opens the stored data, and gives the ways to start over when that fails. */
export function useLaunch() {
  const services = useServices();
  const [repository] = useState(() => createSnapshotRepository(services));
  const [launched, setLaunched] = useState<Launch>();
  const [restarts, setRestarts] = useState(0);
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

  async function restartWith(state: StoredState) {
    const start = () => launchWith(services, repository, state);
    setLaunched(await (saver ? saver.transferOwnership(start) : start()));
    setRestarts(restarts + 1);
  }

  return {
    launched,
    restarts,
    restartWith,
    rawData: repository.dump,
    tryAgain: async () => setLaunched(await launch(services, repository)),
    startAfresh: () =>
      restartWith(firstLaunchState(services.locale)).then(repository.dropAllButLatest),
  };
}

export type Launcher = ReturnType<typeof useLaunch>;
