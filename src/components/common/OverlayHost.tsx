import { createContext, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Coverable } from './Coverable';
import { Page } from './layout';
import { NoticeProvider } from './notices';
import { Overlay } from './Overlay';
import { PressGuard } from './PressGuard';
import { IsClosingContext } from './useOverlayProgress';
import { waitForNextPaint } from './waitForNextPaint';
import { duration } from '../../constants/tokens';

/** Shows an overlay until it calls `close`, and resolves to the argument of that call. */
type Present = <Result = never>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

const PresentContext = createContext<Present | undefined>(undefined);

export function usePresent(): Present {
  const present = use(PresentContext);
  if (!present) throw new Error('usePresent requires an OverlayHost ancestor.');
  return present;
}

/**
 * Draws sheets and progress over its children, and provides notices to both. Overlays are ordinary
 * views rather than native modals, so none can show above the app lock or block a system picker.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <Page>
      <NoticeProvider>
        <OverlayStack>{children}</OverlayStack>
      </NoticeProvider>
    </Page>
  );
}

interface MountedOverlay {
  key: number;
  content: ReactNode;
  isClosing: boolean;
}

function OverlayStack({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<MountedOverlay[]>([]);
  const lastKey = useRef(0);
  const topKey = overlays.filter(({ isClosing }) => !isClosing).at(-1)?.key;

  const closeOverlay = useCallback((key: number) => {
    Keyboard.dismiss();
    setOverlays((mounted) =>
      mounted.map((overlay) => (overlay.key === key ? { ...overlay, isClosing: true } : overlay)),
    );
    setTimeout(
      () => setOverlays((mounted) => mounted.filter((overlay) => overlay.key !== key)),
      duration.slide,
    );
  }, []);

  const present = useCallback<Present>(
    (render) =>
      new Promise((resolve) => {
        const key = (lastKey.current += 1);
        const content = render((result) => {
          closeOverlay(key);
          // The caller's work then runs during the exit animation, and does not delay it.
          void waitForNextPaint().then(() => resolve(result));
        });
        Keyboard.dismiss();
        setOverlays((mounted) => [...mounted, { key, content, isClosing: false }]);
      }),
    [closeOverlay],
  );

  return (
    <PresentContext value={present}>
      <CoverableLayer isCovered={topKey !== undefined}>{children}</CoverableLayer>
      {overlays.map(({ key, content, isClosing }) => (
        <CoverableLayer key={key} isCovered={key !== topKey}>
          <IsClosingContext value={isClosing}>
            <Overlay>{content}</Overlay>
          </IsClosingContext>
        </CoverableLayer>
      ))}
      <PressGuard key={topKey} />
    </PresentContext>
  );
}

/** A scrim keeps touches from a covered layer, and the `PressGuard` from a closing one. */
function CoverableLayer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <Coverable isCovered={isCovered}>{children}</Coverable>
    </View>
  );
}
