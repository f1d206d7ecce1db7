import { createContext, memo, type ReactNode, use } from 'react';
import type { FlatListProps } from 'react-native';

import { List } from './scrolling';

type WindowProps = Pick<
  FlatListProps<number>,
  'initialNumToRender' | 'onEndReached' | 'onEndReachedThreshold'
>;

interface Props<Row> extends WindowProps {
  rows: readonly Row[];
  header?: ReactNode;
  footer?: ReactNode;
  renderRow(row: Row): ReactNode;
}

interface SlotContents {
  header?: ReactNode;
  footer?: ReactNode;
  renderRowAt(index: number): ReactNode;
}

const ContentsContext = createContext<SlotContents>({ renderRowAt: () => null });

/**
 * A grouped list for rows without state. Its cells read their content from a context, so other
 * rows update the mounted views in place, and the list itself renders only if their count changes.
 */
export function SlotList<Row>({ rows, header, footer, renderRow, ...windowProps }: Props<Row>) {
  function renderRowAt(index: number) {
    const row = rows[index];
    return row === undefined ? null : renderRow(row);
  }

  return (
    <ContentsContext value={{ header, footer, renderRowAt }}>
      <Slots rowCount={rows.length} {...windowProps} />
    </ContentsContext>
  );
}

const HeaderSlot = () => use(ContentsContext).header;
const FooterSlot = () => use(ContentsContext).footer;
const RowSlot = memo(function RowSlot({ index }: { index: number }) {
  return use(ContentsContext).renderRowAt(index);
});
const renderSlot = ({ index }: { index: number }) => <RowSlot index={index} />;

const Slots = memo(function Slots({
  rowCount,
  ...windowProps
}: WindowProps & { rowCount: number }) {
  return (
    <List
      {...windowProps}
      grouped
      data={Array.from({ length: rowCount }, (_, index) => index)}
      keyExtractor={String}
      renderItem={renderSlot}
      ListHeaderComponent={HeaderSlot}
      ListFooterComponent={FooterSlot}
    />
  );
});
