import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { array, type InferType, number, object, string } from 'yup';

import { MonthsField } from './MonthsField';
import {
  customizeSchedule,
  LAST_DAY_OF_MONTH,
  MONTH_NUMBERS,
  splitDayRules,
} from '../../budget/scheduleChoices';
import { MAX_INTERVAL_COUNT } from '../../constants/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { INTERVAL_UNITS, type Schedule, WEEKEND_SHIFTS } from '../../types/schedule';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { Column } from '../common/layout';
import { FormText } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { wholeNumberRule } from '../forms/rules';

const SHIFT_OPTIONS = ['none', ...WEEKEND_SHIFTS] as const;

function createSchema(t: TFunction, current: Schedule) {
  const { anchorRule } = splitDayRules(current);
  const secondDayRule = wholeNumberRule(t, 1, LAST_DAY_OF_MONTH).test(
    'distinct',
    t('schedule.custom.sameDay'),
    (text) => anchorRule.type !== 'dayOfMonth' || Number(text) !== anchorRule.day,
  );
  return object({
    count: wholeNumberRule(t, 1, MAX_INTERVAL_COUNT),
    unit: string().defined().oneOf(INTERVAL_UNITS),
    secondDay: string()
      .defined()
      .when('unit', ([unit], anyText, { value }) =>
        unit === 'month' && value.trim() ? secondDayRule : anyText,
      ),
    months: array(number().defined()).defined().min(1, t('schedule.custom.noMonths')),
    shift: string().defined().oneOf(SHIFT_OPTIONS),
  });
}

type Values = InferType<ReturnType<typeof createSchema>>;

function createValues(schedule: Schedule): Values {
  const { secondRule } = splitDayRules(schedule);
  return {
    count: String(schedule.intervalCount),
    unit: schedule.intervalUnit === 'once' ? 'month' : schedule.intervalUnit,
    secondDay: secondRule?.type === 'dayOfMonth' ? String(secondRule.day) : '',
    months: schedule.months ?? MONTH_NUMBERS,
    shift: schedule.weekendShift ?? 'none',
  };
}

interface Props {
  current: Schedule;
  onClose(schedule?: Schedule): void;
}

export function CustomScheduleSheet({ current, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: createValues(current),
    resolver: yupResolver(createSchema(t, current)),
  });
  const { isDirty } = formState;
  const unit = useController({ control, name: 'unit' }).field;
  const shift = useController({ control, name: 'shift' }).field;
  const months = useController({ control, name: 'months' });

  const submit = handleSubmit((values) =>
    onClose(
      customizeSchedule(current, {
        intervalUnit: values.unit,
        intervalCount: Number(values.count),
        secondDay: Number(values.secondDay) || undefined,
        months: values.months,
        weekendShift: values.shift === 'none' ? undefined : values.shift,
      }),
    ),
  );

  return (
    <FormSheet
      title={t('schedule.custom.title')}
      submitLabel={t('common.done')}
      isDirty={() => isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <Column $gap="xs">
        <FormText
          control={control}
          name="count"
          label={t('schedule.custom.every')}
          inputMode="numeric"
          selectTextOnFocus
          testID="item-count"
        />
        <ChipChoice
          label={t('schedule.custom.unit')}
          options={INTERVAL_UNITS.map((value) => ({
            value,
            label: t(`schedule.custom.units.${value}`),
          }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Column>
      <MonthsField
        value={months.field.value}
        error={months.fieldState.error?.message}
        onChange={months.field.onChange}
      />
      <Field label={t('schedule.custom.weekend')}>
        <ChipChoice
          label={t('schedule.custom.weekend')}
          options={SHIFT_OPTIONS.map((value) => ({
            value,
            label: t(`schedule.custom.shifts.${value}`),
          }))}
          value={shift.value}
          onChange={shift.onChange}
        />
      </Field>
      {unit.value === 'month' && (
        <FormText
          control={control}
          name="secondDay"
          label={t('schedule.custom.secondDay')}
          placeholder={t('schedule.custom.noSecondDay')}
          inputMode="numeric"
          testID="repeat-second-day"
        />
      )}
    </FormSheet>
  );
}
