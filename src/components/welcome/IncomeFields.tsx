import { type Control, useController } from 'react-hook-form';

import type { IncomeValues } from './useIncomeForm';
import { getFirstDay, getMonth } from '../../budget/calendar';
import { setDraftDueDate } from '../../budget/edits/anchors';
import { findScheduledDate, moveAnchor } from '../../budget/schedule';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { DayField } from '../calendar/CalendarFields';
import { PickerField } from '../common/Field';
import { Half, Wrap } from '../common/layout';
import { FormAmount } from '../forms/FormFields';
import { useSchedulePicker, useUndatedSchedulePicker } from '../schedule/useSchedulePicker';

/** The first income's amount, next payday and interval. */
export function IncomeFields({ control }: { control: Control<IncomeValues> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const monthStart = getFirstDay(getMonth(today));
  const pickDatedSchedule = useSchedulePicker();
  const pickUndatedSchedule = useUndatedSchedulePicker();
  const { value: schedule, onChange } = useController({ control, name: 'schedule' }).field;

  async function chooseSchedule() {
    const pickSchedule = schedule.isUndated ? pickUndatedSchedule : pickDatedSchedule;
    const picked = await pickSchedule(schedule);
    if (!picked) return;
    // A choice such as "the last working day" determines the next payday.
    const minDate = picked.isUndated ? monthStart : today;
    const anchorDate = schedule.isUndated && findScheduledDate(picked, minDate);
    onChange(anchorDate ? moveAnchor(picked, anchorDate) : picked);
  }

  return (
    <>
      <Wrap $rowGap="md">
        <Half>
          <FormAmount
            control={control}
            name="amount"
            label={t('welcome.amount')}
            testID="onboarding-amount"
          />
        </Half>
        <Half>
          <DayField
            label={t('welcome.payday')}
            value={schedule.isUndated ? today : schedule.anchorDate}
            blank={schedule.isUndated ? t('schedule.chooseDay') : undefined}
            min={monthStart}
            testID="item-start"
            onChange={(day) => onChange(setDraftDueDate(schedule, day))}
          />
        </Half>
      </Wrap>
      <PickerField
        label={t('schedule.repeats')}
        value={format.schedule(schedule)}
        testID="item-repeats"
        onPress={chooseSchedule}
      />
    </>
  );
}
