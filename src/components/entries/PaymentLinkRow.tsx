import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getEntryParams } from './getEntryParams';
import { getPlannedDueDate } from '../../budget/edits/singlePayments';
import type { Payment } from '../../budget/payments';
import { getPaymentStatus } from '../../budget/paymentStatus';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { ListRow, type RowPosition } from '../common/ListRow';

interface Props {
  payment: Payment;
  title: string;
  position: RowPosition;
}

/** One payment among others of its item. It opens the payment's own screen. */
export const PaymentLinkRow = memo(function PaymentLinkRow({ payment, title, position }: Props) {
  const { amountCents, plannedCents, isSkipped, override } = payment;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();

  const remarks = [
    getPaymentStatus(payment, today) === 'overdue' && t('entries.unpaid'),
    amountCents !== plannedCents && t('entries.insteadOf', { planned: format.money(plannedCents) }),
    override?.dueDate &&
      t('entries.movedFrom', { day: format.shortDay(getPlannedDueDate(payment), payment.dueDate) }),
  ];

  function openPayment() {
    // `navigate` would reuse the screen of an average, which has the same route name.
    navigation.dispatch(StackActions.push('EntryDetail', getEntryParams(payment)));
  }

  return (
    <ListRow
      position={position}
      title={title}
      detail={isSkipped ? t('entries.skipped') : remarks.filter(Boolean).join(' · ')}
      value={format.money(isSkipped ? 0 : amountCents)}
      isMuted={isSkipped}
      hasChevron
      testID="payment-row"
      onPress={openPayment}
    />
  );
});
