import { shallowEqual } from 'react-redux';

import { sumBy } from '../../budget/collections';
import { sumByCategory } from '../../budget/legend';
import { calculatePercent } from '../../budget/money';
import { FigureCard } from '../../components/common/FigureCard';
import { StackedScreen } from '../../components/common/Screen';
import { CategoryHeading } from '../../components/entries/CategoryHeading';
import { type EntryGroup, EntryList } from '../../components/entries/EntryList';
import { NoEntries } from '../../components/entries/NoEntries';
import { useOtherLabel } from '../../components/home/useOtherLabel';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategory } from '../../store/selectors/categories';
import type { ScreenProps } from '../../types/routes';

/** The entries of a legend row: one category's, or those of all categories in Other. */
export function CategoryEntriesScreen({ route }: ScreenProps<'CategoryEntries'>) {
  const { month, categoryIds, isOther } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const otherLabel = useOtherLabel();
  const { expenses, expenseCents } = useMonth(month);
  // Two ids resolve to the same category after a merge.
  const categories = useRootSelector(
    (state) => [...new Set(categoryIds.map((id) => selectCategory(state, id)))],
    shallowEqual,
  );

  const totals = sumByCategory(expenses, categories);
  const totalCents = sumBy(totals, ({ cents }) => cents);
  const share = format.percent(calculatePercent(totalCents, expenseCents) ?? 0);
  const groups = totals.map(({ category: { id, name }, cents }): EntryGroup => ({
    kind: 'expense',
    heading: isOther ? (
      <CategoryHeading categoryId={id} title={name} note={format.money(cents)} />
    ) : (
      <CategoryHeading categoryId={id} title={t('common.kinds.expense')} />
    ),
    entries: expenses.filter(({ item }) => item.categoryId === id),
  }));

  return (
    <StackedScreen title={isOther ? otherLabel : (categories[0]?.name ?? otherLabel)}>
      <EntryList
        month={month}
        groups={groups}
        header={
          <FigureCard
            label={format.month(month)}
            value={format.money(totalCents)}
            tone="text"
            note={t('home.ofFixedCosts', { share })}
            testID="category-total"
          />
        }
        empty={<NoEntries />}
      />
    </StackedScreen>
  );
}
