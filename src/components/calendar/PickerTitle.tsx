import { StyleSheet } from 'react-native';

import { MAX_TITLE_FONT_SCALE, radius, size, space } from '../../constants/tokens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  text: string;
  /** What a press opens, for screen readers. */
  actionLabel: string;
  testID: string;
  onPress(): void;
}

/** The month or year between a picker's arrows. It opens the next coarser grid. */
export function PickerTitle({ text, actionLabel, testID, onPress }: Props) {
  return (
    <Touchable aria-label={`${text}: ${actionLabel}`} style={styles.title} onPress={onPress}>
      <Text
        variant="strong"
        tone="primary"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        aria-live="polite"
        testID={testID}
      >
        {text}
      </Text>
      <Icon name="chevron-down" size={16} tone="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.field,
  },
});
