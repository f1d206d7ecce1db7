import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { hasChangedValues } from './hasChangedValues';
import { amountRule } from './rules';
import { useFormat } from '../../hooks/store';

/** A form with one field, `amount`. */
export function useAmountForm(currentCents: number, { allowZero = false } = {}) {
  const format = useFormat();
  const form = useForm({
    values: { amount: format.amountInput(currentCents) },
    resolver: yupResolver(object({ amount: amountRule(format, { allowZero }) })),
  });
  const { control, handleSubmit, setValue } = form;
  return {
    control,
    isDirty: () => hasChangedValues(form),
    setAmount: (cents: number) =>
      setValue('amount', format.amountInput(cents), { shouldValidate: true }),
    submitTo: (onValid: (cents: number) => void) => () =>
      handleSubmit(({ amount }) => onValid(format.centsOf(amount)))(),
  };
}
