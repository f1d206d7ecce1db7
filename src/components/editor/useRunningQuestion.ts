import type { RunningOption } from '../../budget/newItem';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { useChoiceDialog } from '../common/useChoiceDialog';

/**
 * Returns a function that asks whether a new item is already running. It resolves to the item to
 * save, or to `undefined` if the question is cancelled.
 */
export function useRunningQuestion() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const showChoiceDialog = useChoiceDialog();

  return async (item: RecurringItem, option: RunningOption): Promise<RecurringItem | undefined> => {
    const previous = option.addedPayments.at(-1);
    if (!previous) return item;

    // People type the next due date, so an item with an earlier one still to come is probably new.
    const isPast = previous.dueDate <= today;
    const month = format.monthName(today);
    const yes = { value: 'yes', label: t('editor.running.yes', { month }), testID: 'running-yes' };
    const no = {
      value: 'no',
      label: t('editor.running.no', { day: format.shortDay(item.startDate, today) }),
      testID: 'running-no',
    };
    const [likely, unlikely] = isPast ? [yes, no] : [no, yes];

    const answer = await showChoiceDialog({
      title: t(isPast ? 'editor.running.wasDue' : 'editor.running.isDue', {
        day: format.dayAndMonth(previous.dueDate),
      }),
      message: t('editor.running.message', { month, count: option.addedPayments.length }),
      answers: [likely, { ...unlikely, kind: 'secondary' }],
    });
    if (!answer) return undefined;
    return answer === 'yes' ? option.item : item;
  };
}
