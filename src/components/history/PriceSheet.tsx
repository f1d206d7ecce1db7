import { useState } from 'react';

import { PaymentField } from './PaymentField';
import { useAmountInput } from './useAmountInput';
import { getMonth } from '../../budget/calendar';
import { changeAmount } from '../../budget/edits/values';
import type { Occurrence } from '../../budget/occurrences';
import { findNextPayment } from '../../budget/payments';
import { getReferencePayment } from '../../budget/terms';
import { useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { FormAmount } from '../forms/FormFields';
import { ItemEditSheet, type ItemSheetProps } from '../items/ItemEditSheet';

/** Adds a change of the amount, by default from the next payment. */
export function PriceSheet({ item, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const next = findNextPayment(item, today) ?? getReferencePayment(item, getMonth(today));
  const [start, setStart] = useState<Occurrence>(next);
  const { control, cents, isDirty, handleSubmit } = useAmountInput();

  return (
    <ItemEditSheet
      title={t(`history.addPrice.${item.kind}`)}
      item={item}
      edited={cents === undefined ? item : changeAmount(item, start.key, cents)}
      savedMessage={t('history.stepSaved.change')}
      isDirty={isDirty || start.key !== next.key}
      handleSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormAmount
        control={control}
        name="amount"
        label={t('history.newAmount')}
        testID="step-amount"
      />
      <PaymentField item={item} value={start} onChange={setStart} />
    </ItemEditSheet>
  );
}
