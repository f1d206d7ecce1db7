import { useMemo } from 'react';

import { HistoryTotals } from './HistoryTotals';
import { PriceSheet } from './PriceSheet';
import { StartSheet } from './StartSheet';
import { StepRow } from './StepRow';
import { shiftDay } from '../../budget/calendar';
import { type HistoryStep, listHistorySteps } from '../../budget/historySteps';
import { isUndated, listPayments, type Payment } from '../../budget/payments';
import { isRepeating } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { getRowPosition, ListRow, type RowPosition } from '../common/ListRow';
import { usePresent } from '../common/OverlayHost';
import { List } from '../common/scrolling';
import { SectionTitle } from '../common/SectionTitle';
import { PaymentLinkRow } from '../entries/PaymentLinkRow';

const UPCOMING_COUNT = 2;

interface Props {
  item: RecurringItem;
}

type Row =
  | { type: 'heading'; section: 'changes' | 'upcoming' | 'past' }
  | { type: 'addPrice' | 'start' }
  | { type: 'step'; step: HistoryStep }
  | { type: 'payment'; payment: Payment; position: RowPosition };

function listChangeRows(item: RecurringItem): Row[] {
  if (!isRepeating(item)) return [];
  return [
    { type: 'heading', section: 'changes' },
    { type: 'addPrice' },
    ...listHistorySteps(item).map((step): Row => ({ type: 'step', step })),
    { type: 'start' },
  ];
}

function listPaymentRows(section: 'upcoming' | 'past', payments: readonly Payment[]): Row[] {
  if (payments.length === 0) return [];
  return [
    { type: 'heading', section },
    ...payments.map((payment, index): Row => ({
      type: 'payment',
      payment,
      position: getRowPosition(index, payments.length),
    })),
  ];
}

function listRows(item: RecurringItem, today: Day): Row[] {
  const upcoming = listPayments(item, {
    from: today,
    limit: UPCOMING_COUNT,
    includesSkipped: true,
  });
  const past = listPayments(item, { to: shiftDay(today, -1), includesSkipped: true }).reverse();
  return listChangeRows(item).concat(
    listPaymentRows('upcoming', upcoming),
    listPaymentRows('past', past),
  );
}

/** An item's totals, changes and next payments, above its past payments, latest first. */
export function HistoryList({ item }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const rows = useMemo(() => listRows(item, today), [item, today]);

  function renderRow({ item: row }: { item: Row }) {
    switch (row.type) {
      case 'heading':
        return <SectionTitle grouped title={t(`history.${row.section}`)} />;
      case 'addPrice':
        return <AddPriceRow item={item} />;
      case 'step':
        return <StepRow item={item} step={row.step} position="middle" />;
      case 'start':
        return <StartRow item={item} />;
      case 'payment': {
        const { payment, position } = row;
        const title = isUndated(payment)
          ? format.month(payment.dueDate)
          : format.day(payment.dueDate);
        return <PaymentLinkRow payment={payment} title={title} position={position} />;
      }
    }
  }

  return (
    <List
      grouped
      data={rows}
      initialNumToRender={14}
      ListHeaderComponent={<HistoryTotals item={item} />}
      renderItem={renderRow}
    />
  );
}

function AddPriceRow({ item }: Props) {
  const { t } = useTranslation();
  const present = usePresent();
  return (
    <ListRow
      position="first"
      plainIcon="add-circle-outline"
      title={t(`history.addPrice.${item.kind}`)}
      hasChevron
      testID="price-add"
      onPress={() => present<boolean>((close) => <PriceSheet item={item} onClose={close} />)}
    />
  );
}

function StartRow({ item }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresent();
  return (
    <ListRow
      position="last"
      plainIcon="flag-outline"
      title={t('history.countsFrom', { month: format.month(item.startDate) })}
      detail={t('history.moveStart')}
      hasChevron
      testID="history-start"
      onPress={() => present<boolean>((close) => <StartSheet item={item} onClose={close} />)}
    />
  );
}
