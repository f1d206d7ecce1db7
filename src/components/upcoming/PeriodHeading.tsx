import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPeriod } from './formatPeriod';
import { sumPayments } from '../../budget/paymentTotals';
import type { PayPeriod } from '../../budget/payPeriods';
import { space } from '../../constants/tokens';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectUnpaidBills } from '../../store/selectors/upcoming';
import { getBalanceTone } from '../common/FigureCard';
import { SectionTitle } from '../common/SectionTitle';
import { Text } from '../common/Text';

interface Props {
  period: PayPeriod;
}

function usePeriodTexts(period: PayPeriod) {
  const { incomeCents, expenseCents, balanceCents } = period;
  const { t } = useTranslation();
  const format = useFormat();
  const amount = format.money(Math.abs(balanceCents));
  return {
    dates: formatPeriod(format, period, useToday()),
    balance: t(balanceCents < 0 ? 'upcoming.short' : 'upcoming.left', { amount }),
    totals: t('upcoming.totals', {
      income: format.money(incomeCents),
      bills: format.money(expenseCents),
    }),
  };
}

export const PeriodHeading = memo(function PeriodHeading({ period }: Props) {
  const { dates, balance, totals } = usePeriodTexts(period);
  return (
    <View style={styles.later} testID="pay-period">
      <SectionTitle title={dates} note={balance} noteTone={getBalanceTone(period.balanceCents)} />
      <Text variant="small" tone="secondary">
        {totals}
      </Text>
    </View>
  );
});

/** Leads with what is still to pay. The totals of the whole period follow if its start is known. */
export const CurrentPeriodHeading = memo(function CurrentPeriodHeading({ period }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const unpaidCents = useRootSelector((state) => sumPayments(selectUnpaidBills(state)));
  const { dates, balance, totals } = usePeriodTexts(period);
  const title = period.nextPayday
    ? t('upcoming.beforePayday')
    : t('upcoming.restOfMonth', { month: format.monthName(period.to) });

  return (
    <View style={styles.current} testID="pay-period">
      <SectionTitle title={title} note={format.money(unpaidCents)} noteTone="text" />
      {!period.isPartial && (
        <>
          <Text variant="small" tone={period.balanceCents < 0 ? 'expense' : 'secondary'}>
            {t('upcoming.wholePeriod', { dates, balance })}
          </Text>
          <Text variant="small" tone="secondary">
            {totals}
          </Text>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  current: { marginTop: -space.sm, paddingBottom: space.sm },
  later: { paddingTop: 12, paddingBottom: space.sm },
});
