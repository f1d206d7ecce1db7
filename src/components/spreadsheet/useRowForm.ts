import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { cleanName } from '../../budget/names';
import { MAX_ITEM_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import type { Format } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { ItemDraft } from '../../services/spreadsheet/draft';
import type { PreviewRow } from '../../services/spreadsheet/preview';
import { amountRule, nameRule, textRule } from '../forms/rules';

/** A correction holds only the changed fields, so the others still follow the columns' roles. */
export function useRowForm(row: PreviewRow, format: Format) {
  const { t } = useTranslation();
  const { name, amountCents, note } = row.draft;
  const [choices, setChoices] = useState<Partial<ItemDraft>>({});
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name, amount: amountCents ? format.amountInput(amountCents) : '', note },
    resolver: yupResolver(
      object({
        name: nameRule(t, MAX_ITEM_NAME_LENGTH),
        amount: amountRule(format),
        note: textRule((text) =>
          text.length > MAX_NOTE_LENGTH
            ? t('forms.nameTooLong', { max: MAX_NOTE_LENGTH })
            : undefined,
        ),
      }),
    ),
  });
  const { dirtyFields, isDirty, isSubmitted } = formState;
  const lacksInterval = !choices.interval && row.problems.some(({ type }) => type === 'interval');

  return {
    control,
    draft: { ...row.draft, ...choices },
    lacksInterval,
    intervalError: lacksInterval && isSubmitted ? t('spreadsheet.chooseInterval') : undefined,
    isDirty: isDirty || Object.keys(choices).length > 0,
    setFields: (fields: Partial<ItemDraft>) => setChoices((current) => ({ ...current, ...fields })),
    submitTo: (onValid: (correction: Partial<ItemDraft>) => void) =>
      handleSubmit((values) => {
        if (lacksInterval) return;
        onValid({
          ...choices,
          ...(dirtyFields.name && { name: cleanName(values.name) }),
          ...(dirtyFields.amount && { amountCents: format.centsOf(values.amount) }),
          ...(dirtyFields.note && { note: values.note.trim() }),
        });
      }),
  };
}

export type RowForm = ReturnType<typeof useRowForm>;
