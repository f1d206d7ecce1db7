import type { NavigationState } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { type ReactNode, useDeferredValue } from 'react';

import { Coverable } from '../components/common/Coverable';
import { PressGuard } from '../components/common/PressGuard';
import { IsContentReadyContext } from '../components/common/Screen';
import { useIsActiveRoute } from '../hooks/useIsActiveRoute';

const screenOptions: StackNavigationOptions = {
  // Screens draw their own title bar, and scroll within their card.
  headerShown: false,
  headerMode: 'float',
  cardStyle: { flex: 1 },
};

function StackScene({ children }: { children: ReactNode }) {
  const isContentReady = useDeferredValue(true, false);
  return (
    <Coverable isCovered={!useIsActiveRoute()}>
      <IsContentReadyContext value={isContentReady}>{children}</IsContentReadyContext>
    </Coverable>
  );
}

export const STACK_PROPS = {
  screenOptions,
  screenLayout: ({ children }: { children: ReactNode }) => <StackScene>{children}</StackScene>,
  layout: ({ state, children }: { state: NavigationState; children: ReactNode }) => (
    <>
      {children}
      <PressGuard key={state.routes[state.index]?.key} />
    </>
  ),
};
