import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EntryRow } from './EntryRow';
import type { Entry } from '../../budget/entries';
import type { ItemMonth, Section } from '../../budget/itemMonths';
import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSectionLister } from '../../store/selectors/upcoming';
import type { Month } from '../../types/calendar';
import type { ItemKind } from '../../types/item';
import { getRowPosition, type RowPosition } from '../common/ListRow';
import { SlotList } from '../common/SlotList';
import { Text } from '../common/Text';

/** As many as Home shows below its summary without scrolling. */
const IMMEDIATE_ROW_COUNT = 4;

export interface EntryGroup {
  kind: ItemKind;
  heading: ReactElement;
  entries: readonly Entry[];
}

interface Props {
  month: Month;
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

function listRows({ kind, heading, entries }: EntryGroup, sections: readonly Section[]) {
  const rows: Row[] = entries.length > 0 ? [{ type: 'heading', heading }] : [];
  sections.forEach(({ name, itemMonths }, sectionIndex) => {
    if (sectionIndex > 0 && name !== 'pending') rows.push({ type: 'label', section: name, kind });
    itemMonths.forEach((itemMonth, index) => {
      rows.push({ type: 'entry', itemMonth, position: getRowPosition(index, itemMonths.length) });
    });
  });
  return rows;
}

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

/**
 * Entries under headings, with the pending ones first. A group without entries is omitted. For
 * another `month`, the header and the first rows update at once, and the rest after their paint.
 */
export function EntryList({ month, groups, header, footer, empty }: Props) {
  const listSections = useRootSelector(selectSectionLister);
  const rows = useMemo(
    () => groups.flatMap((group) => listRows(group, listSections(group.entries))),
    [groups, listSections],
  );
  const isSwitching = useDeferredValue(month) !== month;
  const [settledRows, setSettledRows] = useState(rows);
  if (!isSwitching && settledRows !== rows) setSettledRows(rows);

  return (
    <SlotList
      rows={
        isSwitching
          ? [...rows.slice(0, IMMEDIATE_ROW_COUNT), ...settledRows.slice(IMMEDIATE_ROW_COUNT)]
          : rows
      }
      renderRow={renderRow}
      header={
        <>
          {header}
          {rows.length === 0 && empty}
        </>
      }
      footer={footer}
    />
  );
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
