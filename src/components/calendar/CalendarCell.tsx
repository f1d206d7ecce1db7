import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size } from '../../constants/tokens';
import { createThemedStyles } from '../common/createThemedStyles';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

/** By column count. Rounded down, so that a row's last cell never wraps to the next row. */
export const cellWidths = StyleSheet.create({
  3: { width: '33.33%' },
  4: { width: '24.99%' },
  7: { width: '14.28%' },
});

interface CellProps extends TouchableProps {
  text: string;
  columnCount: keyof typeof cellWidths;
  isSelected: boolean;
  /** Marks today, this month or this year. */
  isCurrent?: boolean;
}

export function CalendarCell({ text, columnCount, isSelected, isCurrent, ...rest }: CellProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.cell,
        cellWidths[columnCount],
        isCurrent && styles.current,
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant={isSelected || isCurrent ? 'strong' : 'body'}
        tone={isSelected ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function CalendarGrid({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().grid}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  cell: { height: size.target, justifyContent: 'center', borderRadius: radius.pill },
  current: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
