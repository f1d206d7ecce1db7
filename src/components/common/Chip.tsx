import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Wrap } from './layout';
import type { ChoiceProps } from './Segmented';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useFontScale } from './useFontScale';
import { radius, size, space } from '../../constants/tokens';

const MAX_LABEL_WIDTH = 236;

interface Props extends TouchableProps {
  label: string;
  isOn?: boolean;
  icon?: IconName;
}

export function Chip({ label, isOn = false, icon, style, ...rest }: Props) {
  const styles = useStyles();
  const maxWidth = MAX_LABEL_WIDTH * useFontScale();
  const tone = isOn ? 'primary' : 'text';
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={[styles.pill, isOn ? styles.selected : styles.unselected]}>
        <Text variant="label" tone={tone} numberOfLines={1} style={{ maxWidth }}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One choice among a few, laid out over as many lines as it takes. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={isOn}
            label={option.label}
            isOn={isOn}
            testID={option.testID}
            icon={isOn ? 'checkmark' : undefined}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Wrap>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    paddingVertical: 7,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  unselected: { borderColor: colors.divider, backgroundColor: colors.panel },
}));
