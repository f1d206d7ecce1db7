import { useTranslation } from 'react-i18next';

import { monthOf } from '../../budget/calendar';
import { endItem, suggestEndDate } from '../../budget/edits/lifecycle';
import { getItemStatus } from '../../budget/itemList';
import { useFormat, useToday } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { itemsDeleted } from '../../store/events';
import { saveItem } from '../../store/thunks/items';
import type { RecurringItem } from '../../types/item';
import { usePickers } from '../calendar/usePickers';
import { useChoiceDialog } from '../common/useChoiceDialog';

/** Deletes an item, or ends one whose past the user wants to keep. Resolves to whether it did. */
export function useDeleteItem(item: RecurringItem) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const showChoiceDialog = useChoiceDialog();
  const undoable = useUndoable();
  const { pickDay } = usePickers();
  const { name } = item;

  async function end(): Promise<boolean> {
    const endDate = await pickDay(
      t('editor.endDate'),
      item.end?.date ?? suggestEndDate(item, today),
      item.startDate,
    );
    if (endDate)
      undoable(
        saveItem(endItem(item, { date: endDate, isRefunded: false })),
        t('items.ends', { name, day: format.day(endDate) }),
      );
    return !!endDate;
  }

  function askAboutPast() {
    const endIt = { value: 'end', label: t('items.delete.end') } as const;
    const deleteIt = {
      value: 'delete',
      label: t('items.delete.everywhere'),
      kind: 'danger',
    } as const;
    const hasEnded = getItemStatus(item, today) === 'ended';
    return showChoiceDialog({
      title: t('common.deleteTitle', { name }),
      message: t(hasEnded ? 'items.delete.messageEnded' : 'items.delete.message'),
      answers: hasEnded ? [deleteIt] : [endIt, deleteIt],
    });
  }

  return async (): Promise<boolean> => {
    const answer = monthOf(item.startDate) < monthOf(today) ? await askAboutPast() : 'delete';
    if (answer === 'delete')
      undoable(itemsDeleted({ itemIds: [item.id] }), t('common.deleted', { name }));
    return answer === 'end' ? end() : !!answer;
  };
}
