import { memo, type Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { HyphenatedText } from './HyphenatedText';
import { findMaxAmountScale, listOverlongWords } from './textFit';
import { useWindow } from './WindowProvider';
import type { Tone } from '../../constants/themes';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '../../constants/tokens';

/** The screen's margins, and a card's padding or one icon button. */
const USUAL_INSET = 88;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /**
   * A word that is wider than this is hyphenated, and an amount is enlarged only up to it. The
   * default suits a text across the screen.
   */
  lineWidth?: number;
  maxFontSizeMultiplier?: number;
  ref?: Ref<NativeText>;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  align = 'left',
  lineWidth,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...rest
}: Props) {
  const toneStyles = useToneStyles();
  const { width, fontScale } = useWindow();
  const text = typeof rest.children === 'string' && rest.numberOfLines !== 1 ? rest.children : '';
  const maxWidth = lineWidth ?? width - USUAL_INSET;
  const maxScale =
    fontScale > 1
      ? Math.min(maxFontSizeMultiplier, findMaxAmountScale(text, variant, maxWidth))
      : maxFontSizeMultiplier;
  const words = listOverlongWords(text, variant, maxWidth / Math.min(fontScale, maxScale));
  const textProps = {
    ...rest,
    maxFontSizeMultiplier: maxScale,
    style: [styles.wraps, styles[variant], styles[align], toneStyles[tone], style],
  };

  if (words.length === 0) return <NativeText {...textProps} />;
  return (
    <HyphenatedText {...textProps} words={words}>
      {text}
    </HyphenatedText>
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
