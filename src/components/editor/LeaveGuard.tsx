import { type Ref, useImperativeHandle } from 'react';
import { useFormState } from 'react-hook-form';

import type { ItemFormProps } from './useItemForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

export interface LeaveGuardHandle {
  isDirty: boolean;
  /** Leaves the screen without asking. */
  leave(): void;
}

/** `useLeaveGuard` as a component, so that a field becoming dirty does not render the screen. */
export function LeaveGuard({ form, ref }: ItemFormProps & { ref: Ref<LeaveGuardHandle> }) {
  const { dirtyFields } = useFormState({ control: form.control });
  const isDirty = form.hasChangedChoices || Object.values(dirtyFields).some(Boolean);
  const leave = useLeaveGuard(() => isDirty);
  useImperativeHandle(ref, () => ({ isDirty, leave }), [isDirty, leave]);
  return null;
}
