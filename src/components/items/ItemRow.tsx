import { useTranslation } from 'react-i18next';

import { ItemCardRow } from './ItemCardRow';
import type { ItemSummary } from '../../budget/itemList';
import { useFormat, useToday } from '../../hooks/store';
import type { CardRowProps } from '../common/CardRow';

interface Props extends Omit<CardRowProps, 'title'> {
  summary: ItemSummary;
}

/** An item's amount, when it is next due, and what it costs a month and a year. */
export function ItemRow({ summary, ...rest }: Props) {
  const { item, terms, status, nextPayment, monthlyCents, yearlyCents } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const standing = [
    format.interval(terms.schedule),
    status !== 'active' && t(`items.status.${status}`),
    nextPayment && t('items.next', { day: format.shortDay(nextPayment.dueDate, today) }),
  ];
  const costs = [
    monthlyCents !== terms.amountCents &&
      t('common.aMonth', { amount: format.money(monthlyCents) }),
    yearlyCents !== terms.amountCents && t('common.aYear', { amount: format.money(yearlyCents) }),
  ].filter((cost) => cost !== false);

  return (
    <ItemCardRow
      item={item}
      namesCategory
      value={format.flow(item.kind, terms.amountCents)}
      {...(status !== 'active' && { valueTone: 'secondary' })}
      valueDetail={costs[0]}
      footnote={standing.filter(Boolean).join(' · ')}
      valueFootnote={costs[1]}
      testID="item-row"
      {...rest}
    />
  );
}
