import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { radius, size, space } from '../../constants/tokens';

interface Props {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error below. */
export function Field({ label, error, children }: Props) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text variant="caption" tone="expense" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

interface PickerProps {
  label: string;
  value: string;
  error?: string;
  leading?: ReactNode;
  icon?: IconName | null;
  testID?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField(props: PickerProps) {
  const { label, value, error, leading, icon = 'chevron-down', ...touch } = props;
  const styles = useFieldStyles();
  return (
    <Field label={label} error={error}>
      <Touchable
        {...touch}
        aria-label={`${label}: ${value}`}
        style={[styles.box, !!error && styles.invalid]}
      >
        {leading}

        <Text numberOfLines={2} style={styles.value}>
          {value}
        </Text>

        {icon && <Icon name={icon} size={16} tone="secondary" />}
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: space.xs },
  box: {
    minHeight: size.field,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
  },
  focused: { borderWidth: 2, paddingHorizontal: 11, borderColor: colors.primary },
  invalid: { borderColor: colors.expense },
  value: { flex: 1, color: colors.text },
}));
