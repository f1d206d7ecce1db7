import { styled } from 'styled-components/native';

import { Card } from './Card';
import { Between } from './layout';
import { Text } from './Text';
import type { Tone } from '../../constants/themes';
import { space } from '../../constants/tokens';

interface Props {
  headings: readonly [string, string];
  rows: readonly {
    title: string;
    note: string;
    noteTone?: Tone;
    cells: readonly [string, string];
  }[];
  rowID: string;
}

/** Two columns of figures side by side, each row under its own title and note. */
export function FigureTable({ headings, rows, rowID }: Props) {
  return (
    <Card>
      <Between aria-hidden>
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {headings[0]}
        </Text>
        <RightCell variant="label" tone="secondary" numberOfLines={1}>
          {headings[1]}
        </RightCell>
      </Between>
      {rows.map(({ title, note, noteTone = 'secondary', cells }) => (
        <Ruled
          key={title}
          accessible
          role="group"
          aria-label={[
            title,
            ...cells.map((cell, index) => `${headings[index]}: ${cell}`),
            note,
          ].join(', ')}
          testID={rowID}
        >
          <Between>
            <Text variant="small" tone="secondary">
              {title}
            </Text>
            <Text variant="tag" tone={noteTone}>
              {note}
            </Text>
          </Between>
          <Between>
            <Text variant="strong">{cells[0]}</Text>
            <RightCell variant="strong">{cells[1]}</RightCell>
          </Between>
        </Ruled>
      ))}
    </Card>
  );
}

const RightCell = styled(Text)`
  margin-left: auto;
`;

const Ruled = styled.View`
  margin-top: ${space.sm}px;
  padding-top: ${space.sm}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
