import { getFirstDay, getLastDay, getMonth } from '../../budget/calendar';
import { setDueDate } from '../../budget/edits/anchors';
import type { HistoryStep } from '../../budget/historySteps';
import type { Terms } from '../../budget/terms';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';
import { DayField } from '../calendar/CalendarFields';
import { ChipChoice } from '../common/Chip';
import { Field } from '../common/Field';
import { SwitchRow } from '../common/SwitchRow';
import { ScheduleField } from '../schedule/ScheduleField';

interface Props {
  name: HistoryStep['name'];
  terms: Terms;
  onChange(terms: Terms): void;
}

/** The fields for a step's schedule, payer or "shared". An amount has a text field instead. */
export function StepValueFields({ name, terms, onChange }: Props) {
  const { t } = useTranslation();
  const people = useRootSelector(selectPeople);
  // Another month is a move of the step, not a correction.
  const month = getMonth(terms.schedule.anchorDate);

  switch (name) {
    case 'amounts':
      return null;
    case 'schedules':
      return (
        <>
          <DayField
            label={t('history.firstDue')}
            value={terms.schedule.anchorDate}
            min={getFirstDay(month)}
            max={getLastDay(month)}
            testID="step-date"
            onChange={(day) => onChange({ ...terms, schedule: setDueDate(terms.schedule, day) })}
          />
          <ScheduleField
            value={terms.schedule}
            onChange={(schedule) => onChange({ ...terms, schedule })}
          />
        </>
      );
    case 'payers':
      return (
        <Field label={t('history.person')}>
          <ChipChoice
            label={t('history.person')}
            options={people.map((person) => ({ value: person.id, label: person.name }))}
            value={terms.personId}
            onChange={(personId) => onChange({ ...terms, personId })}
          />
        </Field>
      );
    case 'shared':
      return (
        <SwitchRow
          title={t('history.shared')}
          isOn={terms.isShared}
          onChange={(isShared) => onChange({ ...terms, isShared })}
        />
      );
  }
}
