import { useRoute } from '@react-navigation/native';
import { Activity, type ReactNode, useDeferredValue, useEffect, useState } from 'react';

import { usePressedTabKey } from './PressedTabProvider';
import { Coverable } from '../components/common/Coverable';
import { PressGuard } from '../components/common/PressGuard';
import { HasOverscanContext } from '../components/common/scrolling';
import { FormatAndTodayProvider, useRootDispatch } from '../hooks/store';
import { useIsActiveRoute } from '../hooks/useIsActiveRoute';

/** Lets the next tab paint, and a nested stack pop to its first screen, before a tab is paused. */
const PAUSE_DELAY_MS = 300;

/**
 * Pauses a tab that is not in front: it keeps its state, but runs no selector and does not render.
 * A tab that has never been opened renders once, when React is idle, so that it opens at once.
 * A tab resumes when its button is touched, which makes use of the time until the finger lifts.
 * The navigator's `freezeOnBlur` is no alternative. With two or more frozen tabs, React 19.2 retries
 * their suspended renders in an endless loop: https://github.com/software-mansion/react-freeze/pull/42
 */
export function TabScene({ children }: { children: ReactNode }) {
  const isInFront = useIsActiveRoute();
  const isPressed = usePressedTabKey() === useRoute().key;
  const isNeeded = isInFront || isPressed;
  const [isPaused, setPaused] = useState(!isNeeded);
  if (isNeeded && isPaused) setPaused(false);
  // iOS creates a resumed tab's native views again, so its lists keep only their visible rows.
  const hasOverscan = useDeferredValue(isInFront);

  useEffect(() => {
    if (isNeeded) return undefined;
    const timeout = setTimeout(() => setPaused(true), PAUSE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isNeeded]);

  return (
    <Activity mode={isPaused ? 'hidden' : 'visible'}>
      <Coverable isCovered={!isInFront}>
        {/* A provider of its own pauses with the tab. A change of the outer one would render it. */}
        <FormatAndTodayProvider>
          <HasOverscanContext value={hasOverscan}>{children}</HasOverscanContext>
        </FormatAndTodayProvider>
      </Coverable>
      {isInFront && <PressGuard />}
      <SelectorRefresh />
    </Activity>
  );
}

/**
 * React subscribes a resumed tab's selectors again, but does not check all of them for the changes
 * that they missed. Any action triggers that check. It must come after them in the tree.
 */
function SelectorRefresh() {
  const dispatch = useRootDispatch();
  useEffect(() => void dispatch({ type: 'tabs/resumed' }), [dispatch]);
  return null;
}
