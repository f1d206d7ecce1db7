import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { getEntryParams } from './getEntryParams';
import { usePaymentStatusProps } from './usePaymentStatusProps';
import type { Payment } from '../../budget/payments';
import { isPaidManually } from '../../budget/paymentStatus';
import { findPreviousPrice } from '../../budget/previousPrice';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RowPosition } from '../common/ListRow';
import { ItemCardRow } from '../items/ItemCardRow';

interface Props {
  payment: Payment;
  position: RowPosition;
  testID: string;
}

/** Saving one item creates new payments for all, but an unchanged item generates the same ones. */
const arePropsEqual = (previous: Props, next: Props) =>
  previous.position === next.position &&
  previous.testID === next.testID &&
  previous.payment.item === next.payment.item &&
  previous.payment.key === next.payment.key;

/** One payment in full, whatever its booking mode. It opens the payment's entry. */
export const PaymentListRow = memo(function PaymentListRow({ payment, position, testID }: Props) {
  const { item, dueDate, amountCents } = payment;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const getStatusProps = usePaymentStatusProps();
  const previousCents = findPreviousPrice(payment);
  const previousPrice = previousCents === undefined ? undefined : format.money(previousCents);

  function getOpenNote() {
    if (previousPrice && item.kind === 'expense') return t('rows.newPrice');
    return isPaidManually(payment) ? t('rows.byHand') : format.soon(dueDate, today);
  }

  return (
    <ItemCardRow
      {...getStatusProps(payment, format.weekdayAndDay(dueDate, today), getOpenNote())}
      item={item}
      position={position}
      value={format.flow(item.kind, amountCents)}
      valueDetail={previousPrice && t('rows.previousPrice', { amount: previousPrice })}
      testID={testID}
      onPress={() => navigation.navigate('EntryDetail', getEntryParams(payment))}
    />
  );
}, arePropsEqual);
