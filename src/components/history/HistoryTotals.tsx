import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { listMadePayments, listRemainingPayments, sumPayments } from '../../budget/paymentTotals';
import { useFormat, useToday } from '../../hooks/store';
import type { RecurringItem } from '../../types/item';
import { FigureCard } from '../common/FigureCard';
import { Column } from '../common/layout';
import { Tile } from '../common/Tile';

export const HistoryTotals = memo(function HistoryTotals({ item }: { item: RecurringItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const made = listMadePayments(item, today);
  const remaining = listRemainingPayments(item, today);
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
      {remaining.length > 0 && (
        <Tile
          label={t('history.remaining', { count: remaining.length })}
          value={format.money(sumPayments(remaining))}
          tone="primary"
          testID="history-remaining"
        />
      )}
    </Column>
  );
});
