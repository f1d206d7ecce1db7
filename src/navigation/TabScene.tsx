import { type ReactNode, useDeferredValue, useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { ThemeContext, useTheme } from 'styled-components/native';

import { Scene } from './Scene';
import { useRootStore } from '../hooks/store';
import { useIsFrontTab } from '../hooks/useIsFrontTab';
import { withDelayableNews } from '../store/delayableNews';

/** A tab that is not in front learns of a change after the one in view has drawn it. */
export function TabScene({ children }: { children: ReactNode }) {
  const isInFront = useIsFrontTab();
  const rootStore = useRootStore();
  const [{ store, setDelayed }] = useState(() => withDelayableNews(rootStore));
  const theme = useTheme();
  const earlierTheme = useDeferredValue(theme);

  useLayoutEffect(() => setDelayed(!isInFront), [setDelayed, isInFront]);

  return (
    <Provider store={store}>
      <ThemeContext value={isInFront ? theme : earlierTheme}>
        <Scene isInView={isInFront}>{children}</Scene>
      </ThemeContext>
    </Provider>
  );
}
