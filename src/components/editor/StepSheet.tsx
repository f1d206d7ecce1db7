import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TermsChange } from '../../types/item';
import { MonthField } from '../calendar/CalendarFields';
import type { MonthRange } from '../calendar/MonthGrid';
import { Button } from '../common/Button';
import { FormAmount } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { useAmountForm } from '../forms/useAmountForm';

type Price = Pick<TermsChange, 'from' | 'amountCents'>;
export type StepAnswer = Price | 'remove';

interface Props {
  title: string;
  step: Price;
  /** The months that it can begin in. An item's first price begins with the item, and has none. */
  range?: MonthRange;
  isRemovable?: boolean;
  onClose(answer?: StepAnswer): void;
}

export function StepSheet({ title, step, range, isRemovable, onClose }: Props) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(step.from);
  const { control, isDirty, submitTo } = useAmountForm(step.amountCents);
  const submit = submitTo((amountCents) => onClose({ from, amountCents }));

  return (
    <FormSheet
      title={title}
      isDirty={isDirty || from !== step.from}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormAmount
        control={control}
        name="amount"
        label={t('forms.amount')}
        testID="step-amount"
        onSubmitEditing={submit}
      />
      {range && (
        <MonthField
          label={t('history.firstMonth')}
          value={from}
          {...range}
          testID="step-month"
          onChange={setFrom}
        />
      )}
      {isRemovable && (
        <Button kind="danger" label={t('history.remove')} onPress={() => onClose('remove')} />
      )}
    </FormSheet>
  );
}
