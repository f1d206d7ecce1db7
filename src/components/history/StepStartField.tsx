import { PaymentField } from './PaymentField';
import { getMonth } from '../../budget/calendar';
import { getStepTargets } from '../../budget/edits/steps';
import type { HistoryStep } from '../../budget/historySteps';
import type { Occurrence } from '../../budget/occurrences';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { MonthField } from '../calendar/CalendarFields';

interface Props {
  item: RecurringItem;
  step: HistoryStep;
  value: Occurrence;
  onChange(value: Occurrence): void;
}

/** Picks where `step` begins: a month for "shared", otherwise a payment. */
export function StepStartField({ item, step, value, onChange }: Props) {
  const { t } = useTranslation();
  if (step.name !== 'shared') {
    return <PaymentField item={getStepTargets(item, step)} value={value} onChange={onChange} />;
  }
  return (
    <MonthField
      label={t('history.firstMonth')}
      value={value.key}
      min={getMonth(item.startDate)}
      testID="step-start"
      onChange={(month) => onChange({ ...value, key: month })}
    />
  );
}
