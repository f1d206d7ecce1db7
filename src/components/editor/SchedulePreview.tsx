import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { canSpread } from '../../budget/interval';
import { listPayments } from '../../budget/payments';
import { calculateMonthlyCents } from '../../budget/rates';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { selectRoundingUnit } from '../../store/selectors/household';
import { Panel } from '../common/layout';
import { Text } from '../common/Text';

const DUE_DATES_SHOWN = 3;

/** The monthly share and the next due dates, as the form stands. */
export function SchedulePreview({ form: { edited, schedule, values } }: ItemFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const amountCents = format.centsOf(values.amount);
  const days = listPayments(edited, { from: today, limit: DUE_DATES_SHOWN }).map(({ dueDate }) =>
    format.day(dueDate),
  );
  const isEven = !canSpread(schedule) || values.yearlyMode === 'spread';
  return (
    <Panel testID="item-preview">
      {amountCents > 0 && (
        <Text variant="strong">
          {t(isEven ? 'editor.everyMonth' : 'editor.onAverage', {
            amount: format.money(calculateMonthlyCents(amountCents, schedule, roundingUnit)),
          })}
        </Text>
      )}
      <Text variant="small" tone="secondary">
        {days.length > 0 ? t('editor.nextDue', { days: days.join(', ') }) : t('editor.nothingDue')}
      </Text>
    </Panel>
  );
}
