import { useTranslation } from 'react-i18next';

import { useSchedulePicker } from './useSchedulePicker';
import { useFormat } from '../../hooks/store';
import type { Schedule } from '../../types/schedule';
import { PickerField } from '../common/Field';

interface Props {
  value: Schedule;
  onChange(schedule: Schedule): void;
}

export function ScheduleField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const pickSchedule = useSchedulePicker();

  async function openPicker() {
    const schedule = await pickSchedule(value);
    if (schedule) onChange(schedule);
  }

  return (
    <PickerField
      label={t('schedule.repeats')}
      value={format.schedule(value)}
      testID="item-repeats"
      onPress={openPicker}
    />
  );
}
