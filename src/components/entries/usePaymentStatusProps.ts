import { isUndated, type Payment } from '../../budget/payments';
import { getPaymentStatus, isPaidManually } from '../../budget/paymentStatus';
import { useFormat, useRootDispatch, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { setPaymentPaid } from '../../store/thunks/payments';
import type { ListRowProps } from '../common/ListRow';

type StatusProps = Pick<ListRowProps, 'detail' | 'detailTone' | 'isMuted' | 'checkbox'>;

/**
 * Returns a function that gives the row props for a payment's status. `dateText` starts the detail
 * line, and `openNote` follows it while the payment is open.
 */
export function usePaymentStatusProps() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const dispatch = useRootDispatch();

  function getCheckbox(payment: Payment): StatusProps['checkbox'] {
    if (!isPaidManually(payment)) return undefined;
    const day = format.shortDay(payment.dueDate, today);
    return {
      label: t('rows.paidSpoken', { name: payment.item.name, day }),
      isChecked: !!payment.override?.isPaid,
      testID: 'payment-tick',
      onChange: (isPaid) => dispatch(setPaymentPaid(payment, isPaid)),
    };
  }

  return function getStatusProps(
    payment: Payment,
    dateText: string,
    openNote?: string,
  ): StatusProps {
    const checkbox = getCheckbox(payment);
    if (isUndated(payment)) return { checkbox, detail: t('schedule.undated') };
    switch (getPaymentStatus(payment, today)) {
      case 'made':
        return { checkbox, detail: `✓ ${dateText}`, isMuted: true };
      case 'overdue':
        return { checkbox, detail: `${dateText} · ${t('rows.overdue')}`, detailTone: 'expense' };
      case 'open':
        return { checkbox, detail: openNote ? `${dateText} · ${openNote}` : dateText };
    }
  };
}
