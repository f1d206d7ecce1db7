import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { hasChangedValues } from './hasChangedValues';
import { nameRule } from './rules';
import { cleanName } from '../../budget/names';
import { useTranslation } from '../../i18n/useTranslation';

/** A form with one field, `name`. */
export function useNameForm(name: string, maxLength: number, takenNames?: readonly string[]) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name },
    resolver: yupResolver(object({ name: nameRule(t, maxLength, takenNames) })),
  });
  const { control, handleSubmit } = form;
  return {
    control,
    isDirty: () => hasChangedValues(form),
    submitTo: (onValid: (name: string) => unknown, onInvalid?: () => void) => () =>
      handleSubmit((values) => onValid(cleanName(values.name)), onInvalid)(),
  };
}
