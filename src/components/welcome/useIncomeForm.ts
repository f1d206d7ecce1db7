import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { mixed, object } from 'yup';

import { getFirstDay, getMonth } from '../../budget/calendar';
import { getIntervalName, INTERVAL_PRESETS } from '../../budget/interval';
import { markUndated } from '../../budget/scheduleChoices';
import { MAX_ITEM_NAME_LENGTH } from '../../constants/limits';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Schedule } from '../../types/schedule';
import { amountRule, nameRule } from '../forms/rules';

export interface IncomeValues {
  name: string;
  amount: string;
  schedule: Schedule;
}

/** A monthly income books the same on any day. Every other interval needs its date. */
const hasRequiredDate = (schedule: Schedule) =>
  !schedule.isUndated || getIntervalName(schedule) === 'monthly';

/** The first launch's income. Its schedule is undated until the user gives a payday. */
export function useIncomeForm() {
  const { t } = useTranslation();
  const format = useFormat();
  const anchorDate = getFirstDay(getMonth(useToday()));

  return useForm<IncomeValues>({
    defaultValues: {
      name: t('welcome.salary'),
      amount: '',
      schedule: markUndated({ ...INTERVAL_PRESETS.monthly, anchorDate }),
    },
    resolver: yupResolver(
      object({
        name: nameRule(t, MAX_ITEM_NAME_LENGTH),
        amount: amountRule(format),
        schedule: mixed<Schedule>()
          .defined()
          .test('dated', t('welcome.paydayMissing'), hasRequiredDate),
      }),
    ),
  });
}
