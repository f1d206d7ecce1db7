import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { styled } from 'styled-components/native';

import { size } from '../../constants/tokens';
import { Field } from '../common/Field';

const THUMB = 28;
const INNER_STOPS = [1, 2, 3, 4, 5].map((sixth) => sixth / 6);
const SPOKEN_STEPS = 20;

interface Props {
  label: string;
  value: number;
  max: number;
  colorAt(value: number): string;
  onChange(value: number): void;
}

export function GradientSlider({ label, value, max, colorAt, onChange }: Props) {
  const track = useRef({ left: 0, width: 0 });
  const change = (next: number) => onChange(Math.min(Math.max(next, 0), max));

  function drag({ nativeEvent }: GestureResponderEvent) {
    const { left, width } = track.current;
    change(((nativeEvent.pageX - left - THUMB / 2) / (width - THUMB)) * max);
  }

  function grab(event: GestureResponderEvent) {
    track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    drag(event);
    // Keeps Android's scroll view from taking the gesture over.
    return true;
  }

  return (
    <Field label={label}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          change(value + (nativeEvent.actionName === 'increment' ? max : -max) / SPOKEN_STEPS)
        }
        onLayout={({ nativeEvent }) => {
          track.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={grab}
        onResponderMove={drag}
      >
        <View style={styles.picture}>
          <LinearGradient
            colors={
              [colorAt(0), ...INNER_STOPS.map((stop) => colorAt(stop * max)), colorAt(max)] as [
                string,
                string,
              ]
            }
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.gradient}
          />
          <View style={styles.travel}>
            <Thumb style={{ left: `${(value / max) * 100}%`, backgroundColor: colorAt(value) }} />
          </View>
        </View>
      </View>
    </Field>
  );
}

const Thumb = styled.View`
  width: ${THUMB}px;
  height: ${THUMB}px;
  border: 3px solid ${({ theme }) => theme.colors.text};
  border-radius: ${THUMB / 2}px;
`;

const styles = StyleSheet.create({
  picture: { height: size.target, justifyContent: 'center', pointerEvents: 'none' },
  gradient: {
    position: 'absolute',
    top: (size.target - 16) / 2,
    left: 0,
    right: 0,
    height: 16,
    borderRadius: 8,
  },
  travel: { marginRight: THUMB },
});
