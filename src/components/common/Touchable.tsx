import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useIsCoveredRef } from './Coverable';
import { useFeedback } from './useFeedback';
import { RIPPLE_COLOR } from '../../constants/themes';

const HAS_RIPPLE = Platform.OS === 'android';
const RIPPLE = { color: RIPPLE_COLOR, foreground: true };
const SELECTION_ROLES: readonly Role[] = ['checkbox', 'radio', 'switch'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. A press shows a ripple on Android, and dims it elsewhere. */
export function Touchable({ style, role = 'button', onPress, ...rest }: TouchableProps) {
  const isCoveredRef = useIsCoveredRef();
  const feedback = useFeedback();

  function handlePress(event: GestureResponderEvent) {
    // A phone picks a tap's target at once, but delivers it after the previous tap has rendered.
    if (isCoveredRef.current) return;
    if (SELECTION_ROLES.includes(role)) feedback.playSelectionHaptic();
    onPress?.(event);
  }

  const restingStyle = [styles.base, style, rest.disabled && styles.disabled];
  return (
    <Pressable
      {...rest}
      role={role}
      android_ripple={RIPPLE}
      // A style function renders the control on every press and release, which a ripple does not need.
      style={HAS_RIPPLE ? restingStyle : ({ pressed }) => [restingStyle, pressed && styles.pressed]}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the control's corners.
  base: HAS_RIPPLE ? { overflow: 'hidden' } : {},
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
