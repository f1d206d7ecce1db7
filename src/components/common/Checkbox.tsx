import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { size } from '../../constants/tokens';

export interface CheckboxProps {
  /** For screen readers. */
  label: string;
  isChecked: boolean;
  testID?: string;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, testID, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      testID={testID}
      style={styles.target}
      onPress={() => onChange(!isChecked)}
    >
      <CheckboxIndicator isChecked={isChecked} />
    </Touchable>
  );
}

/** The box alone, for a parent that handles the press. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={isChecked ? styles.checked : styles.unchecked}>
      {isChecked && <Icon name="checkmark-sharp" size={16} tone="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const box = { ...centered, width: 22, height: 22, borderRadius: 5 };
  return {
    target: { ...centered, width: size.target, height: size.target, borderRadius: size.target / 2 },
    checked: { ...box, backgroundColor: colors.primary },
    unchecked: { ...box, borderWidth: 1.5, borderColor: colors.secondary },
  };
});
