import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Card } from './Card';
import { Text } from './Text';
import type { Tone } from '../../constants/themes';
import { textStyles } from '../../constants/tokens';

const SIZES = ['hero', 'display', 'figure'] as const;
const CHARACTER_WIDTH_EM = 0.62;
/** The room for the figure on the narrowest phone. */
const ROOM = 256;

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
  const ems = value.length * CHARACTER_WIDTH_EM * useWindowDimensions().fontScale;
  const variant = SIZES.find((size) => textStyles[size].fontSize * ems <= ROOM) ?? 'heading';
  return (
    <Card raised accessible role="summary" aria-label={spoken}>
      <Capitals variant="label" tone="secondary">
        {label}
      </Capitals>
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

const Capitals = styled(Text)`
  text-transform: uppercase;
  letter-spacing: 0.4px;
`;
