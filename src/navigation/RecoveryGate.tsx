import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { CrashGuard } from './CrashGuard';
import { Presentation } from './Presentation';
import { OverlayHost } from '../components/common/OverlayHost';
import { useServices } from '../hooks/useServices';
import { createDateFormat } from '../i18n/dates';
import { type Recovery, RecoveryScreen } from '../screens/data/RecoveryScreen';
import { createVault } from '../services/storage/vault';
import { firstLaunchState, settingsFor } from '../store/firstLaunch';
import { type Launch, launch, launchWith, restoredState } from '../store/launch';
import type { StoredState } from '../types/household';

/** Gives its children the store once the data has opened, and offers recovery when it has not. */
export function RecoveryGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const [vault] = useState(() => createVault(services));
  const [launched, setLaunched] = useState<Launch>();
  const [restarts, setRestarts] = useState(0);
  const saver = launched?.outcome === 'running' ? launched.saver : undefined;

  useEffect(() => {
    void launch(services, vault).then(setLaunched);
    // What cannot be swept now is swept at the next launch.
    services.files.sweep().catch(() => undefined);
  }, [services, vault]);

  useEffect(() => {
    // A failed write cannot wait for its retry timer once the app leaves the foreground.
    const subscription = AppState.addEventListener('change', () => void saver?.flush());
    return () => subscription.remove();
  }, [saver]);

  async function restartWith(state: StoredState) {
    const start = () => launchWith(services, vault, state);
    setLaunched(await (saver ? saver.handOver(start) : start()));
    setRestarts(restarts + 1);
  }

  function renderRecovery(
    recovery: Pick<Recovery, 'reason' | 'retry' | 'savedAt'>,
    known?: StoredState,
  ) {
    const settings = known?.settings ?? settingsFor(services.locale);
    const replaceWith: Recovery['replaceWith'] = async (household) => {
      await restartWith(
        household ? restoredState(household, known) : firstLaunchState(services.locale),
      );
      if (!household) await vault.dropAllButCurrent();
    };
    return (
      <Presentation settings={settings}>
        <OverlayHost>
          <RecoveryScreen
            {...recovery}
            settings={settings}
            mayBeLocked={recovery.reason !== 'crashed' || !!known?.device.lockEnabled}
            rawData={vault.dump}
            replaceWith={replaceWith}
          />
        </OverlayHost>
      </Presentation>
    );
  }

  if (!launched) return null;

  if (launched.outcome === 'running') {
    const { store } = launched;
    return (
      <CrashGuard
        key={restarts}
        renderFallback={(retry) =>
          renderRecovery({ reason: 'crashed', retry: async () => retry() }, store.getState())
        }
      >
        <Provider store={store}>{children}</Provider>
      </CrashGuard>
    );
  }

  const { outcome: reason, snapshot } = launched;
  if (!snapshot)
    return renderRecovery({
      reason,
      retry: async () => setLaunched(await launch(services, vault)),
    });
  const savedAt = createDateFormat(snapshot.state.settings.language).dayAndTime(snapshot.savedAt);
  return renderRecovery(
    { reason, savedAt, retry: () => restartWith(snapshot.state) },
    snapshot.state,
  );
}
