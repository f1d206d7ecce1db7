import { type ReactNode, useState } from 'react';

import { Inert } from '../components/common/Inert';
import { Page } from '../components/common/layout';
import { useAppLock } from '../hooks/useAppLock';
import { LockCover, LockScreen } from '../screens/lock/LockScreen';

/**
 * Draws nothing of the app before it is first unlocked. After that the app stays mounted but hidden
 * under the lock, so that a half-filled form or a pending import survives it.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered, unlock } = useAppLock();
  const [wasEverOpen, setEverOpen] = useState(false);
  if (!isLocked && !wasEverOpen) setEverOpen(true);

  return (
    <Page>
      {wasEverOpen && (
        <Inert
          when={isLocked || isCovered}
          style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}
        >
          {children}
        </Inert>
      )}
      {isLocked ? <LockScreen onUnlock={unlock} /> : isCovered && <LockCover />}
    </Page>
  );
}
