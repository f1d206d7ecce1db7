import { memo } from 'react';

import { calculatePlanProgress } from '../../budget/itemOutlook';
import { listMadePayments, sumPayments } from '../../budget/paymentTotals';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { FigureCard } from '../common/FigureCard';
import { Column } from '../common/layout';
import { Tile } from '../common/Tile';

export const HistoryTotals = memo(function HistoryTotals({ item }: { item: RecurringItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const made = listMadePayments(item, today);
  const plan = item.end?.paymentCount ? calculatePlanProgress(item, today) : undefined;
  const [first] = made;

  return (
    <Column $gap="sm">
      <FigureCard
        label={t(`history.total.${item.kind}`)}
        value={format.money(sumPayments(made))}
        tone="text"
        note={
          first
            ? t('history.countSince', { count: made.length, day: format.day(first.dueDate) })
            : t('history.noPayments')
        }
        testID="history-total"
      />
      {plan && plan.madeCount < plan.paymentCount && (
        <Tile
          label={t('history.remaining', { count: plan.paymentCount - plan.madeCount })}
          value={format.money(plan.remainingCents)}
          tone="primary"
          testID="history-remaining"
        />
      )}
    </Column>
  );
});
