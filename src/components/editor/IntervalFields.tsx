import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { INTERVAL_NAMES } from '../../budget/interval';
import { INTERVAL_UNITS } from '../../types/schedule';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { Column } from '../common/layout';
import { FormText } from '../forms/FormFields';

export function IntervalFields({ form: { control, values, set } }: ItemFormProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('editor.repeats')}>
        <ChipChoice
          label={t('editor.repeats')}
          options={INTERVAL_NAMES.map((value) => ({
            value,
            label: t(`common.interval.${value}`),
            testID: `interval-${value}`,
          }))}
          value={values.interval}
          onChange={(interval) => set({ interval })}
        />
      </Field>
      {values.interval === 'custom' && (
        <Column $gap="xs">
          <FormText
            control={control}
            name="customCount"
            label={t('editor.every')}
            inputMode="numeric"
            selectTextOnFocus
            testID="item-count"
          />
          <ChipChoice
            label={t('editor.unit')}
            options={INTERVAL_UNITS.map((value) => ({ value, label: t(`editor.units.${value}`) }))}
            value={values.customUnit}
            onChange={(customUnit) => set({ customUnit })}
          />
        </Column>
      )}
    </>
  );
}
