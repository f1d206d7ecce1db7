import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { listAxisTicks } from './axisTicks';
import { Hatching } from './Hatching';
import { size, space } from '../../constants/tokens';
import { createThemedStyles } from '../common/createThemedStyles';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The height of an axis label. The plot is inset by half of it, which centres it on its line. */
const TICK_HEIGHT = 20;
const HEIGHT = size.plot + TICK_HEIGHT;

interface ChartColumn {
  key: string;
  label: string;
  /** The column's accessibility label. */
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
  formatAxis(cents: number): string;
  onSelect(key: string): void;
}

/** Maps an amount to its distance from the chart's top. `ticks` are descending. */
function createScale(ticks: readonly number[]) {
  const [max, min] = [Math.max(...ticks), Math.min(...ticks)];
  return (cents: number) =>
    TICK_HEIGHT / 2 + (max === min ? 0.5 : (max - cents) / (max - min)) * size.plot;
}

/** Bars from zero, upwards or downwards, with an optional line. A forecast's bars are hatched. */
export function ColumnChart(props: Props) {
  const { columns, lineColor, selectedKey, testID, formatAxis, onSelect } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const ticks = listAxisTicks(columns.flatMap(({ bar, line = 0 }) => [bar, line]));
  const getY = createScale(ticks);

  return (
    <View style={styles.chart}>
      <View aria-hidden style={ticks.length > 1 ? styles.axis : styles.singleTickAxis}>
        {ticks.map((tick) => (
          <View key={tick} style={styles.tick}>
            <Text
              variant="small"
              tone="secondary"
              maxFontSizeMultiplier={1.2}
              testID="axis-label"
              style={styles.tickLabel}
            >
              {formatAxis(tick)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[
              styles.gridLine,
              { top: getY(tick), backgroundColor: tick === 0 ? colors.outline : colors.divider },
            ]}
          />
        ))}
        {columns.map(({ key, bar, line, ...column }, index) => (
          <ColumnButton
            key={index}
            {...column}
            columnKey={key}
            barTop={getY(Math.max(bar, 0))}
            barHeight={Math.abs(getY(bar) - getY(0))}
            isSelected={key === selectedKey}
            testID={testID}
            onSelect={onSelect}
          />
        ))}
        {lineColor !== undefined && (
          <View aria-hidden style={styles.overlay}>
            <Svg
              width="100%"
              height={HEIGHT}
              viewBox={`0 0 ${columns.length} ${HEIGHT}`}
              preserveAspectRatio="none"
            >
              <Polyline
                points={columns
                  .map(({ line = 0 }, index) => `${index + 0.5},${getY(line)}`)
                  .join(' ')}
                fill="none"
                stroke={lineColor}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
                vectorEffect="non-scaling-stroke"
              />
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}

interface ColumnButtonProps
  extends Omit<ChartColumn, 'key' | 'bar' | 'line'>, Pick<Props, 'testID' | 'onSelect'> {
  columnKey: string;
  barTop: number;
  barHeight: number;
  isSelected: boolean;
}

const ColumnButton = memo(function ColumnButton(props: ColumnButtonProps) {
  const { columnKey, label, spoken, color, isForecast, isSelected, testID, onSelect } = props;
  const styles = useStyles();

  function renderBar() {
    if (props.barHeight === 0) return null;
    const bounds = { top: props.barTop, height: props.barHeight };
    return isForecast ? (
      <Hatching color={color} style={[styles.bar, bounds]} />
    ) : (
      <View style={[styles.bar, bounds, { backgroundColor: color }]} />
    );
  }

  return (
    <Touchable
      aria-label={spoken}
      testID={testID}
      style={[styles.column, isSelected && styles.selectedColumn]}
      onPress={() => onSelect(columnKey)}
    >
      {renderBar()}
      <Text variant={isSelected ? 'tag' : 'small'} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: space.xs },
  axis: { height: HEIGHT, justifyContent: 'space-between' },
  singleTickAxis: { height: HEIGHT, justifyContent: 'center' },
  tick: { height: TICK_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  // Android does not apply `maxFontSizeMultiplier` to a line height.
  tickLabel: { lineHeight: undefined },
  plot: { flex: 1, flexDirection: 'row' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  column: { flex: 1, paddingTop: HEIGHT, paddingBottom: 2, borderRadius: 6 },
  selectedColumn: { backgroundColor: colors.divider },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: { position: 'absolute', left: '18%', width: '64%' },
}));
