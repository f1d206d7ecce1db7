import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, size, space } from '../../constants/tokens';

interface Props {
  label: string;
  detail?: string;
  isSelected: boolean;
  testID?: string;
  onPress(): void;
}

/** One choice of a `radiogroup`, with a second line that explains it. */
export function RadioRow({ label, detail, isSelected, ...touchableProps }: Props) {
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.row} {...touchableProps}>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        tone={isSelected ? 'primary' : 'secondary'}
      />
      <View style={styles.lines}>
        <Text variant="row">{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radius.field,
  },
  lines: { flex: 1 },
});
