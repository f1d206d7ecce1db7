import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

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

export function Button({ label, icon, kind = 'primary', busy, disabled, ...rest }: Props) {
  const { colors } = useTheme();
  const tone = TONES[kind];
  return (
    <Frame {...rest} $kind={kind} disabled={disabled || busy} aria-busy={busy}>
      {busy && <ActivityIndicator color={colors[tone]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Frame>
  );
}

export function LinkButton({ label, icon, ...rest }: LinkProps) {
  return (
    <LinkFrame {...rest}>
      {icon && <Icon name={icon} size={18} tone="primary" />}
      <Text variant="label" tone="primary">
        {label}
      </Text>
    </LinkFrame>
  );
}

const Frame = styled(Touchable)<{ $kind: ButtonKind }>`
  min-height: ${size.field}px;
  padding: ${space.sm}px ${space.md}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${space.sm}px;
  border-radius: ${radius.field}px;
  border-width: ${({ $kind }) => ($kind === 'plain' ? 0 : 1)}px;
  border-color: ${({ theme, $kind }) => theme.colors[$kind === 'danger' ? 'expense' : 'primary']};
  background-color: ${({ theme, $kind }) => ($kind === 'primary' ? theme.colors.primary : 'transparent')};
`;

const LinkFrame = styled(Touchable)`
  min-height: ${size.target}px;
  min-width: ${size.target}px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: 6px;
`;
