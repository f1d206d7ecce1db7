import { useTranslation } from 'react-i18next';

import { categoryTotals } from '../../budget/legend';
import { LinkButton } from '../../components/common/Button';
import { Column } from '../../components/common/layout';
import { StackedScreen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { EntryList } from '../../components/entries/EntryList';
import { NoEntries } from '../../components/entries/NoEntries';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { selectCategories } from '../../store/selectors/categories';
import type { ScreenProps } from '../../types/routes';

/** The entries behind a legend row: one category's, or those of all in Other. */
export function CategoryEntriesScreen({ route, navigation }: ScreenProps<'CategoryEntries'>) {
  const { month, categoryIds } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { expenses } = useMonth(month);
  const categories = useRootSelector(selectCategories).filter(({ id }) => categoryIds.includes(id));

  const groups = categoryTotals(expenses, categories).map(({ category: { id, name }, cents }) => ({
    key: id,
    entries: expenses.filter(({ item }) => item.categoryId === id),
    heading: (
      <Column>
        <SectionTitle title={name} note={format.money(cents)} />
        <LinkButton
          icon="create-outline"
          label={t('categories.edit')}
          onPress={() => navigation.navigate('CategoryEditor', { categoryId: id })}
        />
      </Column>
    ),
  }));

  return (
    <StackedScreen title={format.month(month)}>
      <EntryList groups={groups} empty={<NoEntries />} />
    </StackedScreen>
  );
}
