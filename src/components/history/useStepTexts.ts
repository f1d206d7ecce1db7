import { getFirstDay, getMonth } from '../../budget/calendar';
import type { HistoryStep } from '../../budget/historySteps';
import { getTerms } from '../../budget/terms';
import { useFormat, useToday } from '../../hooks/store';
import { usePersonName } from '../../hooks/usePersonName';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';

/** The value that `step` sets, and from when. */
export function useStepTexts(item: RecurringItem, step: HistoryStep) {
  const { name, from, previousFrom, first } = step;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const getPersonName = usePersonName();
  const { amountCents, schedule, personId, isShared } = getTerms(item, from);

  const title = {
    amounts: format.money(amountCents),
    schedules: format.schedule(schedule),
    payers: t(`history.payer.${item.kind}`, { name: getPersonName(personId) }),
    shared: t(isShared ? 'history.shared' : 'history.notShared'),
  }[name];
  if (!previousFrom) return { title, detail: t('history.fromStart') };

  const date = name === 'shared' ? getFirstDay(getMonth(from)) : first.scheduledDate;
  const when = name === 'shared' ? format.shortMonth(date) : format.day(date);
  return { title, detail: t(date > today ? 'history.plannedFrom' : 'history.from', { when }) };
}
