import { memo, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import type { Tone } from '../../constants/themes';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../../constants/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<NativeText>;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  align = 'left',
  style,
  ...rest
}: Props) {
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...rest}
      style={[styles.wraps, styles[variant], styles[align], toneStyles[tone], style]}
    />
  );
});

const useToneStyles = createThemedStyles(({ colors }) => ({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  income: { color: colors.income },
  expense: { color: colors.expense },
  page: { color: colors.page },
}));

const styles = StyleSheet.create({
  ...textStyles,
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
