import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryTotals } from './HistoryTotals';
import { PriceSheet } from './PriceSheet';
import { StartSheet } from './StartSheet';
import { StepRow } from './StepRow';
import { shiftDay } from '../../budget/calendar';
import { listHistorySteps } from '../../budget/historySteps';
import { listPayments } from '../../budget/payments';
import { isRepeating } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import type { RecurringItem } from '../../types/item';
import { getRowPosition, ListRow } from '../common/ListRow';
import { usePresent } from '../common/OverlayHost';
import { List } from '../common/scrolling';
import { SectionTitle } from '../common/SectionTitle';
import { PaymentLinkRow } from '../entries/PaymentLinkRow';

const UPCOMING_COUNT = 2;

interface Props {
  item: RecurringItem;
}

/** An item's totals, changes and next payments, above its past payments, latest first. */
export function HistoryList({ item }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const past = useMemo(
    () => listPayments(item, { to: shiftDay(today, -1), includesSkipped: true }).reverse(),
    [item, today],
  );

  return (
    <List
      grouped
      data={past}
      initialNumToRender={6}
      ListHeaderComponent={
        <View>
          <HistoryTotals item={item} />
          {isRepeating(item) && <ChangeSection item={item} />}
          <UpcomingSection item={item} />
          {past.length > 0 && <SectionTitle grouped title={t('history.past')} />}
        </View>
      }
      renderItem={({ item: payment, index }) => (
        <PaymentLinkRow
          payment={payment}
          title={format.day(payment.dueDate)}
          position={getRowPosition(index, past.length)}
        />
      )}
    />
  );
}

function ChangeSection({ item }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const present = usePresent();
  return (
    <>
      <SectionTitle grouped title={t('history.changes')} />
      <ListRow
        position="first"
        plainIcon="add-circle-outline"
        title={t(`history.addPrice.${item.kind}`)}
        hasChevron
        testID="price-add"
        onPress={() => present<boolean>((close) => <PriceSheet item={item} onClose={close} />)}
      />
      {listHistorySteps(item).map((step) => (
        <StepRow key={`${step.name} ${step.from}`} item={item} step={step} position="middle" />
      ))}
      <ListRow
        position="last"
        plainIcon="flag-outline"
        title={t('history.countsFrom', { month: format.month(item.startDate) })}
        detail={t('history.moveStart')}
        hasChevron
        testID="history-start"
        onPress={() => present<boolean>((close) => <StartSheet item={item} onClose={close} />)}
      />
    </>
  );
}

function UpcomingSection({ item }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const upcoming = listPayments(item, {
    from: today,
    limit: UPCOMING_COUNT,
    includesSkipped: true,
  });
  if (upcoming.length === 0) return null;
  return (
    <>
      <SectionTitle grouped title={t('history.upcoming')} />
      {upcoming.map((payment, index) => (
        <PaymentLinkRow
          key={payment.key}
          payment={payment}
          title={format.day(payment.dueDate)}
          position={getRowPosition(index, upcoming.length)}
        />
      ))}
    </>
  );
}
