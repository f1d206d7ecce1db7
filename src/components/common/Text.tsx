import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Tone } from '../../constants/themes';
import { textStyles, type TextVariant } from '../../constants/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  align = 'left',
  style,
  ...rest
}: Props) {
  const color = useTheme().colors[tone];
  return (
    <NativeText
      {...rest}
      style={[styles.wraps, styles[variant], styles[align], { color }, style]}
    />
  );
});

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
