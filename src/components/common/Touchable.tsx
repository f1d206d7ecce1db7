import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Shared by all controls, because the first tap can replace the control under the finger. */
let doubleTapDeadline = 0;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Drops a press that directly follows a press on any control with this prop. */
  ignoresDoubleTap?: boolean;
}

/** The base of every control. It has the role `button` by default, and dims while pressed. */
export function Touchable({
  style,
  role = 'button',
  ignoresDoubleTap,
  onPress,
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [style, { opacity: rest.disabled ? 0.4 : pressed ? 0.6 : 1 }]}
      onPress={(event) => {
        if (acceptPress(ignoresDoubleTap)) onPress?.(event);
      }}
    />
  );
}

function acceptPress(ignoresDoubleTap = false): boolean {
  const now = performance.now();
  if (ignoresDoubleTap && now < doubleTapDeadline) return false;
  doubleTapDeadline = ignoresDoubleTap ? now + DOUBLE_TAP_TIMEOUT_MS : 0;
  return true;
}
