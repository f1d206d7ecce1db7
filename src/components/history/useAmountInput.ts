import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';

import { useFormat } from '../../hooks/store';
import { amountRule } from '../forms/rules';

/** A form with the field `amount`, whose `cents` follow each keystroke and are absent if invalid. */
export function useAmountInput(initialCents?: number) {
  const format = useFormat();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { amount: initialCents === undefined ? '' : format.amountInput(initialCents) },
    resolver: yupResolver(object({ amount: amountRule(format) })),
  });
  const { cents } = format.parseAmount(useWatch({ control, name: 'amount' }));
  return { control, cents, isDirty: formState.isDirty, handleSubmit };
}
