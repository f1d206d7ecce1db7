import { createContext, type Ref, use } from 'react';
import {
  FlatList,
  type FlatListProps,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { size, space } from '../../constants/tokens';

/** The distance kept between a focused field and the keyboard, for its error and the footer. */
const FIELD_CLEARANCE = size.field + 2 * space.xxl;

const SHARED_PROPS = {
  tabIndex: 0,
  keyboardShouldPersistTaps: 'handled',
  // Android's keyboard has a key that closes it.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;

interface ScrollProps extends ScrollViewProps {
  /** Spaces its children as fields, and scrolls the focused one clear of the keyboard. */
  form?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's content, where it is short enough to render at once. */
export function Scroll({ form, ...rest }: ScrollProps) {
  return form ? (
    renderFormScrollView({ ...SHARED_PROPS, contentContainerStyle: styles.formContent, ...rest })
  ) : (
    <ScrollView {...SHARED_PROPS} contentContainerStyle={styles.cardContent} {...rest} />
  );
}

/** False where lists should mount only the rows within their viewport. */
export const HasOverscanContext = createContext(true);

interface ListProps<Row> extends FlatListProps<Row> {
  /** Leaves no gap between rows, so that `ListRow`s join into cards. */
  grouped?: boolean;
  /** Scrolls the focused field clear of the keyboard. */
  form?: boolean;
  ref?: Ref<FlatList<Row>>;
}

/** A screen's content, where it can be long. Only the rows near the viewport are mounted. */
export function List<Row>({ grouped, form, ...rest }: ListProps<Row>) {
  return (
    <FlatList
      {...SHARED_PROPS}
      initialNumToRender={9}
      maxToRenderPerBatch={5}
      windowSize={use(HasOverscanContext) ? 3 : 1}
      renderScrollComponent={(props) => renderListScrollView(props, form)}
      ItemSeparatorComponent={grouped ? undefined : Gap}
      ListHeaderComponentStyle={grouped ? undefined : styles.header}
      contentContainerStyle={styles.listContent}
      {...rest}
    />
  );
}

/** A covered list reports a height and an offset of 0, for which it would unmount its rows. */
function renderListScrollView({ onScroll, ...rest }: ScrollViewProps, form?: boolean) {
  const props: ScrollViewProps = {
    ...rest,
    onScroll(event) {
      if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
    },
  };
  return form ? renderFormScrollView(props) : <ScrollView {...props} />;
}

function renderFormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={FIELD_CLEARANCE} {...props} />;
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  listContent: { padding: space.md },
  cardContent: { padding: space.md, gap: space.sm },
  formContent: { padding: space.md, gap: space.md },
  header: { marginBottom: space.sm },
  gap: { height: space.sm },
});
