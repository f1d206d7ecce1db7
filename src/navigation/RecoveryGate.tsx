import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './ErrorBoundary';
import { Presentation } from './Presentation';
import { OverlayHost } from '../components/common/OverlayHost';
import { FormatAndTodayProvider } from '../hooks/store';
import { useLaunch } from '../hooks/useLaunch';
import { useServices } from '../hooks/useServices';
import { type RecoveryContext, RecoveryScreen } from '../screens/data/RecoveryScreen';
import { createSettings } from '../store/firstLaunch';

/** Gives its children the store once the data has opened, and offers recovery when it has not. */
export function RecoveryGate({ children }: { children: ReactNode }) {
  const { locale } = useServices();
  const launcher = useLaunch();
  const { launched, restartCount, retryLaunch } = launcher;
  if (!launched) return null;

  const renderRecovery = (context: RecoveryContext) => {
    const settings = context.knownState?.settings ?? createSettings(locale);
    return (
      <Presentation settings={settings}>
        <OverlayHost>
          <RecoveryScreen {...context} settings={settings} launcher={launcher} />
        </OverlayHost>
      </Presentation>
    );
  };

  if (launched.outcome !== 'running') {
    const { outcome, snapshot } = launched;
    return renderRecovery({
      reason: outcome,
      fallback: snapshot,
      knownState: snapshot?.state,
      retry: retryLaunch,
    });
  }

  const { store } = launched;
  return (
    <ErrorBoundary
      key={restartCount}
      renderFallback={(retry) =>
        renderRecovery({ reason: 'crashed', knownState: store.getState(), retry })
      }
    >
      <Provider store={store}>
        <FormatAndTodayProvider>{children}</FormatAndTodayProvider>
      </Provider>
    </ErrorBoundary>
  );
}
