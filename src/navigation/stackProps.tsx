import { useIsFocused } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Scene } from './Scene';

const screenOptions: StackNavigationOptions = {
  // Screens draw their own title bar, and scroll within their card.
  headerShown: false,
  headerMode: 'float',
  cardStyle: { flex: 1 },
  // In a browser, `Scene` does that job.
  detachPreviousScreen: Platform.OS !== 'web',
};

function StackScene({ children }: { children: ReactNode }) {
  return <Scene isInView={useIsFocused()}>{children}</Scene>;
}

export const STACK_PROPS = {
  screenOptions,
  screenLayout: ({ children }: { children: ReactNode }) => <StackScene>{children}</StackScene>,
};
