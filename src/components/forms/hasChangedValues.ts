import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

/**
 * Whether a form of primitive values differs from its defaults. For event handlers: reading
 * `formState.isDirty` instead would render the whole form on its first keystroke.
 */
export function hasChangedValues<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'formState'>,
): boolean {
  return !shallowEqual(form.getValues(), form.formState.defaultValues);
}
