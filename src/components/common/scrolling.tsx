import type { ComponentProps, Ref } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../../constants/tokens';

type ScrollProps = ComponentProps<typeof ScrollView> & {
  /** Fields stand further apart than cards. */
  form?: boolean;
  ref?: Ref<ScrollView>;
};

/** A screen's content, where it is short enough to draw at once. */
export function Scroll({ form, ...rest }: ScrollProps) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: form ? space.md : space.sm }]}
      {...rest}
    />
  );
}

interface ListProps<Row> extends FlatListProps<Row> {
  /** Leaves no gap between rows, so that `ListRow`s join into cards. */
  grouped?: boolean;
}

/** A screen's content, where it can be long. Only the rows near the viewport are drawn. */
export function List<Row>({ grouped, ...props }: ListProps<Row>) {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={9}
      maxToRenderPerBatch={5}
      windowSize={3}
      ItemSeparatorComponent={grouped ? undefined : Gap}
      ListHeaderComponentStyle={grouped ? undefined : styles.header}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { padding: space.md },
  header: { marginBottom: space.sm },
  gap: { height: space.sm },
});
