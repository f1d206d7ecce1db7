import { View } from 'react-native';

import { Card } from './Card';
import { createThemedStyles } from './createThemedStyles';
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
  const styles = useStyles();
  return (
    <Card>
      <Between aria-hidden>
        <Text variant="label" tone="secondary" numberOfLines={1}>
          {headings[0]}
        </Text>
        <Text variant="label" tone="secondary" numberOfLines={1} style={styles.rightCell}>
          {headings[1]}
        </Text>
      </Between>
      {rows.map(({ title, note, noteTone = 'secondary', cells }) => (
        <View
          key={title}
          accessible
          role="group"
          aria-label={[
            title,
            ...cells.map((cell, index) => `${headings[index]}: ${cell}`),
            note,
          ].join(', ')}
          testID={rowID}
          style={styles.row}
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
            <Text variant="strong" style={styles.rightCell}>
              {cells[1]}
            </Text>
          </Between>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginTop: space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  rightCell: { marginLeft: 'auto' },
}));
