import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { DayField } from '../calendar/CalendarFields';

export function StartDateField({ form: { values, set } }: ItemFormProps) {
  const { t } = useTranslation();
  return (
    <DayField
      label={t('editor.firstDue')}
      value={values.startDate}
      testID="item-start"
      onChange={(startDate) => set({ startDate })}
    />
  );
}
