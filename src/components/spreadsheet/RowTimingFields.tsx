import type { RowForm } from './useRowForm';
import { pickLater } from '../../budget/collections';
import { setDueDate } from '../../budget/edits/anchors';
import { findScheduledDate, moveAnchor } from '../../budget/schedule';
import { useTranslation } from '../../i18n/useTranslation';
import {
  buildSchedule,
  getDraftInterval,
  isDayKnown,
  toScheduleCorrection,
} from '../../services/spreadsheet/buildSchedule';
import type { ItemDraft } from '../../services/spreadsheet/draft';
import type { ImportTarget } from '../../services/spreadsheet/preview';
import type { Day } from '../../types/calendar';
import type { Schedule } from '../../types/schedule';
import { DayField } from '../calendar/CalendarFields';
import { LinkButton } from '../common/Button';
import { PickerField } from '../common/Field';
import { Half, Wrap } from '../common/layout';
import { useSchedulePicker } from '../schedule/useSchedulePicker';

const NO_END = { endDate: undefined, paymentsLeft: undefined, paymentCount: undefined };

interface Props {
  form: RowForm;
  target: ImportTarget;
}

/** The schedule of `draft`, anchored on its next due date. */
function buildShownSchedule(draft: ItemDraft, today: Day): Schedule {
  const { intervalUnit, intervalCount } = getDraftInterval(draft);
  const schedule = buildSchedule(draft, today) ?? {
    intervalUnit,
    intervalCount,
    anchorDate: today,
  };
  const nextDate = findScheduledDate(schedule, pickLater(schedule.anchorDate, today));
  return nextDate ? moveAnchor(schedule, nextDate) : schedule;
}

export function RowTimingFields({ form, target: { format, today } }: Props) {
  const { draft, lacksInterval, intervalError, setFields } = form;
  const { t } = useTranslation();
  const pickSchedule = useSchedulePicker();
  const notSet = t('spreadsheet.notSet');

  const schedule = buildShownSchedule(draft, today);
  const scheduleLabel = isDayKnown(draft) ? format.schedule(schedule) : format.interval(schedule);
  const count = draft.paymentsLeft ?? (draft.endDate ? undefined : draft.paymentCount);
  const endLabel = count ? t('spreadsheet.paymentsLeft', { count }) : notSet;

  const setSchedule = (chosen: Schedule) => setFields(toScheduleCorrection(draft, chosen, today));

  async function chooseSchedule() {
    const chosen = await pickSchedule(schedule);
    if (chosen) setSchedule(chosen);
  }

  return (
    <>
      <PickerField
        label={t('schedule.repeats')}
        value={lacksInterval ? notSet : scheduleLabel}
        error={intervalError}
        testID="spreadsheet-row-interval"
        onPress={chooseSchedule}
      />
      <Wrap $rowGap="md">
        <Half>
          <DayField
            label={t('spreadsheet.nextDue')}
            value={schedule.anchorDate}
            blank={isDayKnown(draft) ? undefined : notSet}
            testID="spreadsheet-row-due"
            onChange={(day) => setSchedule(setDueDate(schedule, day))}
          />
        </Half>
        <Half>
          <DayField
            label={t('spreadsheet.role.end')}
            value={draft.endDate ?? schedule.anchorDate}
            blank={draft.endDate && !count ? undefined : endLabel}
            testID="spreadsheet-row-end"
            onChange={(endDate) => setFields({ ...NO_END, endDate })}
          />
        </Half>
      </Wrap>
      {Boolean(draft.endDate ?? count) && (
        <LinkButton label={t('spreadsheet.removeEnd')} onPress={() => setFields(NO_END)} />
      )}
    </>
  );
}
