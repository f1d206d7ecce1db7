import { useCancellation } from './useCancellation';
import { countDaysBetween } from '../../budget/calendar';
import type { CancelDeadline } from '../../budget/contracts';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../common/Button';
import { FigureCard } from '../common/FigureCard';
import { Column } from '../common/layout';
import { Note } from '../common/Note';

/** The next last day to cancel, and the way to record a cancellation. */
export function DeadlineCard({ deadline }: { deadline: CancelDeadline }) {
  const { date, termEndDate, isTrial } = deadline;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const recordCancellation = useCancellation();

  const when =
    format.soon(date, today) ?? t('common.inDays', { count: countDaysBetween(today, date) });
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
        onPress={() => recordCancellation(deadline)}
      />
      <Note>
        {isTrial
          ? t('contracts.trialEffect')
          : t('contracts.termEffect', { day: format.longDay(termEndDate) })}
      </Note>
    </Column>
  );
}
