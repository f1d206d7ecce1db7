import { useTranslation } from 'react-i18next';

import { daysBetween } from '../../budget/calendar';
import { cancelContract, type CancelDeadline } from '../../budget/contracts';
import { calculateUnusedCents } from '../../budget/edits/lifecycle';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useSaveItem } from '../../hooks/useSaveItem';
import { selectRoundingUnit } from '../../store/selectors/household';
import { Button } from '../common/Button';
import { FigureCard } from '../common/FigureCard';
import { Column } from '../common/layout';
import { Note } from '../common/Note';
import { useEndSheet } from '../lifecycle/useEndSheet';
import { useLifecycleTexts } from '../lifecycle/useLifecycleTexts';

/** The next last day to cancel, and the way to record a cancellation. */
export function DeadlineCard({ deadline }: { deadline: CancelDeadline }) {
  const { item, date, termEndDate, isTrial } = deadline;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const saveItem = useSaveItem();
  const showEndSheet = useEndSheet();
  const { describeEnd } = useLifecycleTexts();

  function recordCancellation() {
    const cancelled = cancelContract(deadline);
    const needsRefundAnswer = calculateUnusedCents(item, termEndDate, roundingUnit) > 0;
    if (needsRefundAnswer) void showEndSheet(item, termEndDate);
    else saveItem(cancelled, `${item.name}: ${describeEnd(cancelled)}`);
  }

  const when = format.soon(date, today) ?? t('common.inDays', { count: daysBetween(today, date) });
  return (
    <Column $gap="sm">
      <FigureCard
        label={t('contracts.lastDay')}
        value={format.day(date)}
        tone="text"
        note={`${when} · ${t('contracts.reminders')}`}
        testID="cancel-deadline"
      />
      <Button
        kind="secondary"
        icon="checkmark"
        label={t('contracts.cancelled')}
        testID="contract-cancel"
        onPress={recordCancellation}
      />
      <Note>
        {isTrial
          ? t('contracts.trialEffect')
          : t('contracts.termEffect', { day: format.longDay(termEndDate) })}
      </Note>
    </Column>
  );
}
