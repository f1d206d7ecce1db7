import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { sumBy } from '../../budget/collections';
import type { BookedMonth } from '../../budget/month';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { selectChanges, selectDuePayments, selectReserves } from '../../store/selectors/months';
import type { StackRoutes } from '../../types/routes';
import { CardRow, MenuRow } from '../common/CardRow';

const CHANGES_NAMED = 2;

/** The lines that explain Available. One with nothing to say is not shown. */
export function InsightRows({ booked }: { booked: BookedMonth }) {
  const { month } = booked;
  const { t } = useTranslation();
  const { money, signedMoney } = useFormat();
  const navigation = useNavigation();
  const payments = useRootSelector((state) => selectDuePayments(state, month));
  const reserves = useRootSelector((state) => selectReserves(state, month));
  const changes = useRootSelector((state) => selectChanges(state, month));
  const isBeforeRecords =
    month < useThisMonth() && booked.income.length + booked.expenses.length === 0;

  const open = (topic: StackRoutes['Insight']['topic']) => () =>
    navigation.navigate('Insight', { month, topic });
  const dueCents = sumBy(payments, ({ amountCents }) => amountCents);
  const named = changes
    .slice(0, CHANGES_NAMED)
    .map(({ item, cents }) => `${item.name} ${signedMoney(cents)}`)
    .join(', ');
  const count = changes.length - CHANGES_NAMED;

  return (
    <>
      {dueCents !== booked.expenseCents && (
        <CardRow
          icon="calendar"
          title={t('insights.due.title')}
          detail={t('insights.due.detail')}
          value={money(dueCents)}
          testID="really-due"
          onPress={open('due')}
        />
      )}
      {reserves.length > 0 && !isBeforeRecords && (
        <CardRow
          icon="wallet"
          title={t('insights.setAside.title')}
          detail={t('insights.setAside.detail', { count: reserves.length })}
          value={money(sumBy(reserves, ({ cents }) => cents))}
          testID="set-aside"
          onPress={open('setAside')}
        />
      )}
      {changes.length > 0 && (
        <MenuRow
          icon="swap-vertical"
          title={t('insights.changes.title')}
          detail={count > 0 ? t('insights.changes.andMore', { named, count }) : named}
          testID="month-changes"
          onPress={open('changes')}
        />
      )}
    </>
  );
}
