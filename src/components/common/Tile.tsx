import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { radius, space } from '../../constants/tokens';

interface Props {
  label: string;
  value: string;
  tone: 'income' | 'expense' | 'primary';
  testID?: string;
}

/** A tinted figure. Two share a line of a `Wrap` while their amounts fit. */
export const Tile = memo(function Tile({ label, value, tone, testID }: Props) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.tile, styles[tone]]}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="heading" tone={tone} testID={testID}>
        {value}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '48.5%',
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: 12,
    borderRadius: radius.card,
    borderLeftWidth: 4,
  },
  income: { borderLeftColor: colors.income, backgroundColor: colors.incomeTint },
  expense: { borderLeftColor: colors.expense, backgroundColor: colors.expenseTint },
  primary: { borderLeftColor: colors.primary, backgroundColor: colors.primaryTint },
}));
