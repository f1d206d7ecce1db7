import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { useFontScale } from './useFontScale';
import { useWindow } from './WindowProvider';
import type { Tone } from '../../constants/themes';
import { space, textStyles } from '../../constants/tokens';

const SIZES = ['hero', 'display', 'figure'] as const;
const CHARACTER_WIDTH_EM = 0.62;
/** The screen's margins and the card's padding. */
const FRAME_WIDTH = 4 * space.md;

interface Props {
  label: string;
  value: string;
  tone: Tone;
  note?: string;
  /** The whole card as a screen reader says it. */
  spoken?: string;
  testID?: string;
}

/** A screen's main figure, as large as fits on one line. */
export function FigureCard({ label, value, tone, note, spoken, testID }: Props) {
  const ems = value.length * CHARACTER_WIDTH_EM * useFontScale();
  const maxWidth = useWindow().width - FRAME_WIDTH;
  const variant = SIZES.find((size) => textStyles[size].fontSize * ems <= maxWidth) ?? 'heading';
  return (
    <Card raised accessible role="summary" aria-label={spoken}>
      <Text variant="label" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} testID={testID}>
        {value}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </Card>
  );
}

/** Red when money is short. The minus sign says the same without colour. */
export const getBalanceTone = (cents: number): Tone => (cents < 0 ? 'expense' : 'income');

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
