import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { radius, size } from '../../constants/tokens';
import { Field } from '../common/Field';

const TRACK_HEIGHT = 12;
/** The hue circle has six sectors, within each of which a linear gradient is exact. */
const SECTOR_COUNT = 6;
const SCREEN_READER_STEP_COUNT = 20;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number;
  max: number;
  getColor(value: number): string;
  onChange(value: number): void;
}

/** The platform's slider, on a track that shows the colour of each value. */
export function GradientSlider({ label, value, max, getColor, onChange }: Props) {
  const { colors } = useTheme();
  const getStopColor = (index: number) => getColor((index / SECTOR_COUNT) * max);

  function stepValue({ nativeEvent }: AccessibilityActionEvent) {
    const step = max / SCREEN_READER_STEP_COUNT;
    const isIncrement = nativeEvent.actionName === 'increment';
    onChange(isIncrement ? Math.min(value + step, max) : Math.max(value - step, 0));
  }

  return (
    <Field label={label}>
      {/* VoiceOver cannot adjust the library's view, so this one takes its place. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={stepValue}
      >
        <LinearGradient
          colors={[getStopColor(0), getStopColor(1), ...[2, 3, 4, 5, 6].map(getStopColor)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.track}
        />
        <View aria-hidden>
          <Slider
            value={value}
            maximumValue={max}
            tapToSeek
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor={colors.text}
            style={styles.slider}
            onValueChange={onChange}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.target },
  track: {
    position: 'absolute',
    top: (size.target - TRACK_HEIGHT) / 2,
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: radius.pill,
  },
});
