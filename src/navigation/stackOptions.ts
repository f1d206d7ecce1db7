import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens draw their own title bar, and scroll within their card. */
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  headerMode: 'float',
  cardStyle: { flex: 1 },
};
