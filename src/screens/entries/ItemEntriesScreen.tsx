import { compareText } from '../../budget/collections';
import { sumEntries } from '../../budget/entries';
import { createItemMonth } from '../../budget/itemMonths';
import { getRowPosition } from '../../components/common/ListRow';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { EntryRow } from '../../components/entries/EntryRow';
import { NoEntries } from '../../components/entries/NoEntries';
import { useFormat } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../types/routes';

/** The entries of an item that is due several times in a month. */
export function ItemEntriesScreen({ route }: ScreenProps<'ItemEntries'>) {
  const { month, itemId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { income, expenses } = useMonth(month);
  const entries = [...income, ...expenses]
    .filter(({ item }) => item.id === itemId)
    .sort((a, b) => compareText(a.payment.dueDate, b.payment.dueDate));
  const heading = (
    <SectionTitle
      grouped
      title={t('rows.payments', { count: entries.length })}
      note={format.money(sumEntries(entries))}
    />
  );

  return (
    <StackedScreen title={format.month(month)}>
      <List
        grouped
        data={entries}
        ListHeaderComponent={entries.length > 0 ? heading : undefined}
        ListEmptyComponent={NoEntries}
        renderItem={({ item: entry, index }) => (
          <EntryRow
            itemMonth={createItemMonth([entry])}
            position={getRowPosition(index, entries.length)}
          />
        )}
      />
    </StackedScreen>
  );
}
