import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Tone } from '../../constants/themes';
import { textStyles, type TextVariant } from '../../constants/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'text', align = 'left', style, ...rest }: Props) {
  const color = useTheme().colors[tone];
  return (
    <NativeText
      {...rest}
      style={[textStyles[variant], { color, textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
