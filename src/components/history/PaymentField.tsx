import { listStartPayments } from '../../budget/edits/scopes';
import type { Occurrence } from '../../budget/occurrences';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { PickerField } from '../common/Field';
import { usePaymentPicker } from '../schedule/usePaymentPicker';

interface Props {
  item: RecurringItem;
  value: Occurrence;
  onChange(value: Occurrence): void;
}

/** Picks the payment from which a change applies, among those with the frequency of `value`. */
export function PaymentField({ item, value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const pickPayment = usePaymentPicker();
  const label = t('history.firstPayment');

  async function openPicker() {
    const payment = await pickPayment(label, listStartPayments(item, value), value.key);
    if (payment) onChange(payment);
  }

  return (
    <PickerField
      label={label}
      value={format.day(value.scheduledDate)}
      testID="step-start"
      onPress={openPicker}
    />
  );
}
