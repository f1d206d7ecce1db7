import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { inkOn, needsOutline } from '../../constants/colorMath';
import type { Tone } from '../../constants/themes';
import { radius, size as sizes } from '../../constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** One text node. The library's component adds two wrappers that wait for the font, as App does. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', color }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: color ?? colors[tone] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

interface DiscProps {
  icon?: IconName;
  /** Any colour: the icon and outline adapt to it. Without one, the disc takes the theme's tint. */
  color?: string;
  size?: number;
}

export const Disc = memo(function Disc({ icon, color, size = sizes.disc }: DiscProps) {
  const { colors } = useTheme();
  const fill = { width: size, height: size, backgroundColor: color ?? colors.primaryTint };
  const hasOutline = color !== undefined && needsOutline(color, colors.card);
  const outline = hasOutline && { borderWidth: 1, borderColor: colors.outline };
  return (
    <View style={[styles.disc, fill, outline]} testID="disc">
      {icon && <Icon name={icon} size={size / 2} color={color ? inkOn(color) : colors.primary} />}
    </View>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
