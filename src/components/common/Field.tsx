import type { ReactNode } from 'react';
import { css, styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Column, Fill } from './layout';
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
  useAnnouncement(error);
  return (
    <Column $gap="xs">
      {label !== undefined && <Text variant="label">{label}</Text>}
      {children}
      {error !== undefined && (
        <Text variant="caption" tone="expense" role="alert">
          {error}
        </Text>
      )}
    </Column>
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
  return (
    <Field label={label} error={error}>
      <PickerBox {...touch} aria-label={`${label}: ${value}`} $edge={error ? 'expense' : 'outline'}>
        {leading}
        <Fill>
          <Text numberOfLines={2}>{value}</Text>
        </Fill>
        {icon && <Icon name={icon} size={16} tone="secondary" />}
      </PickerBox>
    </Field>
  );
}

export interface FieldBoxProps {
  $edge: 'outline' | 'primary' | 'expense';
}

export const fieldBox = css<FieldBoxProps>`
  min-height: ${size.field}px;
  padding: 0 12px;
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
  border: 1px solid ${({ theme, $edge }) => theme.colors[$edge]};
  border-radius: ${radius.field}px;
`;

const PickerBox = styled(Touchable)<FieldBoxProps>`
  ${fieldBox}
`;
