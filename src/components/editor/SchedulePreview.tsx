import { useTranslation } from 'react-i18next';

import type { ItemFormProps } from './useItemForm';
import { monthOf } from '../../budget/calendar';
import { isMonthly, monthlyShare } from '../../budget/interval';
import { applyEdit, getDefaultScope } from '../../budget/itemEdit';
import { upcomingPayments } from '../../budget/payments';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { selectEdits } from '../../store/selectors/months';
import { LinkButton } from '../common/Button';
import { Panel } from '../common/layout';
import { Text } from '../common/Text';

const DUE_DATES_SHOWN = 3;

/** The monthly share and the next due dates, as the form stands. */
export function SchedulePreview({ form: { item, edit, values, earlyMonth, set } }: ItemFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const edits = useRootSelector(selectEdits);

  const { terms } = edit;
  const edited = applyEdit(item, edit, monthOf(today), getDefaultScope(item, monthOf(today)));
  const days = upcomingPayments(edited, edits, today, DUE_DATES_SHOWN).map(({ dueDate }) =>
    format.day(dueDate),
  );
  const isEven = isMonthly(terms) || values.yearlyMode === 'spread';
  const startOf = (isEarly: boolean) => ({
    month: format.month((isEarly && earlyMonth) || terms.startDate),
  });

  return (
    <Panel testID="item-preview">
      {terms.amountCents > 0 && (
        <Text variant="strong">
          {t(isEven ? 'editor.everyMonth' : 'editor.onAverage', {
            amount: format.money(monthlyShare(terms)),
          })}
        </Text>
      )}
      <Text variant="small" tone="secondary">
        {days.length > 0 ? t('editor.nextDue', { days: days.join(', ') }) : t('editor.nothingDue')}
      </Text>
      {earlyMonth !== undefined && (
        <>
          <Text variant="small" tone="secondary">
            {t('editor.countedFrom', startOf(values.spreadsEarly))}
          </Text>
          <LinkButton
            label={t('editor.countFromInstead', startOf(!values.spreadsEarly))}
            onPress={() => set({ spreadsEarly: !values.spreadsEarly })}
          />
        </>
      )}
    </Panel>
  );
}
