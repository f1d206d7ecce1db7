import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { sumBy } from '../../budget/collections';
import { needsOutline } from '../../constants/colorMath';
import { Layer } from '../common/layout';

const SIZE = 152;
const OUTER = SIZE / 2 - 1;
const INNER = 49;
/** Keeps neighbouring slices apart, even when they have one colour. */
const GAP = 2.5;

interface Props {
  slices: readonly { key: string; color: string; value: number }[];
  /** The chart as a screen reader says it. */
  label: string;
  /** Shown in the hole. */
  children: ReactNode;
}

/** A piece of the ring between two fractions of a full turn, clockwise from the top. */
function slicePath(from: number, to: number, gap: number): string {
  const arc = (radius: number) => {
    const inset = Math.min(gap / 2 / (2 * Math.PI * radius), (to - from) / 4);
    const point = (turn: number) =>
      `${SIZE / 2 + radius * Math.sin(turn * 2 * Math.PI)} ${SIZE / 2 - radius * Math.cos(turn * 2 * Math.PI)}`;
    return {
      start: point(from + inset),
      middle: point((from + to) / 2),
      end: point(to - inset),
      bend: `A${radius} ${radius} 0 0`,
    };
  };
  const [outer, inner] = [arc(OUTER), arc(INNER)];
  return [
    `M${outer.start} ${outer.bend} 1 ${outer.middle} ${outer.bend} 1 ${outer.end}`,
    `${gap ? 'L' : 'ZM'}${inner.end} ${inner.bend} 0 ${inner.middle} ${inner.bend} 0 ${inner.start}Z`,
  ].join(' ');
}

export function Donut({ slices, label, children }: Props) {
  const { colors } = useTheme();
  const drawn = slices.filter(({ value }) => value > 0);
  const total = sumBy(drawn, ({ value }) => value);
  const turnAt = (at: number) => sumBy(drawn.slice(0, at), ({ value }) => value) / total;

  return (
    <Frame accessible role="img" aria-label={label} testID="donut">
      <Svg width={SIZE} height={SIZE}>
        {drawn.map(({ key, color }, at) => (
          <Path
            key={key}
            d={slicePath(turnAt(at), turnAt(at + 1), drawn.length > 1 ? GAP : 0)}
            fill={color}
            stroke={needsOutline(color, colors.card) ? colors.outline : 'none'}
          />
        ))}
      </Svg>
      <Hole>{children}</Hole>
    </Frame>
  );
}

const Frame = styled.View`
  align-self: center;
`;

const Hole = styled(Layer)`
  align-items: center;
  justify-content: center;
`;
