import { createContext, type ReactNode, use, useLayoutEffect, useRef } from 'react';

const IsCoveredContext = createContext(false);
const IsCoveredRefContext = createContext({ current: false });

/** Tells its descendants whether a screen, a sheet or the lock covers them. */
export function Coverable({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // In this order, a covered level does not render when an outer one changes.
  const isAnyLevelCovered = isCovered || use(IsCoveredContext);
  const isCoveredRef = useRef(isAnyLevelCovered);
  useLayoutEffect(() => {
    isCoveredRef.current = isAnyLevelCovered;
  }, [isAnyLevelCovered]);

  return (
    <IsCoveredContext value={isAnyLevelCovered}>
      <IsCoveredRefContext value={isCoveredRef}>{children}</IsCoveredRefContext>
    </IsCoveredContext>
  );
}

export const useIsCovered = () => use(IsCoveredContext);

/** The same value for event handlers. A change does not render the caller again. */
export const useIsCoveredRef = () => use(IsCoveredRefContext);
