import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radius } from '../../constants/tokens';

interface Props extends ViewProps {
  raised?: boolean;
  /** Leaves the padding to its content, so that all of the card can be pressed. */
  flush?: boolean;
}

export function Card({ raised, flush, style, ...rest }: Props) {
  const { colors, shadows } = useTheme();
  const themed = {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    boxShadow: raised ? shadows.raised : shadows.card,
  };
  return (
    <View
      {...rest}
      style={[styles.card, !flush && styles.padded, raised && styles.raised, themed, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card },
  padded: { paddingVertical: 12, paddingHorizontal: 14 },
  raised: { borderRadius: radius.raised },
});
