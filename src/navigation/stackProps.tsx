import type { NavigationState } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { type ReactNode, useDeferredValue } from 'react';
import { Keyboard } from 'react-native';
import { ThemeContext, useTheme } from 'styled-components/native';

import { Coverable } from '../components/common/Coverable';
import { PressGuard } from '../components/common/PressGuard';
import { IsContentReadyContext } from '../components/common/Screen';
import { useIsPainted } from '../components/common/useIsPainted';
import { useIsActiveRoute } from '../hooks/useIsActiveRoute';

const screenOptions: StackNavigationOptions = {
  // Screens draw their own title bar, and scroll within their card.
  headerShown: false,
  headerMode: 'float',
  cardStyle: { flex: 1 },
  // After a prevented swipe back, the stack would raise the keyboard under the question.
  keyboardHandlingEnabled: false,
};

const dismissKeyboard = () => Keyboard.dismiss();

function StackScene({ children }: { children: ReactNode }) {
  const isActive = useIsActiveRoute();
  const isContentReady = useIsPainted();
  // A covered screen follows a theme switch after the visible one has painted.
  const theme = useTheme();
  const deferredTheme = useDeferredValue(theme);

  return (
    <Coverable isCovered={!isActive}>
      <ThemeContext value={isActive ? theme : deferredTheme}>
        <IsContentReadyContext value={isContentReady}>{children}</IsContentReadyContext>
      </ThemeContext>
    </Coverable>
  );
}

export const STACK_PROPS = {
  screenOptions,
  screenListeners: { gestureStart: dismissKeyboard, focus: dismissKeyboard },
  screenLayout: ({ children }: { children: ReactNode }) => <StackScene>{children}</StackScene>,
  layout: ({ state, children }: { state: NavigationState; children: ReactNode }) => (
    <>
      {children}
      <PressGuard key={state.routes[state.index]?.key} />
    </>
  ),
};
