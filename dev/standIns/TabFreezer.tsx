import { type ReactNode, Suspense, use, useEffect, useState } from 'react';

import type { TabWrapperProps } from '../../src/navigation/TabScene';

const PENDING_FOREVER = new Promise<never>(() => undefined);

/**
 * Stands in for `freezeOnBlur`, which react-native-screens implements only on phones. As there, a
 * tab renders once more after it leaves the front, and is then suspended until it returns.
 */
export function TabFreezer({ isInFront, children }: TabWrapperProps) {
  const [wasInFront, setWasInFront] = useState(isInFront);
  useEffect(() => {
    const timeout = setTimeout(() => setWasInFront(isInFront));
    return () => clearTimeout(timeout);
  }, [isInFront]);

  return (
    <Suspense>
      <Suspender isSuspended={!isInFront && !wasInFront}>{children}</Suspender>
    </Suspense>
  );
}

function Suspender({ isSuspended, children }: { isSuspended: boolean; children: ReactNode }) {
  return isSuspended ? use(PENDING_FOREVER) : children;
}
