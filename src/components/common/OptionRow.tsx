import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Note } from './Note';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindow } from './WindowProvider';
import { size, space } from '../../constants/tokens';

/** The sheet's margins, a disc, the check mark and a button beside the row. */
const MAX_WIDTH_BESIDE_LABEL = 150;

export interface OptionContent {
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface Props extends OptionContent {
  isOn: boolean;
  testID?: string;
  onPress(): void;
}

export function OptionRow({ label, detail, leading, isOn, testID, onPress }: Props) {
  const lineWidth = useWindow().width - MAX_WIDTH_BESIDE_LABEL;
  return (
    <Touchable
      style={styles.row}
      role="radio"
      aria-checked={isOn}
      testID={testID}
      onPress={onPress}
    >
      {leading}
      <View style={styles.lines}>
        <Text
          variant={isOn ? 'strong' : 'body'}
          tone={isOn ? 'primary' : 'text'}
          lineWidth={lineWidth}
        >
          {label}
        </Text>
        {detail !== undefined && <Note>{detail}</Note>}
      </View>
      {isOn && <Icon name="checkmark" tone="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.field,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  lines: { flex: 1 },
});
