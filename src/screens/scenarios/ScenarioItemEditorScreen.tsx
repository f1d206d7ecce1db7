import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../components/common/DeleteButton';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { ExtraFields } from '../../components/editor/ExtraFields';
import { ItemForm } from '../../components/editor/ItemForm';
import { ItemFormFooter } from '../../components/editor/ItemFormFooter';
import { useItemForm } from '../../components/editor/useItemForm';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUndoable } from '../../hooks/useUndoable';
import { selectAdjustments } from '../../store/selectors/scenarios';
import { adjustmentDeleted, adjustmentSaved } from '../../store/slices/adjustmentsSlice';
import { draftItem } from '../../store/thunks/items';
import type { RecurringItem } from '../../types/item';
import type { ScreenProps } from '../../types/routes';

export function ScenarioItemEditorScreen({ route }: ScreenProps<'ScenarioItemEditor'>) {
  const { scenarioId, adjustmentId } = route.params;
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const undoable = useUndoable();
  const stored = useRootSelector(selectAdjustments).find(({ id }) => id === adjustmentId);
  const [draft] = useState(() => stored?.ownItem ?? dispatch(draftItem('expense')));
  const item = stored?.ownItem ?? draft;
  const form = useItemForm(item, !adjustmentId);
  const leave = useLeaveGuard(form.isDirty);
  const id = adjustmentId ?? item.id;

  function save(ownItem: RecurringItem) {
    dispatch(adjustmentSaved({ id, scenarioId, enabled: stored?.enabled ?? true, ownItem }));
    leave();
  }

  function remove() {
    undoable(adjustmentDeleted({ id }), t('common.deleted', { name: item.name }));
    leave();
  }

  return (
    <StackedScreen
      closes
      title={t('scenarios.item')}
      right={stored && <DeleteButton onPress={remove} />}
      footer={<ItemFormFooter form={form} onSave={form.submitTo(save)} />}
    >
      <Scroll form>
        <ItemForm form={form} isNew={!adjustmentId} />
        <ExtraFields form={form} />
      </Scroll>
    </StackedScreen>
  );
}
