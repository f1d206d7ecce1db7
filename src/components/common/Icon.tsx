import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { inkOn, needsOutline } from '../../constants/colorMath';
import type { Tone } from '../../constants/themes';
import { size as sizes } from '../../constants/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: Props) {
  return <Ionicons name={name} size={size} color={useTheme().colors[tone]} aria-hidden />;
});

interface DiscProps {
  icon?: IconName;
  /** Any colour: the icon and outline adapt to it. Without one, the disc takes the theme's tint. */
  color?: string;
  size?: number;
}

export const Disc = memo(function Disc({ icon, color, size = sizes.disc }: DiscProps) {
  const { colors } = useTheme();
  const borderWidth = color && needsOutline(color, colors.card) ? 1 : 0;
  const backgroundColor = color ?? colors.primaryTint;
  const ink = color ? inkOn(color) : colors.primary;
  return (
    <Circle style={{ width: size, height: size, backgroundColor, borderWidth }} testID="disc">
      {icon && <Ionicons name={icon} size={size / 2} color={ink} aria-hidden />}
    </Circle>
  );
});

const Circle = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: 999px;
  border-color: ${({ theme }) => theme.colors.outline};
`;
