import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { amountRule } from './rules';
import { useFormat } from '../../hooks/store';

/** A form with one field, `amount`. */
export function useAmountForm(currentCents: number, { allowZero = false } = {}) {
  const format = useFormat();
  const { control, handleSubmit, formState } = useForm({
    values: { amount: format.amountInput(currentCents) },
    resolver: yupResolver(object({ amount: amountRule(format, { allowZero }) })),
  });
  return {
    control,
    isDirty: formState.isDirty,
    submitTo: (onValid: (cents: number) => void) => () =>
      handleSubmit(({ amount }) => onValid(format.centsOf(amount)))(),
  };
}
