import type { TFunction } from 'i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type CategoryTotals, EMPTY_CATEGORY_TOTALS } from '../../budget/categoryList';
import { radius } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategoryTotals } from '../../store/selectors/categoryList';
import type { Category } from '../../types/category';
import { createThemedStyles } from '../common/createThemedStyles';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { Text } from '../common/Text';

const BAR_HEIGHT = 6;
/** Fits "100 %", so that the tracks of all rows have the same length. */
const PERCENT_WIDTH = 44;

interface Props extends Omit<ListRowProps, 'title'> {
  category: Category;
}

/** A category with its item counts, its monthly total and its share of the fixed costs. */
export function CategoryRow({ category: { id, name, color, icon }, ...rest }: Props) {
  const { t } = useTranslation();
  const { flow } = useFormat();
  const totals = useRootSelector(
    (state) => selectCategoryTotals(state).get(id) ?? EMPTY_CATEGORY_TOTALS,
    shallowEqual,
  );
  const { expenseCents, incomeCents, expenseShare } = totals;
  const row = { icon, color, title: name, detail: describeItemCounts(t, totals), ...rest };
  const income = incomeCents > 0 ? flow('income', incomeCents) : undefined;
  if (expenseCents === 0) return <ListRow {...row} value={income} valueTone="income" />;

  return (
    <ListRow
      {...row}
      value={flow('expense', expenseCents)}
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
  const format = useFormat();
  return (
    <View style={styles.line}>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: color }]} />
      </View>
      <Text
        variant="small"
        tone="secondary"
        align="right"
        maxFontSizeMultiplier={1.2}
        style={styles.percent}
      >
        {format.share(Math.round(share * 100))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  percent: { minWidth: PERCENT_WIDTH },
  track: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.divider },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
}));
