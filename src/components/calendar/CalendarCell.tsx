import { styled } from 'styled-components/native';

import { size } from '../../constants/tokens';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';

interface Props extends TouchableProps {
  text: string;
  columns: number;
  isChosen: boolean;
  /** Today, or this month. */
  isNow: boolean;
}

/** Rounded down, so that rounding never pushes a line's last cell onto the next. */
export const cellWidth = (columns: number) => Math.floor(10_000 / columns) / 100;

export function CalendarCell({ text, columns, isChosen, isNow, ...rest }: Props) {
  return (
    <Cell
      {...rest}
      role="radio"
      aria-checked={isChosen}
      $columns={columns}
      $isChosen={isChosen}
      $isNow={isNow}
    >
      <Text
        variant={isChosen || isNow ? 'strong' : 'body'}
        tone={isChosen ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {text}
      </Text>
    </Cell>
  );
}

export const CalendarGrid = styled.View`
  flex-flow: row wrap;
  align-content: flex-start;
`;

const Cell = styled(Touchable)<{ $columns: number; $isChosen: boolean; $isNow: boolean }>`
  width: ${({ $columns }) => cellWidth($columns)}%;
  height: ${size.target}px;
  justify-content: center;
  border-radius: ${size.target / 2}px;
  border: 1px solid ${({ theme, $isNow }) => ($isNow ? theme.colors.primary : 'transparent')};
  background-color: ${({ theme, $isChosen }) => ($isChosen ? theme.colors.primary : 'transparent')};
`;
