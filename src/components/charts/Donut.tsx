import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { sumBy } from '../../budget/collections';
import { needsOutline } from '../../constants/colorMath';

export const DONUT_SIZE = 120;
const CENTER = DONUT_SIZE / 2;
const OUTER_RADIUS = CENTER - 1;
const INNER_RADIUS = 40;
/** Separates adjacent slices, which can have the same colour. */
const SLICE_GAP = 2;

interface Props {
  slices: readonly { color: string; value: number }[];
  /** For screen readers. */
  label: string;
  /** Rendered in the centre. */
  children: ReactNode;
}

/** `turns` is an angle as a fraction of the circle, clockwise from the top. */
function formatPoint(radius: number, turns: number): string {
  const angle = turns * 2 * Math.PI;
  const x = CENTER + radius * Math.sin(angle);
  const y = CENTER - radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** A start point and two SVG arcs, since a single one cannot draw a full circle. */
function formatArc(radius: number, from: number, to: number, gap: number): string {
  const direction = Math.sign(to - from);
  const inset = direction * Math.min(gap / (4 * Math.PI * radius), Math.abs(to - from) / 4);
  const command = ` A${radius} ${radius} 0 0 ${direction > 0 ? 1 : 0} `;
  return [from + inset, (from + to) / 2, to - inset]
    .map((turns) => formatPoint(radius, turns))
    .join(command);
}

function formatSlicePath(from: number, to: number, isOnlySlice: boolean): string {
  const gap = isOnlySlice ? 0 : SLICE_GAP;
  const outer = formatArc(OUTER_RADIUS, from, to, gap);
  const inner = formatArc(INNER_RADIUS, to, from, gap);
  return `M${outer} ${isOnlySlice ? 'ZM' : 'L'}${inner}Z`;
}

export function Donut({ slices, label, children }: Props) {
  const { colors } = useTheme();
  const visibleSlices = slices.filter(({ value }) => value > 0);
  const total = sumBy(visibleSlices, ({ value }) => value);
  const getStart = (index: number) =>
    sumBy(visibleSlices.slice(0, index), ({ value }) => value) / total;

  return (
    <View accessible role="img" aria-label={label} testID="donut" style={styles.container}>
      <Svg width={DONUT_SIZE} height={DONUT_SIZE} style={StyleSheet.absoluteFill}>
        {visibleSlices.map(({ color }, index) => (
          <Path
            key={index}
            d={formatSlicePath(getStart(index), getStart(index + 1), visibleSlices.length === 1)}
            fill={color}
            stroke={needsOutline(color, colors.card) ? colors.outline : 'none'}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: DONUT_SIZE,
    height: DONUT_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
