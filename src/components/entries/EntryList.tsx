import {
  createContext,
  Fragment,
  memo,
  type ReactElement,
  type ReactNode,
  use,
  useDeferredValue,
  useMemo,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryRow } from './EntryRow';
import type { Entry } from '../../budget/entries';
import { type ItemMonth, listSections } from '../../budget/itemMonths';
import type { Payment } from '../../budget/payments';
import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { selectPendingPredicate } from '../../store/selectors/upcoming';
import type { ItemKind } from '../../types/item';
import { getRowPosition, type RowPosition } from '../common/ListRow';
import { List } from '../common/scrolling';
import { Text } from '../common/Text';

/** As many as Home shows below its summary without scrolling. */
const IMMEDIATE_ROW_COUNT = 6;

export interface EntryGroup {
  kind: ItemKind;
  heading: ReactElement;
  entries: readonly Entry[];
}

interface Props {
  groups: readonly EntryGroup[];
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
}

interface LabelProps {
  section: 'past' | 'shares';
  kind: ItemKind;
}

type Row =
  | { type: 'heading'; heading: ReactElement }
  | ({ type: 'label' } & LabelProps)
  | { type: 'entry'; itemMonth: ItemMonth; position: RowPosition };

function listRows(
  { kind, heading, entries }: EntryGroup,
  isPending: (payment: Payment) => boolean,
) {
  const rows: Row[] = entries.length > 0 ? [{ type: 'heading', heading }] : [];
  listSections(entries, isPending).forEach(({ name, itemMonths }, sectionIndex) => {
    if (sectionIndex > 0 && name !== 'pending') rows.push({ type: 'label', section: name, kind });
    itemMonths.forEach((itemMonth, index) => {
      rows.push({ type: 'entry', itemMonth, position: getRowPosition(index, itemMonths.length) });
    });
  });
  return rows;
}

/** Rows hold no state, so with index keys another month updates the mounted views in place. */
const getRowKey = (_: Row, index: number) => String(index);

const renderCell = ({ item: row }: { item: Row }) => renderRow(row);

function renderRow(row: Row) {
  switch (row.type) {
    case 'heading':
      return row.heading;
    case 'label':
      return <SectionLabel section={row.section} kind={row.kind} />;
    case 'entry':
      return <EntryRow itemMonth={row.itemMonth} position={row.position} />;
  }
}

/** Lets the top of the list update without a render of the list and its cells. */
const ListTopContext = createContext<ReactNode>(null);

function ListTop() {
  return use(ListTopContext);
}

/**
 * Entries under headings, with the pending ones first. A group without entries is omitted. The
 * header and the first rows update at once, and the rest after they have been painted.
 */
export function EntryList({ groups, header, footer, empty }: Props) {
  const isPending = useRootSelector(selectPendingPredicate);
  const rows = useMemo(
    () => groups.flatMap((group) => listRows(group, isPending)),
    [groups, isPending],
  );

  const top = (
    <>
      {header}
      {rows.slice(0, IMMEDIATE_ROW_COUNT).map((row, index) => (
        <Fragment key={index}>{renderRow(row)}</Fragment>
      ))}
      {rows.length === 0 && empty}
    </>
  );
  const deferredList = useDeferredValue(
    <List
      grouped
      data={rows.slice(IMMEDIATE_ROW_COUNT)}
      initialNumToRender={3}
      keyExtractor={getRowKey}
      renderItem={renderCell}
      ListHeaderComponent={ListTop}
      ListFooterComponent={footer}
    />,
  );
  return <ListTopContext value={top}>{deferredList}</ListTopContext>;
}

const SectionLabel = memo(function SectionLabel({ section, kind }: LabelProps) {
  const { t } = useTranslation();
  return (
    <Text variant="tag" tone="secondary" role="heading" style={styles.label}>
      {section === 'past' ? t(`rows.past.${kind}`) : t('rows.shares')}
    </Text>
  );
});

const styles = StyleSheet.create({
  label: { paddingTop: 12, paddingBottom: 6, paddingHorizontal: space.xs },
});
