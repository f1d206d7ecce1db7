import { StyleSheet } from 'react-native';

import { radius, space } from '../../constants/tokens';
import { Disc } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DOT_SIZE = 10;
const GAP = 6;
const MIN_NAME_WIDTH = 68;

/** What a row needs besides its amount, at a font scale of 1. */
export const LEGEND_LABEL_WIDTH = DOT_SIZE + MIN_NAME_WIDTH + 2 * GAP;

interface Props {
  name: string;
  color: string;
  amount: string;
  onPress(): void;
}

export function LegendRow({ name, color, amount, onPress }: Props) {
  return (
    <Touchable testID="legend-row" style={styles.row} onPress={onPress}>
      <Disc color={color} size={DOT_SIZE} />
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="label" style={styles.amount}>
        {amount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    borderRadius: radius.field,
  },
  name: { flex: 1 },
  amount: { flexShrink: 0 },
});
