import { getMonth } from '../../budget/calendar';
import { findEndDate } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Pause, RecurringItem } from '../../types/item';

export function useLifecycleTexts() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  function describeEnd(item: RecurringItem): string {
    const endDate = findEndDate(item);
    const count = item.end?.paymentCount;
    if (endDate && endDate < today) return t('lifecycle.endedOn', { day: format.day(endDate) });
    if (count) return t('lifecycle.endsAfter', { count });
    return endDate ? t('lifecycle.endsOn', { day: format.day(endDate) }) : t('lifecycle.noEnd');
  }

  function describePause({ from, to }: Pause): string {
    return to
      ? t('lifecycle.paused', { span: format.span(getMonth(from), getMonth(to)) })
      : t('lifecycle.pausedFrom', { month: format.shortMonth(from) });
  }

  return { describeEnd, describePause };
}
