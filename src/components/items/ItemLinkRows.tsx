import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getPauseEnd } from '../../budget/pauses';
import { listMadePayments, sumPayments } from '../../budget/paymentTotals';
import { findEndDate, isRepeating } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { ListRow } from '../common/ListRow';
import { useContractSummary } from '../contract/useContractSummary';
import { useLifecycleTexts } from '../lifecycle/useLifecycleTexts';

/** The editor's links to the screens of a stored item. The caller adds the card's last row. */
export const ItemLinkRows = memo(function ItemLinkRows({ item }: { item: RecurringItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { describeEnd, describePause } = useLifecycleTexts();
  const contractSummary = useContractSummary(item);
  const params = { itemId: item.id };

  const made = listMadePayments(item, today);
  const paymentSummary =
    made.length > 0
      ? t('history.summary', { count: made.length, amount: format.money(sumPayments(made)) })
      : t('history.noPayments');
  const pause = item.pauses.find((candidate) => getPauseEnd(candidate) >= today);
  const hasLifecycle = isRepeating(item) || !!item.end || item.pauses.length > 0;
  const lifecycleParts = [pause && describePause(pause), findEndDate(item) && describeEnd(item)];

  return (
    <>
      <ListRow
        position="first"
        plainIcon="time-outline"
        title={t('history.title')}
        detail={paymentSummary}
        hasChevron
        testID="item-history"
        onPress={() => navigation.navigate('ItemHistory', params)}
      />
      <ListRow
        position="middle"
        plainIcon="document-text-outline"
        title={t('contracts.title')}
        detail={contractSummary}
        hasChevron
        testID="item-contract"
        onPress={() => navigation.navigate('ItemContract', params)}
      />
      {hasLifecycle && (
        <ListRow
          position="middle"
          plainIcon="pause-circle-outline"
          title={t('lifecycle.title')}
          detail={lifecycleParts.filter(Boolean).join(' · ') || t('lifecycle.running')}
          hasChevron
          testID="item-lifecycle"
          onPress={() => navigation.navigate('ItemLifecycle', params)}
        />
      )}
    </>
  );
});
