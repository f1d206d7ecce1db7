import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * A phone detaches the screens that are out of view. This has a browser skip them instead, which
 * keeps them from the keyboard and spares a new layout on the way back.
 */
const SKIPPED = Platform.select({ web: { contentVisibility: 'hidden' } as ViewStyle });

export function Scene({ isInView, children }: { isInView: boolean; children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, !isInView && SKIPPED]}>{children}</View>;
}
