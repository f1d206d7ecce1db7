import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { WarningRow } from './WarningRow';
import { sumPayments } from '../../budget/paymentTotals';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import {
  selectFirstShortfall,
  selectNextCancelDeadline,
  selectPayPeriods,
  selectUnpaidBills,
} from '../../store/selectors/upcoming';
import { ListRow } from '../common/ListRow';
import { formatPeriod } from '../upcoming/formatPeriod';

/** What is unpaid before payday, followed by the next shortfall and the next last day to cancel. */
export const StillToPayCard = memo(function StillToPayCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const nextPayday = useRootSelector((state) => selectPayPeriods(state).current.nextPayday);
  const unpaidBills = useRootSelector(selectUnpaidBills);
  const shortfall = useRootSelector(selectFirstShortfall);
  const deadline = useRootSelector(selectNextCancelDeadline);

  const bills = t('upcoming.billCount', { count: unpaidBills.length });
  const overdueCount = unpaidBills.filter(({ dueDate }) => dueDate < today).length;

  return (
    <View>
      <ListRow
        position={shortfall || deadline ? 'first' : 'only'}
        title={t('upcoming.stillToPay')}
        detail={
          nextPayday
            ? t('upcoming.billsBeforePayday', { bills, day: format.shortDay(nextPayday, today) })
            : t('upcoming.billsThisMonth', { bills, month: format.monthName(today) })
        }
        value={format.money(sumPayments(unpaidBills))}
        valueTone={overdueCount > 0 ? 'expense' : 'text'}
        valueDetail={
          overdueCount > 0 ? t('upcoming.overdueCount', { count: overdueCount }) : undefined
        }
        hasChevron
        testID="before-payday"
        onPress={() => navigation.navigate('Upcoming', { periodIndex: 0 })}
      />
      {shortfall && (
        <WarningRow
          icon="warning-outline"
          text={t('upcoming.shortfall', {
            dates: formatPeriod(format, shortfall, today),
            amount: format.money(-shortfall.balanceCents),
          })}
          isLast={!deadline}
          testID="period-shortfall"
          onPress={() => navigation.navigate('Upcoming', { periodIndex: shortfall.index })}
        />
      )}
      {deadline && (
        <WarningRow
          icon="alarm-outline"
          text={t('upcoming.deadline', {
            name: deadline.item.name,
            day: format.shortDay(deadline.date, today),
          })}
          isLast
          testID="cancel-deadline"
          onPress={() => navigation.navigate('ItemContract', { itemId: deadline.item.id })}
        />
      )}
    </View>
  );
});
