import { useTranslation } from 'react-i18next';

import type { RowForm } from './useRowForm';
import { INTERVAL_PRESETS } from '../../budget/interval';
import { findScheduledDate } from '../../budget/schedule';
import {
  buildSchedule,
  getDraftInterval,
  hasKnownCycle,
} from '../../services/spreadsheet/buildSchedule';
import { parseDate } from '../../services/spreadsheet/cells/dates';
import type { ImportTarget } from '../../services/spreadsheet/preview';
import type { Day } from '../../types/calendar';
import type { Interval } from '../../types/schedule';
import { DayField } from '../calendar/CalendarFields';
import { LinkButton } from '../common/Button';
import { PickerField } from '../common/Field';
import { Half, Wrap } from '../common/layout';
import { useOptionPicker } from '../common/useOptionPicker';

const INTERVALS: readonly Interval[] = [
  { intervalUnit: 'week', intervalCount: 1 },
  { intervalUnit: 'week', intervalCount: 2 },
  { intervalUnit: 'week', intervalCount: 4 },
  INTERVAL_PRESETS.monthly,
  { intervalUnit: 'month', intervalCount: 2 },
  INTERVAL_PRESETS.quarterly,
  INTERVAL_PRESETS.halfYearly,
  INTERVAL_PRESETS.yearly,
  { intervalUnit: 'year', intervalCount: 2 },
  { intervalUnit: 'once', intervalCount: 1 },
];

const NO_END = { endDate: undefined, paymentsLeft: undefined, paymentCount: undefined };

interface Props {
  form: RowForm;
  target: ImportTarget;
}

export function RowTimingFields({ form, target: { format, today } }: Props) {
  const { draft, lacksInterval, intervalError, setFields } = form;
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const notSet = t('spreadsheet.notSet');

  const schedule = buildSchedule(draft, today);
  const nextDue = schedule && (findScheduledDate(schedule, today) ?? schedule.anchorDate);
  const isDated = hasKnownCycle(draft) || draft.due.dayRules !== undefined;
  const intervalLabel = format.interval(schedule ?? getDraftInterval(draft));
  const paymentCount = draft.paymentsLeft ?? (draft.endDate ? undefined : draft.paymentCount);

  async function chooseInterval() {
    const options = INTERVALS.map((interval, value) => ({
      value,
      label: format.interval(interval),
    }));
    const current = options.find(({ label }) => !lacksInterval && label === intervalLabel);
    const index = await pickOption(t('spreadsheet.role.interval'), options, current?.value);
    if (index === undefined) return;
    // A second due day would double the payments of the chosen interval.
    setFields({
      interval: INTERVALS[index],
      due: { ...draft.due, dayRules: draft.due.dayRules?.slice(0, 1) },
    });
  }

  function setNextDue(day: Day) {
    const { dayRules, months } = draft.due;
    setFields({
      due: {
        date: parseDate(day, 'ymd'),
        dayRules: dayRules?.length === 2 ? dayRules : undefined,
        months: schedule?.months && months,
      },
    });
  }

  return (
    <>
      <PickerField
        label={t('spreadsheet.role.interval')}
        value={lacksInterval ? notSet : intervalLabel}
        error={intervalError}
        testID="spreadsheet-row-interval"
        onPress={chooseInterval}
      />
      <Wrap $rowGap="md">
        <Half>
          <DayField
            label={t('spreadsheet.nextDue')}
            value={
              schedule && schedule.anchorDate > today ? schedule.anchorDate : (nextDue ?? today)
            }
            blank={isDated ? undefined : notSet}
            testID="spreadsheet-row-due"
            onChange={setNextDue}
          />
        </Half>
        <Half>
          <DayField
            label={t('spreadsheet.role.end')}
            value={draft.endDate ?? today}
            blank={
              paymentCount
                ? t('spreadsheet.paymentsLeft', { count: paymentCount })
                : draft.endDate
                  ? undefined
                  : notSet
            }
            testID="spreadsheet-row-end"
            onChange={(endDate) => setFields({ ...NO_END, endDate })}
          />
        </Half>
      </Wrap>
      {Boolean(draft.endDate ?? paymentCount) && (
        <LinkButton label={t('spreadsheet.removeEnd')} onPress={() => setFields(NO_END)} />
      )}
    </>
  );
}
