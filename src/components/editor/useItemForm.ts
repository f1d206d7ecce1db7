import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { itemRules } from './itemRules';
import { toSchedule, type ItemContext, type ItemValues, toItem, toValues } from './itemValues';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { selectCategoriesById, selectCategory } from '../../store/selectors/categories';
import { selectReminderThreshold } from '../../store/selectors/items';
import type { RecurringItem } from '../../types/item';

/** The state of an item's form. Fields that the user has not touched follow the stored item. */
export function useItemForm(item: RecurringItem, isNew: boolean) {
  const { t } = useTranslation();
  const context: ItemContext = {
    item,
    isNew,
    today: useToday(),
    format: useFormat(),
    reminderThreshold: useRootSelector(selectReminderThreshold),
  };
  const stored = toValues(context);

  const { control, formState, handleSubmit, setValue, trigger } = useForm<ItemValues>({
    values: stored,
    resetOptions: { keepDirtyValues: true },
    resolver: (values, ...rest) => yupResolver(itemRules(t, values, context))(values, ...rest),
  });
  const typed = { ...stored, ...useWatch({ control }) };

  // The chosen category can be deleted or merged while the form is open.
  const categoryId = useRootSelector((state) =>
    selectCategoriesById(state).has(typed.categoryId)
      ? typed.categoryId
      : selectCategory(state, item.categoryId).id,
  );
  const values: ItemValues = { ...typed, categoryId };
  const { errors, isSubmitted } = formState;

  return {
    item,
    control,
    values,
    errors,
    edited: toItem(values, context),
    schedule: toSchedule(values, context),
    isDirty: !shallowEqual(values, stored),

    set(changes: Partial<ItemValues>) {
      for (const [name, value] of Object.entries(changes)) {
        setValue(name as keyof ItemValues, value, { shouldDirty: true });
      }
      if (isSubmitted) void trigger();
    },

    submitTo: (onValid: (edited: RecurringItem) => unknown) => () =>
      handleSubmit((valid) => onValid(toItem({ ...valid, categoryId }, context)))(),
  };
}

export type ItemFormState = ReturnType<typeof useItemForm>;

export interface ItemFormProps {
  form: ItemFormState;
}
