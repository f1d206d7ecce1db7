import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { size, space } from '../../constants/tokens';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.track} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isOn}
            style={[styles.segment, isOn && styles.selected]}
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
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: size.target / 2 + 1,
    backgroundColor: colors.panel,
  },
  segment: {
    flex: 1,
    minHeight: size.target,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    justifyContent: 'center',
    borderRadius: size.target / 2,
  },
  selected: { backgroundColor: colors.primary },
}));
