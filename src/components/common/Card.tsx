import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { radius } from '../../constants/tokens';

interface Props extends ViewProps {
  raised?: boolean;
  /** Leaves the padding to its content, so that all of the card can be pressed. */
  flush?: boolean;
}

export function Card({ raised, flush, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View
      {...rest}
      style={[styles.card, !flush && styles.padded, raised && styles.raised, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  padded: { paddingVertical: 12, paddingHorizontal: 14 },
  raised: { borderRadius: radius.raised, boxShadow: shadows.raised },
}));
