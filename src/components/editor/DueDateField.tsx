import { type FormState, hasFixedStart } from './buildItem';
import type { ItemFormProps } from './useItemForm';
import { getCalendarMonth, getLastDay, getMonthIndex } from '../../budget/calendar';
import { setDraftDueDate, setDueDate } from '../../budget/edits/anchors';
import { isOneOff } from '../../budget/interval';
import { LAST_MONTH_INDEX } from '../../budget/schedule';
import { MONTH_REACH } from '../../constants/limits';
import { useTranslation } from '../../i18n/useTranslation';
import type { Day } from '../../types/calendar';
import type { Schedule } from '../../types/schedule';
import { DayField } from '../calendar/CalendarFields';

/** Returns the form's schedule with `date` as its due date. */
export function applyDueDate({ mode, choices: { schedule } }: FormState, date: Day): Schedule {
  return mode === 'change' ? setDueDate(schedule, date) : setDraftDueDate(schedule, date);
}

/** A change can start as far ahead as the payment picker reaches. */
function getMaxDate({ mode, shown }: FormState): Day | undefined {
  if (mode !== 'change') return undefined;
  const index = Math.min(getMonthIndex(shown.key) + MONTH_REACH, LAST_MONTH_INDEX);
  return getLastDay(getCalendarMonth(index).month);
}

function getLabelKey(form: FormState) {
  const { schedule } = form.choices;
  if (hasFixedStart(form)) return 'editor.firstPayment';
  const isNext = form.mode === 'create' && schedule.anchorDate >= form.today && !isOneOff(schedule);
  return isNext ? 'editor.nextDue' : 'editor.due';
}

export function DueDateField({ form, testID }: ItemFormProps & { testID: string }) {
  const { t } = useTranslation();
  return (
    <DayField
      label={t(getLabelKey(form))}
      value={form.choices.schedule.anchorDate}
      blank={form.choices.schedule.isUndated ? t('schedule.chooseDay') : undefined}
      max={getMaxDate(form)}
      testID={testID}
      onChange={(date) => form.choose({ schedule: applyDueDate(form, date) })}
    />
  );
}
