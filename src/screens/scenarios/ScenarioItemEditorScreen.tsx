import { useState } from 'react';

import { getFirstOccurrence } from '../../budget/terms';
import { buildWholeItem } from '../../components/editor/buildItem';
import { ItemFormScreen } from '../../components/editor/ItemFormScreen';
import { type Submission, useItemForm } from '../../components/editor/useItemForm';
import { WholeItemFields } from '../../components/editor/WholeItemFields';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { selectProOwned } from '../../store/selectors/household';
import { selectAdjustments } from '../../store/selectors/scenarios';
import { adjustmentDeleted, adjustmentSaved } from '../../store/slices/adjustmentsSlice';
import { draftItem } from '../../store/thunks/items';
import type { ScreenProps } from '../../types/routes';

export function ScenarioItemEditorScreen({ route }: ScreenProps<'ScenarioItemEditor'>) {
  const { scenarioId, adjustmentId } = route.params;
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const dispatchWithUndo = useUndoable();
  const proOwned = useRootSelector(selectProOwned);
  const stored = useRootSelector(selectAdjustments).find(({ id }) => id === adjustmentId);
  const [draft] = useState(() => stored?.ownItem ?? dispatch(draftItem('expense')));
  const item = stored?.ownItem ?? draft;
  const mode = adjustmentId ? 'replace' : 'create';
  const form = useItemForm({ item, mode, shown: getFirstOccurrence(item) });
  const id = adjustmentId ?? item.id;

  function saveOwnItem(submission: Submission): boolean {
    const { item: ownItem } = buildWholeItem(submission.form, submission.texts);
    dispatchWithUndo(
      adjustmentSaved({ id, scenarioId, enabled: stored?.enabled ?? true, ownItem }),
      t(stored ? 'editor.saved' : 'editor.added', { name: ownItem.name }),
    );
    return true;
  }

  function deleteOwnItem(): boolean {
    dispatchWithUndo(adjustmentDeleted({ id }), t('common.deleted', { name: item.name }));
    return true;
  }

  return (
    <ItemFormScreen
      form={form}
      title={t('scenarios.item')}
      isLocked={!proOwned}
      onSave={saveOwnItem}
      onDelete={stored && deleteOwnItem}
    >
      <WholeItemFields form={form} optionsDetail={t('editor.options.scenario')} />
    </ItemFormScreen>
  );
}
