import { getMonth } from '../../budget/calendar';
import { isOneOff } from '../../budget/interval';
import { getPauseEnd } from '../../budget/pauses';
import { findEndDate, getFirstOccurrence } from '../../budget/terms';
import { useFormat, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';

/** Names a later start, the next pause and the end of `item`. Empty if it runs throughout. */
export function useTimingText(item: RecurringItem): string {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const first = getFirstOccurrence(item);
  if (isOneOff(first.schedule)) return format.shortDay(first.scheduledDate, thisMonth);

  const pause = item.pauses.find((candidate) => getPauseEnd(candidate) >= thisMonth);
  const endDate = findEndDate(item);
  const parts: string[] = [];
  if (getMonth(item.startDate) > thisMonth) {
    parts.push(
      t('scenarios.timing.starts', { day: format.shortDay(first.scheduledDate, thisMonth) }),
    );
  }
  if (pause?.to) {
    parts.push(
      t('scenarios.timing.paused', { span: format.span(getMonth(pause.from), getMonth(pause.to)) }),
    );
  } else if (pause) {
    parts.push(t('scenarios.timing.pausedFrom', { month: format.shortMonth(pause.from) }));
  }
  if (endDate) parts.push(t('scenarios.timing.ends', { day: format.shortDay(endDate, thisMonth) }));
  return parts.join(' · ');
}
