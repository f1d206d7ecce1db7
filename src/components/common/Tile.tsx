import { memo } from 'react';
import { styled } from 'styled-components/native';

import { Text } from './Text';
import { radius } from '../../constants/tokens';

type TileTone = 'income' | 'expense' | 'primary';

interface Props {
  label: string;
  value: string;
  tone: TileTone;
  testID?: string;
}

/** A tinted figure. Two share a line of a `Wrap` while their amounts fit. */
export const Tile = memo(function Tile({ label, value, tone, testID }: Props) {
  return (
    <Frame $tone={tone} accessible>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <Text variant="heading" tone={tone} testID={testID}>
        {value}
      </Text>
    </Frame>
  );
});

const Frame = styled.View<{ $tone: TileTone }>`
  flex-grow: 1;
  min-width: 48.5%;
  max-width: 100%;
  padding: 8px 12px;
  border-radius: ${radius.card}px;
  border-left-width: 4px;
  border-left-color: ${({ theme, $tone }) => theme.colors[$tone]};
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
