import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { Tone } from '../../constants/themes';
import { space } from '../../constants/tokens';

interface Props {
  title: string;
  note?: string;
  /** Emphasises the note in this colour. */
  noteTone?: Tone;
  /** Adds the spacing that a `grouped` list does not put between its rows. */
  grouped?: boolean;
  testID?: string;
}

export const SectionTitle = memo(function SectionTitle(props: Props) {
  const { title, note, noteTone, grouped, testID } = props;
  return (
    <View style={[styles.line, grouped && styles.grouped]} testID={testID}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {note !== undefined && (
        <Text variant={noteTone ? 'label' : 'caption'} tone={noteTone ?? 'secondary'}>
          {note}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    paddingTop: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  grouped: { paddingTop: space.md, paddingBottom: space.sm },
});
