import { useMemo } from 'react';

import { describeItem } from './describeItem';
import type { ItemSummary } from '../../budget/itemList';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useCategory } from '../../hooks/useCategory';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface Props extends Omit<ListRowProps, 'title'> {
  summary: ItemSummary;
}

/** An item with the amount and date of its next payment, and what is planned after that. */
export function ItemRow({ summary, ...rest }: Props) {
  const { item, terms, status, nextPayment } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const people = useRootSelector(selectPeople);
  const { name: categoryName, icon, color } = useCategory(item.categoryId);
  const lines = useMemo(
    () => describeItem(summary, { t, format, today, people, categoryName }),
    [summary, t, format, today, people, categoryName],
  );

  return (
    <ListRow
      {...lines}
      title={item.name}
      icon={icon}
      color={color}
      value={format.flow(item.kind, (nextPayment ?? terms).amountCents)}
      valueTone={item.kind === 'income' ? 'income' : 'text'}
      isMuted={status === 'paused' || status === 'ended'}
      hasFullWidthLines
      testID="item-row"
      {...rest}
    />
  );
}
