import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { createThemedStyles } from './createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { radius, size, space } from '../../constants/tokens';

const TONES = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'expense',
} as const;

export type ButtonKind = keyof typeof TONES;

interface LinkProps extends TouchableProps {
  label: string;
  icon?: IconName;
}

interface Props extends LinkProps {
  kind?: ButtonKind;
  busy?: boolean;
}

export function Button({ label, icon, kind = 'primary', busy, disabled, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[kind];
  return (
    <Touchable
      // Without a label, TalkBack keeps saying "busy" after `busy` has ended.
      aria-label={label}
      {...rest}
      style={[styles.button, styles[kind], style]}
      disabled={disabled || busy}
      aria-busy={busy}
    >
      {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function LinkButton({ label, icon, style, ...rest }: LinkProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} style={[styles.link, style]}>
      {icon && <Icon name={icon} size={18} tone="primary" />}
      <Text variant="label" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: size.field,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.field,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.primary },
  danger: { borderWidth: 1, borderColor: colors.expense },
  plain: {},
  link: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
