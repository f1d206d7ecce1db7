import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'styled-components/native';

import { inkOn, needsOutline } from '../../constants/colorMath';
import type { Tone } from '../../constants/themes';
import { radius, size as sizes } from '../../constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

const getGlyph = (name: IconName) => String.fromCodePoint(Number(Ionicons.glyphMap[name]));

/** One text node. The library's component adds two wrappers that wait for the font, as App does. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[tone] }]}
    >
      {getGlyph(name)}
    </Text>
  );
});

interface DiscProps {
  icon?: IconName;
  /** Any colour: the icon and outline adapt to it. Without one, the disc takes the theme's tint. */
  color?: string;
  size?: number;
}

/** A text node with a round background, so that a row needs no view for it. */
export const Disc = memo(function Disc({ icon, color, size = sizes.disc }: DiscProps) {
  const { colors } = useTheme();
  const borderWidth = color && needsOutline(color, colors.card) ? 1 : 0;
  const style = {
    width: size,
    height: size,
    fontSize: size / 2,
    lineHeight: size - 2 * borderWidth,
    borderWidth,
    borderColor: colors.outline,
    backgroundColor: color ?? colors.primaryTint,
    color: color ? inkOn(color) : colors.primary,
  };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, styles.disc, style]}
      testID="disc"
    >
      {icon && getGlyph(icon)}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  disc: { flexShrink: 0, textAlign: 'center', borderRadius: radius.pill },
});
