import { createContext, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Coverable } from './Coverable';
import { Page } from './layout';
import { NoticeProvider } from './notices';
import { Overlay } from './Overlay';
import { PressGuard } from './PressGuard';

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
  const [overlays, setOverlays] = useState<{ key: number; content: ReactNode }[]>([]);
  const lastKey = useRef(0);

  const present = useCallback<Present>(
    (render) =>
      new Promise((resolve) => {
        const key = (lastKey.current += 1);
        const content = render((result) => {
          setOverlays((open) => open.filter((overlay) => overlay.key !== key));
          resolve(result);
        });
        Keyboard.dismiss();
        setOverlays((open) => [...open, { key, content }]);
      }),
    [],
  );

  return (
    <PresentContext value={present}>
      <Page>
        <NoticeProvider>
          <CoverableLayer isCovered={overlays.length > 0}>{children}</CoverableLayer>
          {overlays.map(({ key, content }, index) => (
            <CoverableLayer key={key} isCovered={index < overlays.length - 1}>
              <Overlay>{content}</Overlay>
            </CoverableLayer>
          ))}
        </NoticeProvider>
        <PressGuard key={overlays.at(-1)?.key} />
      </Page>
    </PresentContext>
  );
}

/** The scrim of the overlay above a covered layer keeps touches from it. */
function CoverableLayer({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      <Coverable isCovered={isCovered}>{children}</Coverable>
    </View>
  );
}
