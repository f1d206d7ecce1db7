import { useSchedulePicker, useUndatedSchedulePicker } from './useSchedulePicker';
import { getFirstDay, getMonth } from '../../budget/calendar';
import { pickEarlier } from '../../budget/collections';
import { setDueDate } from '../../budget/edits/anchors';
import { findScheduledDate, moveAnchor } from '../../budget/schedule';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Schedule } from '../../types/schedule';
import { usePickers } from '../calendar/usePickers';
import { PickerField } from '../common/Field';

interface Props {
  value: Schedule;
  onChange(schedule: Schedule): void;
}

export function ScheduleField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { pickDay } = usePickers();
  const pickSchedule = useSchedulePicker();
  const pickUndatedSchedule = useUndatedSchedulePicker();

  /** Another interval must not be counted from the placeholder date of an undated `value`. */
  async function pickScheduleAndDate() {
    const schedule = await pickUndatedSchedule(value);
    if (!schedule?.isUndated) return schedule;
    const date = await pickDay(t('editor.nextDue'), today);
    if (!date) return undefined;
    // The undated payment stood for its whole month, so the earlier dates in that month count too.
    const dated = setDueDate(schedule, date);
    const minDate = pickEarlier(date, getFirstDay(getMonth(value.anchorDate)));
    return moveAnchor(dated, findScheduledDate(dated, minDate) ?? date);
  }

  async function openPicker() {
    const schedule = await (value.isUndated ? pickScheduleAndDate() : pickSchedule(value));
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
