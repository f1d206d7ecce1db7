import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { estimateLongestWordWidth } from './textFit';
import { Touchable } from './Touchable';
import { useFontScale } from './useFontScale';
import { useWindow } from './WindowProvider';
import { size, space } from '../../constants/tokens';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among two or three: side by side, or stacked if a word would break. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const segmentWidth = (useWindow().width - 2 * space.md) / options.length;
  const maxWordWidth = (segmentWidth - 2 * space.sm) / useFontScale();
  const fitsInRow = options.every(
    (option) => estimateLongestWordWidth(option.label, 'label') <= maxWordWidth,
  );
  return (
    <View style={[styles.track, fitsInRow && styles.row]} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isOn}
            style={[styles.segment, fitsInRow && styles.segmentInRow, isOn && styles.selected]}
            testID={option.testID}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" align="center" tone={isOn ? 'onPrimary' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: size.target / 2 + 1,
    backgroundColor: colors.panel,
  },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: size.target,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    justifyContent: 'center',
    borderRadius: size.target / 2,
  },
  segmentInRow: { flex: 1 },
  selected: { backgroundColor: colors.primary },
}));
