import { StyleSheet, View, type ViewProps } from 'react-native';

import { Coverable } from './Coverable';

interface Props extends ViewProps {
  when?: boolean;
}

/** Keeps its content in view, but out of reach of touch, keyboards and screen readers. */
export function Inert({ when = true, style, children, ...rest }: Props) {
  // `inert` is what keeps a browser's keyboard out. React Native has no type for it.
  const hidden = when && { 'aria-hidden': true, inert: true };
  return (
    <View {...rest} {...hidden} collapsable={false} style={[style, when && styles.inert]}>
      <Coverable isCovered={when}>{children}</Coverable>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
