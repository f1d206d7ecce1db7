import { StyleSheet } from 'react-native';

import { radius, size, space } from '../../constants/tokens';
import { createThemedStyles } from '../common/createThemedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  icon: IconName;
  text: string;
  isLast: boolean;
  testID: string;
  onPress(): void;
}

/** A one-line row that continues the card of the `ListRow` above it. */
export function WarningRow({ icon, text, isLast, ...touchableProps }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, isLast && styles.last]} {...touchableProps}>
      <Icon name={icon} size={18} tone="expense" />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: size.target,
    paddingVertical: space.xs,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.cardEdge,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  text: { flex: 1 },
}));
