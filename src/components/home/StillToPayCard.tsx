import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumPayments } from '../../budget/paymentTotals';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import {
  selectFirstShortfall,
  selectNextCancelDeadline,
  selectPayPeriods,
  selectUnpaidBills,
} from '../../store/selectors/upcoming';
import { getRowPosition, ListRow } from '../common/ListRow';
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
  const rowCount = 1 + (shortfall ? 1 : 0) + (deadline ? 1 : 0);

  return (
    <View>
      <ListRow
        position={getRowPosition(0, rowCount)}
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
        onPress={() => navigation.navigate('Upcoming')}
      />
      {shortfall && (
        <ListRow
          position={getRowPosition(1, rowCount)}
          plainIcon="warning-outline"
          title={t('upcoming.shortfall', { amount: format.money(-shortfall.balanceCents) })}
          detail={formatPeriod(format, shortfall, today)}
          hasChevron
          testID="period-shortfall"
          onPress={() => navigation.navigate('Upcoming')}
        />
      )}
      {deadline && (
        <ListRow
          position="last"
          plainIcon="alarm-outline"
          title={deadline.item.name}
          detail={t('upcoming.deadline', { day: format.weekdayAndDay(deadline.date, today) })}
          hasChevron
          testID="cancel-deadline"
          onPress={() => navigation.navigate('ItemContract', { itemId: deadline.item.id })}
        />
      )}
    </View>
  );
});
