import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { createRow, createSetupSchema, isFilled, type SetupValues } from './setupRows';
import { useFormat, useRootStore, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectUnusedPresets } from '../../store/selectors/presets';
import { ITEM_KINDS } from '../../types/item';

export type SetupForm = UseFormReturn<SetupValues>;

/** The presets, and one blank row of each kind. A keystroke does not render the caller. */
export function useSetupForm() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const store = useRootStore();
  const [defaultValues] = useState<SetupValues>(() => ({
    rows: [
      ...selectUnusedPresets(store.getState()).map((preset) =>
        createRow(preset.kind, today, preset),
      ),
      ...ITEM_KINDS.map((kind) => createRow(kind, today)),
    ],
    addsReminders: true,
  }));
  const schema: AnyObjectSchema = createSetupSchema(t, format);
  const form = useForm<SetupValues>({ defaultValues, resolver: yupResolver(schema) });
  const { setValue, subscribe } = form;
  // `useFieldArray` would render every row again when one is appended.
  const [rowKinds, setRowKinds] = useState(defaultValues.rows.map(({ kind }) => kind));

  // Once the last row of a kind is filled, another blank one follows it.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { rows } }) {
          const lastRows = ITEM_KINDS.flatMap((kind) =>
            rows.filter((row) => row.kind === kind).slice(-1),
          );
          const filledRow = lastRows.find(isFilled);
          if (!filledRow) return;
          setValue(`rows.${rows.length}`, createRow(filledRow.kind, today));
          setRowKinds((kinds) => [...kinds, filledRow.kind]);
        },
      }),
    [subscribe, setValue, today],
  );

  return { form, rowKinds };
}
