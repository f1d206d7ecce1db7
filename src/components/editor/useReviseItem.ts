import { useTranslation } from 'react-i18next';

import { useSavePrompts } from './useSavePrompts';
import { applyEdit, getDefaultScope, hasPast, type ItemEdit } from '../../budget/itemEdit';
import { changesPastTotals, type Revision } from '../../budget/pastChanges';
import { areTermsEqual, type EditScope } from '../../budget/revise';
import { termsIn } from '../../budget/terms';
import { useRootDispatch, useThisMonth } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { saveItem } from '../../store/thunks/items';
import type { RecurringItem } from '../../types/item';

/** Saves an edit of `item` after the prompts that apply. Resolves to false if one is cancelled. */
export function useReviseItem(item: RecurringItem) {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const dispatch = useRootDispatch();
  const dispatchWithUndo = useUndoable();
  const { promptForScope, promptForRemovedEntries, promptForRestartGap, promptForConflicts } =
    useSavePrompts();

  function saveRevision(revision: Revision, droppedEntryIds: string[]) {
    const { name } = revision.after;
    const action = saveItem(revision.after, droppedEntryIds);
    if (changesPastTotals(revision, thisMonth)) {
      dispatchWithUndo(action, t('editor.savedWithPast', { name }));
    } else if (droppedEntryIds.length > 0) {
      dispatchWithUndo(action, t('editor.savedWithReset', { name }));
    } else {
      dispatch(action);
    }
  }

  return async (edit: ItemEdit): Promise<boolean> => {
    const createRevision = (scope: EditScope): Revision => ({
      before: item,
      after: applyEdit(item, edit, thisMonth, scope),
    });

    const needsScope =
      hasPast(item, thisMonth) && !areTermsEqual(edit.terms, termsIn(item, thisMonth));
    const chosenScope = needsScope ? await promptForScope(item) : getDefaultScope(item, thisMonth);
    if (!chosenScope) return false;

    const scope = needsScope
      ? await promptForRemovedEntries(createRevision(chosenScope), edit.terms, chosenScope)
      : chosenScope;
    if (!scope) return false;

    const after = await promptForRestartGap(createRevision(scope));
    if (!after) return false;

    const droppedEntryIds = await promptForConflicts({ before: item, after });
    if (!droppedEntryIds) return false;

    saveRevision({ before: item, after }, droppedEntryIds);
    return true;
  };
}
