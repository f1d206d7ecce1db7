import { useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

/** Longer than the 300 ms within which both systems count two taps as a double tap. */
export const PRESS_GUARD_MS = 350;

/**
 * A transparent view that covers its parent for a moment after it mounts, so that the second tap
 * of a double tap cannot reach what the first one revealed. Render it last, with a `key` that
 * changes whenever other controls take the place of those under the finger.
 */
export function PressGuard({ style = StyleSheet.absoluteFill }: { style?: StyleProp<ViewStyle> }) {
  const [isActive, setActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setActive(false), PRESS_GUARD_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive ? <View collapsable={false} testID="press-guard" style={style} /> : null;
}
