import { useTranslation } from 'react-i18next';

import { monthlyTotal } from '../../budget/itemList';
import { useFormat, useRootSelector } from '../../hooks/store';
import { selectSummariesByCategory } from '../../store/selectors/items';
import type { Category } from '../../types/category';
import { CardRow, type CardRowProps } from '../common/CardRow';

interface Props extends Omit<CardRowProps, 'title'> {
  category: Category;
}

/** A category with its number of items and monthly total. Income is never netted against costs. */
export function CategoryRow({ category: { id, name, color, icon }, ...rest }: Props) {
  const { t } = useTranslation();
  const { flow } = useFormat();
  const summaries = useRootSelector(selectSummariesByCategory).get(id) ?? [];
  const [income, expense] = [monthlyTotal(summaries, 'income'), monthlyTotal(summaries, 'expense')];
  const isIncome = income > 0 && expense === 0;

  return (
    <CardRow
      icon={icon}
      color={color}
      title={name}
      detail={t('common.itemCount', { count: summaries.length })}
      value={isIncome ? flow('income', income) : flow('expense', expense)}
      valueTone={isIncome ? 'income' : 'text'}
      valueDetail={t('categories.aMonth')}
      valueFootnote={
        income > 0 && !isIncome
          ? t('categories.andIncome', { amount: flow('income', income) })
          : undefined
      }
      {...rest}
    />
  );
}
