import { type ReactNode, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Inert } from '../components/common/Inert';
import { Page } from '../components/common/layout';
import { PressGuard } from '../components/common/PressGuard';
import { useAppLock } from '../hooks/useAppLock';
import { LockCover, LockScreen } from '../screens/lock/LockScreen';

/** On iOS, `display: none` would destroy the native views and their gestures with them. */
const HIDDEN: ViewStyle = { opacity: 0 };

/**
 * Draws nothing of the app before it is first unlocked. After that the app stays mounted but hidden
 * under the lock, so that a half-filled form or a pending import survives it.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { isLocked, isCovered, unlock } = useAppLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  return (
    <Page>
      {hasBeenUnlocked && (
        <Inert
          when={isLocked || isCovered}
          testID={isLocked ? 'locked-content' : undefined}
          style={[StyleSheet.absoluteFill, isLocked && HIDDEN]}
        >
          {children}
        </Inert>
      )}
      {isLocked ? <LockScreen onUnlock={unlock} /> : isCovered && <LockCover />}
      <PressGuard key={String(isLocked)} />
    </Page>
  );
}
