import { useTranslation } from 'react-i18next';

import { useChooseOtherCategory } from './useChooseOtherCategory';
import { useRootStore } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { categoryDeleted } from '../../store/events';
import { selectCategoryUses, selectUncategorised } from '../../store/selectors/categories';
import type { Category } from '../../types/category';
import { useChoiceDialog } from '../common/useChoiceDialog';

export function useDeleteCategory({ id, name }: Category) {
  const { t } = useTranslation();
  const store = useRootStore();
  const showChoiceDialog = useChoiceDialog();
  const undoable = useUndoable();
  const chooseOther = useChooseOtherCategory(id);

  function mergeInto(heir: Category) {
    const message = heir.isSystem
      ? t('common.deleted', { name })
      : t('categories.merged', { name, heir: heir.name });
    undoable(categoryDeleted({ categoryId: id, heirId: heir.id }), message);
  }

  async function askForHeir(): Promise<Category | undefined> {
    const uncategorised = selectUncategorised(store.getState());
    const count = selectCategoryUses(store.getState(), id);
    if (count === 0) return uncategorised;
    const answer = await showChoiceDialog({
      title: t('common.deleteTitle', { name }),
      message: t('categories.deleteMessage', { count, heir: uncategorised.name }),
      answers: [
        { value: 'delete', label: t('common.delete'), kind: 'danger' },
        { value: 'merge', label: t('categories.mergeInstead'), kind: 'secondary' },
      ],
    });
    return answer === 'merge' ? chooseOther() : answer && uncategorised;
  }

  /** Resolves to whether the user went through with it. */
  async function remove(): Promise<boolean> {
    const heir = await askForHeir();
    if (heir) mergeInto(heir);
    return !!heir;
  }

  return { remove, mergeInto };
}
