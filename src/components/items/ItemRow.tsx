import { useTranslation } from 'react-i18next';

import { ItemCardRow } from './ItemCardRow';
import { isMonthly, yearlyCost } from '../../budget/interval';
import type { ItemSummary } from '../../budget/itemList';
import { useFormat, useToday } from '../../hooks/store';
import type { CardRowProps } from '../common/CardRow';

interface Props extends Omit<CardRowProps, 'title'> {
  summary: ItemSummary;
}

/** An item's amount, when it is next due, and what it costs a month and a year. */
export function ItemRow({ summary, ...rest }: Props) {
  const { item, terms, status, nextDue, monthlyCents } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const standing = [
    format.interval(terms),
    status !== 'active' && t(`items.status.${status}`),
    nextDue && t('items.next', { day: format.shortDay(nextDue, today) }),
  ];
  const yearlyCents = yearlyCost(terms);
  const costs = [
    !isMonthly(terms) && t('common.aMonth', { amount: format.money(monthlyCents) }),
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
