import { useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useRootSelector } from './store';
import { useServices } from './useServices';

const GRACE_MS = 60_000;

export function useAppLock() {
  const { clock, screenGuard } = useServices();
  const isEnabled = useRootSelector((state) => state.device.lockEnabled);
  const [isLocked, setLocked] = useState(isEnabled);
  // The cover goes up on leaving, so that it is already drawn in the first frame after returning.
  const [isAway, setAway] = useState(false);
  const leftAt = useRef<number>(undefined);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // Where the system refuses, the cover still hides the figures.
    const guard = (isGuarded: boolean) =>
      void screenGuard.setGuarded(isGuarded).catch(() => undefined);
    guard(true);

    const subscription = AppState.addEventListener('change', (status) => {
      const now = clock.now().getTime();
      setAway(status !== 'active');
      if (status === 'background') leftAt.current ??= now;
      if (status !== 'active') return;
      const awayMs = now - (leftAt.current ?? now);
      leftAt.current = undefined;
      // A clock that was set back says nothing about how long it has been.
      if (awayMs >= 0 && awayMs < GRACE_MS) return;
      Keyboard.dismiss();
      setLocked(true);
    });

    return () => {
      subscription.remove();
      guard(false);
      leftAt.current = undefined;
      setLocked(false);
      setAway(false);
    };
  }, [isEnabled, clock, screenGuard]);

  return {
    isLocked: isEnabled && isLocked,
    isCovered: isEnabled && isAway,
    unlock() {
      // Android's passcode prompt sends the app to the background, and that time must not count.
      leftAt.current = undefined;
      setLocked(false);
    },
  };
}
