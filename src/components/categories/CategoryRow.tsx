import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type CategoryTotals, EMPTY_CATEGORY_TOTALS } from '../../budget/categoryList';
import { radius } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { selectCategoryTotals } from '../../store/selectors/categoryList';
import type { Category } from '../../types/category';
import { createThemedStyles } from '../common/createThemedStyles';
import { ListRow, type ListRowProps } from '../common/ListRow';

const BAR_HEIGHT = 6;

interface Props extends Omit<ListRowProps, 'title'> {
  category: Category;
}

/** A category with its item counts, its monthly total and its share of the fixed costs. */
export function CategoryRow({ category: { id, name, color, icon }, ...rest }: Props) {
  const { t } = useTranslation();
  const { flow, percent } = useFormat();
  const totals = useRootSelector(
    (state) => selectCategoryTotals(state).get(id) ?? EMPTY_CATEGORY_TOTALS,
    shallowEqual,
  );
  const { expenseCents, incomeCents, expenseShare } = totals;
  const row = { icon, color, title: name, detail: describeItemCounts(t, totals), ...rest };
  const income = incomeCents > 0 ? flow('income', incomeCents) : undefined;
  if (expenseCents === 0) return <ListRow {...row} value={income} valueTone="income" />;

  const roundedPercent = Math.round(expenseShare * 100);
  return (
    <ListRow
      {...row}
      value={flow('expense', expenseCents)}
      valueDetail={roundedPercent === 0 ? `<\u00A0${percent(1)}` : percent(roundedPercent)}
      footnote={income && t('categories.income', { amount: income })}
      footer={<ShareBar share={expenseShare} color={color} />}
    />
  );
}

function describeItemCounts(t: TFunction, { itemCount, endedCount }: CategoryTotals): string {
  const counts = [
    itemCount > 0 && t('common.itemCount', { count: itemCount }),
    endedCount > 0 && t('categories.endedCount', { count: endedCount }),
  ];
  return counts.filter(Boolean).join(' · ') || t('categories.noItems');
}

function ShareBar({ share, color }: { share: number; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        testID="category-bar"
        style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.divider },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
}));
