import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button, unless told otherwise, that shows when it is pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({ pressed }) => [style, { opacity: rest.disabled ? 0.4 : pressed ? 0.6 : 1 }]}
    />
  );
}
