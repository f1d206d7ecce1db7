import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { firstDayOf } from '../../budget/calendar';
import { canSpread } from '../../budget/interval';
import { countAsRunning, setInitialTerms } from '../../budget/newItem';
import { getTerms } from '../../budget/terms';
import { useFormat, useRootDispatch, useThisMonth } from '../../hooks/store';
import { draftPresets } from '../../store/thunks/items';
import type { RecurringItem } from '../../types/item';
import { amountRule } from '../forms/rules';

export interface SetupValues {
  /** One for each draft. A row without an amount is left out. */
  rows: { amount: string; dueMonth: string }[];
}

/** The checklist of common items, and the real items that it would add as it stands. */
export function useSetupForm() {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const dispatch = useRootDispatch();
  const [drafts] = useState(() => dispatch(draftPresets()));

  const row = object({
    amount: amountRule(format, { optional: true }),
    dueMonth: string()
      .defined()
      .when('amount', {
        is: (amount: string) => format.centsOf(amount) > 0,
        then: (rule) => rule.required(t('setup.needsMonth')),
      }),
  });
  const { control, formState, handleSubmit } = useForm<SetupValues>({
    defaultValues: {
      rows: drafts.map((draft) => ({
        amount: '',
        dueMonth: canSpread(draft.schedules[0].value) ? '' : thisMonth,
      })),
    },
    resolver: yupResolver(object({ rows: array(row).defined() })),
  });
  const rows = useWatch({ control, name: 'rows' });

  const items = drafts.flatMap((draft, at): RecurringItem[] => {
    const amountCents = format.centsOf(rows[at]?.amount ?? '');
    const dueMonth = rows[at]?.dueMonth || thisMonth;
    const terms = getTerms(draft, thisMonth);
    const schedule = { ...terms.schedule, anchorDate: firstDayOf(dueMonth) };
    return amountCents > 0
      ? [
          countAsRunning(
            setInitialTerms(draft, { ...terms, amountCents, schedule }),
            firstDayOf(thisMonth),
          ),
        ]
      : [];
  });
  const faulty = drafts.filter((_, at) => formState.errors.rows?.[at]);

  return { control, drafts, items, faulty, isDirty: formState.isDirty, handleSubmit };
}
