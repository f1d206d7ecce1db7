import { useChooseOtherCategory } from './useChooseOtherCategory';
import { useRootStore } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { categoryDeleted } from '../../store/events';
import { selectCategoryUses, selectUncategorised } from '../../store/selectors/categories';
import type { Category } from '../../types/category';
import { useChoiceDialog } from '../common/useChoiceDialog';

/** The ways to delete or merge a category. `onDone` is called unless the user cancels. */
export function useDeleteCategory({ id, name, isSystem }: Category, onDone: () => void) {
  const { t } = useTranslation();
  const store = useRootStore();
  const showChoiceDialog = useChoiceDialog();
  const undoable = useUndoable();
  const chooseOtherCategory = useChooseOtherCategory(id);
  const countItems = () => selectCategoryUses(store.getState(), id);
  const chooseMergeTarget = () => chooseOtherCategory(t('categories.mergeTitle', { name }));

  function describeMerge(target: Category): string {
    if (isSystem) return t('categories.moved', { count: countItems(), name: target.name });
    if (target.isSystem) return t('common.deleted', { name });
    return t('categories.merged', { name, target: target.name });
  }

  function mergeCategory(target: Category | undefined) {
    if (!target) return;
    undoable(categoryDeleted({ categoryId: id, replacementId: target.id }), describeMerge(target));
    onDone();
  }

  async function confirmDeletionTarget(): Promise<Category | undefined> {
    const uncategorised = selectUncategorised(store.getState());
    const count = countItems();
    if (count === 0) return uncategorised;
    const answer = await showChoiceDialog({
      title: t('common.deleteTitle', { name }),
      message: t('categories.deleteMessage', { count, target: uncategorised.name }),
      answers: [
        { value: 'delete', label: t('common.delete'), kind: 'danger' },
        { value: 'merge', label: t('categories.mergeInstead'), kind: 'secondary' },
      ],
    });
    return answer === 'merge' ? chooseMergeTarget() : answer && uncategorised;
  }

  return {
    mergeCategory,
    startMerge: async () => mergeCategory(await chooseMergeTarget()),
    startDeletion: async () => mergeCategory(await confirmDeletionTarget()),
  };
}
