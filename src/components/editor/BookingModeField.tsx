import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { BOOKING_MODES } from '../../types/item';
import { Field } from '../common/Field';
import { Segmented } from '../common/Segmented';

export function BookingModeField({ form: { values, set } }: ItemFormProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('editor.countIt')}>
      <Segmented
        label={t('editor.countIt')}
        options={BOOKING_MODES.map((value) => ({
          value,
          label: t(`editor.mode.${value}`),
          testID: `item-mode-${value}`,
        }))}
        value={values.yearlyMode}
        onChange={(yearlyMode) => set({ yearlyMode })}
      />
    </Field>
  );
}
