import { StyleSheet, View } from 'react-native';
import Svg, { Polyline, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { Hatching } from './Hatching';
import { size } from '../../constants/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const HEIGHT = size.plot;
const INSET = 4;
/** As fractions of a column. */
const BAR = { left: 0.18, width: 0.64 };

interface ChartColumn {
  key: string;
  label: string;
  /** The column as a screen reader says it. */
  spoken: string;
  bar: number;
  line?: number;
  color: string;
  isForecast: boolean;
}

interface Props {
  columns: readonly ChartColumn[];
  lineColor?: string;
  selectedKey: string;
  testID: string;
  formatAxis(value: number): string;
  onSelect(key: string): void;
}

/** Bars from zero, upwards or downwards, with an optional line. A forecast's bars are hatched. */
export function ColumnChart({
  columns,
  lineColor,
  selectedKey,
  testID,
  formatAxis,
  onSelect,
}: Props) {
  const { colors } = useTheme();
  const values = columns.flatMap(({ bar, line = 0 }) => [bar, line]);
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  const yOf = (value: number) =>
    high === low ? HEIGHT / 2 : INSET + ((high - value) / (high - low)) * (HEIGHT - 2 * INSET);
  const spanOf = (bar: number) => ({
    top: yOf(Math.max(bar, 0)),
    height: Math.abs(yOf(bar) - yOf(0)),
  });

  return (
    <View>
      <AxisLabel text={formatAxis(high)} />
      <View style={styles.columns}>
        {columns.map(({ key, label, spoken, bar, color, isForecast }, at) => (
          <Touchable
            key={at}
            aria-label={spoken}
            testID={testID}
            style={[styles.column, key === selectedKey && { backgroundColor: colors.divider }]}
            onPress={() => onSelect(key)}
          >
            {isForecast && bar !== 0 && (
              <Hatching color={color} style={[styles.bar, spanOf(bar)]} />
            )}
            <Text
              variant={key === selectedKey ? 'tag' : 'small'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        ))}
        <View aria-hidden style={styles.plot}>
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${columns.length} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <Rect y={yOf(0)} width={columns.length} height={1} fill={colors.outline} />
            {columns.map(({ bar, color, isForecast }, at) => {
              const { top, height } = spanOf(bar);
              return (
                !isForecast && (
                  <Rect
                    key={at}
                    x={at + BAR.left}
                    y={top}
                    width={BAR.width}
                    height={height}
                    fill={color}
                  />
                )
              );
            })}
            {lineColor !== undefined && (
              <Polyline
                points={columns.map(({ line = 0 }, at) => `${at + 0.5},${yOf(line)}`).join(' ')}
                fill="none"
                stroke={lineColor}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
                vectorEffect="non-scaling-stroke"
              />
            )}
          </Svg>
          <AxisLabel text={formatAxis(low)} />
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="small" tone="secondary" maxFontSizeMultiplier={1.2} aria-hidden>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, paddingTop: HEIGHT + 18, paddingBottom: 2, borderRadius: 6 },
  plot: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: { position: 'absolute', left: `${BAR.left * 100}%`, width: `${BAR.width * 100}%` },
});
