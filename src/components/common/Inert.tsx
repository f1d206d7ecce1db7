import { StyleSheet, View, type ViewProps } from 'react-native';

import { Coverable } from './Coverable';

interface Props extends ViewProps {
  when?: boolean;
}

/** Keeps its content in view, but out of reach of touch and screen readers. */
export function Inert({ when = true, style, children, ...rest }: Props) {
  return (
    <View {...rest} aria-hidden={when} collapsable={false} style={[style, when && styles.inert]}>
      <Coverable isCovered={when}>{children}</Coverable>
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
