import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/themes';
import { space } from '../../constants/tokens';
import { FigureCard } from '../common/FigureCard';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  note: string;
  children?: ReactNode;
}

/** The total above an insight's rows. */
export function InsightHeader({ tone = 'text', children, ...figureProps }: Props) {
  return (
    <View style={styles.container} testID="insight-header">
      <FigureCard {...figureProps} tone={tone} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: space.md, gap: 12 },
});
