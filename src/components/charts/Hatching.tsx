import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { size } from '../../constants/tokens';

const BAND_COUNT = 56;
const LATER_BANDS = Array.from({ length: BAND_COUNT - 1 }, (_, at) => at + 1);

/** A striped box. The stripes are cut from a square, which keeps them at one angle in any box. */
export function Hatching({ color, style }: { color: string; style: StyleProp<ViewStyle> }) {
  return (
    <View style={[style, styles.box, { borderColor: color }]} testID="hatching">
      <Stripes color={color} />
    </View>
  );
}

const Stripes = memo(function Stripes({ color }: { color: string }) {
  const { card } = useTheme().colors;
  return (
    <LinearGradient
      colors={[
        color,
        color,
        ...LATER_BANDS.flatMap((band) => (band % 2 ? [card, card] : [color, color])),
      ]}
      locations={[
        0,
        1 / BAND_COUNT,
        ...LATER_BANDS.flatMap((band) => [band / BAND_COUNT, (band + 1) / BAND_COUNT]),
      ]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.square}
    />
  );
});

const styles = StyleSheet.create({
  box: { overflow: 'hidden', borderWidth: 1 },
  square: { width: size.plot, height: size.plot },
});
