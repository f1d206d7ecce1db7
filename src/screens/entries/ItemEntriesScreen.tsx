import { useTranslation } from 'react-i18next';

import { sumBy } from '../../budget/collections';
import { toItemMonth } from '../../budget/itemMonths';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { EntryRow } from '../../components/entries/EntryRow';
import { NoEntries } from '../../components/entries/NoEntries';
import { useFormat } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import type { ScreenProps } from '../../types/routes';

/** The payments of an item that is due several times in a month. */
export function ItemEntriesScreen({ route }: ScreenProps<'ItemEntries'>) {
  const { month, itemId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { income, expenses } = useMonth(month);
  const entries = [...income, ...expenses].filter((entry) => entry.item.id === itemId);
  const total = format.money(sumBy(entries, ({ amountCents }) => amountCents));

  return (
    <StackedScreen title={format.month(month)}>
      <List
        data={entries}
        ListHeaderComponent={
          <SectionTitle title={t('entries.payments', { count: entries.length })} note={total} />
        }
        ListEmptyComponent={NoEntries}
        renderItem={({ item: entry }) => <EntryRow row={toItemMonth([entry])} />}
      />
    </StackedScreen>
  );
}
