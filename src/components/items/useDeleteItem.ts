import { getMonth } from '../../budget/calendar';
import { findEndDate } from '../../budget/terms';
import { useToday } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { itemsDeleted } from '../../store/events';
import type { RecurringItem } from '../../types/item';
import { useChoiceDialog } from '../common/useChoiceDialog';
import { useEndSheet } from '../lifecycle/useEndSheet';

/** Deletes an item, or ends one whose past the user wants to keep. Resolves to whether it did. */
export function useDeleteItem(item: RecurringItem) {
  const { t } = useTranslation();
  const today = useToday();
  const showChoiceDialog = useChoiceDialog();
  const showEndSheet = useEndSheet();
  const dispatchWithUndo = useUndoable();
  const { name } = item;

  function askAboutPast() {
    const endAnswer = { value: 'end', label: t('items.delete.end') } as const;
    const deleteAnswer = {
      value: 'delete',
      label: t('items.delete.everywhere'),
      kind: 'danger',
    } as const;
    const hasEnded = (findEndDate(item) ?? today) < today;
    return showChoiceDialog({
      title: t('common.deleteTitle', { name }),
      message: t(hasEnded ? 'items.delete.messageEnded' : 'items.delete.message'),
      answers: hasEnded ? [deleteAnswer] : [endAnswer, deleteAnswer],
    });
  }

  return async (): Promise<boolean> => {
    const answer = getMonth(item.startDate) < getMonth(today) ? await askAboutPast() : 'delete';
    if (answer === 'delete') {
      dispatchWithUndo(itemsDeleted({ itemIds: [item.id] }), t('common.deleted', { name }));
    }
    return answer === 'end' ? showEndSheet(item) : !!answer;
  };
}
