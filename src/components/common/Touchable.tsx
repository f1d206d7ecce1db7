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
export function Touchable(props: TouchableProps) {
  // Android enables a view again only for an explicit `false`.
  const { style, role = 'button', disabled = false, onPress, ...rest } = props;
  const isCoveredRef = useIsCoveredRef();
  const feedback = useFeedback();

  function handlePress(event: GestureResponderEvent) {
    // A phone picks a tap's target at once, but delivers it after the previous tap has rendered.
    if (isCoveredRef.current) return;
    if (SELECTION_ROLES.includes(role)) feedback.playSelectionHaptic();
    onPress?.(event);
  }

  const restingStyle = [style, disabled && styles.disabled];
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      android_ripple={RIPPLE}
      // A style function renders the control on every press and release, which a ripple does not need.
      style={
        HAS_RIPPLE
          ? [restingStyle, getRippleClipStyle(style)]
          : ({ pressed }) => [restingStyle, pressed && styles.pressed]
      }
      onPress={handlePress}
    />
  );
}

/**
 * Clips the ripple to the control's corners. Every border width is explicit, because Android draws
 * no children in a clipped view once one has been removed:
 * https://github.com/react/react-native/issues/57780
 */
function getRippleClipStyle(style: StyleProp<ViewStyle>): ViewStyle {
  const {
    borderWidth = 0,
    borderTopWidth = borderWidth,
    borderRightWidth = borderWidth,
    borderBottomWidth = borderWidth,
    borderLeftWidth = borderWidth,
  } = StyleSheet.flatten([style]);
  return {
    overflow: 'hidden',
    borderTopWidth,
    borderRightWidth,
    borderBottomWidth,
    borderLeftWidth,
  };
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
