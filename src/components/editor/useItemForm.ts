import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { type FormState, isScheduleEdited } from './buildItem';
import { createTextSchema, findChoiceErrors } from './itemRules';
import {
  type FormContext,
  type FormSource,
  type ItemChoices,
  type ItemTexts,
  readBookingMode,
  readChoices,
  readTexts,
} from './itemValues';
import { useFormat, useRootSelector, useRootStore, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectDefaultCategoryId } from '../../store/selectors/categories';
import { selectReminderThreshold } from '../../store/selectors/items';

/** The values of a form that passed validation. */
export interface Submission {
  form: FormState;
  texts: ItemTexts;
}

function hasChangedChoices({ choices, shown }: FormState, stored: ItemChoices): boolean {
  const { schedule, ...others } = choices;
  return (
    isScheduleEdited(schedule, shown) ||
    Object.entries(others).some(([name, value]) => value !== stored[name as keyof ItemChoices])
  );
}

/**
 * The state of an item's form. Values that the user has not touched follow `source.item`. A choice
 * renders the caller again. A keystroke does not: a component that needs a text watches it.
 */
export function useItemForm(source: FormSource) {
  const { t } = useTranslation();
  const store = useRootStore();
  const context: FormContext = {
    ...source,
    today: useToday(),
    format: useFormat(),
    reminderThreshold: useRootSelector(selectReminderThreshold),
  };
  const [userChoices, setUserChoices] = useState<Partial<ItemChoices>>({});
  const [isExpanded, setExpanded] = useState(false);
  const [showsChoiceErrors, setShowsChoiceErrors] = useState(false);
  const choose = useCallback(
    (changes: Partial<ItemChoices>) => setUserChoices((previous) => ({ ...previous, ...changes })),
    [],
  );

  const storedChoices = readChoices(source);
  const bookingMode = readBookingMode(source, userChoices.kind);
  const state: FormState = {
    ...context,
    choices: { ...storedChoices, bookingMode, ...userChoices },
  };
  const { control, getValues, handleSubmit, setValue } = useForm<ItemTexts>({
    values: readTexts(context),
    resetOptions: { keepDirtyValues: true },
    resolver: (texts, ...rest) => yupResolver(createTextSchema(t, state, texts))(texts, ...rest),
  });

  /** Resolves to `undefined` if a value is invalid, and then reveals its error. */
  async function validate(): Promise<Submission | undefined> {
    let isValid = true;
    await handleSubmit(
      () => undefined,
      (errors) => {
        isValid = false;
        if (errors.paymentCount || errors.laterAmount || errors.remindDays) setExpanded(true);
      },
    )();
    const texts = getValues();
    if (Object.keys(findChoiceErrors(t, state, texts)).length > 0) {
      setShowsChoiceErrors(true);
      setExpanded(true);
      return undefined;
    }
    if (!isValid) return undefined;

    const { choices } = state;
    const categoryId =
      choices.categoryId ?? selectDefaultCategoryId(store.getState(), texts.name, choices.kind);
    return { form: { ...state, choices: { ...choices, categoryId } }, texts };
  }

  return {
    ...state,
    control,
    choose,
    validate,
    /** Whether the optional fields are shown. */
    isExpanded,
    setExpanded,
    hasChangedChoices: hasChangedChoices(state, storedChoices),
    choiceErrors: showsChoiceErrors ? findChoiceErrors(t, state, getValues()) : {},
    getTexts: () => getValues(),
    setName: (name: string) => setValue('name', name, { shouldDirty: true, shouldValidate: true }),
  };
}

export type ItemForm = ReturnType<typeof useItemForm>;

export interface ItemFormProps {
  form: ItemForm;
}

/** Returns the form's texts, and renders the caller again on every keystroke. */
export const useItemTexts = ({ control }: ItemForm) => useWatch({ control }) as ItemTexts;
