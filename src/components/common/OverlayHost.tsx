import { createContext, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Inert } from './Inert';
import { Page } from './layout';

/** Shows an overlay until it calls `close`, and resolves to what it closed with. */
type Present = <Result = never>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

const PresentContext = createContext<Present | undefined>(undefined);

export function usePresent(): Present {
  const present = use(PresentContext);
  if (!present) throw new Error('usePresent needs an OverlayHost above it.');
  return present;
}

/**
 * Draws sheets and progress over its children. They are ordinary views rather than native modals,
 * so none can show above the app lock or stand in the way of a system picker.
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
        {[{ key: 0, content: children }, ...overlays].map(({ key, content }, depth) => (
          <Inert key={key} when={depth < overlays.length} style={StyleSheet.absoluteFill}>
            {content}
          </Inert>
        ))}
      </Page>
    </PresentContext>
  );
}
