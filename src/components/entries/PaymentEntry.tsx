import { EntryFacts } from './EntryFacts';
import { PaymentForm } from './PaymentForm';
import type { Payment } from '../../budget/payments';
import { isRepeating } from '../../budget/terms';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Month } from '../../types/calendar';
import { SectionTitle } from '../common/SectionTitle';

/** The entry of one payment, or one payment behind an average. */
export function PaymentEntry({ payment, month }: { payment: Payment; month: Month }) {
  const { t } = useTranslation();
  const format = useFormat();
  const header = (
    <>
      <EntryFacts payment={payment} month={month} paymentKey={payment.key} />
      {isRepeating(payment.item) && <SectionTitle title={t('entries.thisPayment')} />}
    </>
  );
  return <PaymentForm payment={payment} title={format.month(month)} renderHeader={() => header} />;
}
