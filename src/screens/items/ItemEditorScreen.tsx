import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { firstDayOf } from '../../budget/calendar';
import { Button } from '../../components/common/Button';
import { DeferredContent } from '../../components/common/DeferredContent';
import { DeleteButton } from '../../components/common/DeleteButton';
import { showNotice } from '../../components/common/notices';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { ExtraFields } from '../../components/editor/ExtraFields';
import { ItemForm } from '../../components/editor/ItemForm';
import { ItemFormFooter } from '../../components/editor/ItemFormFooter';
import { useItemForm } from '../../components/editor/useItemForm';
import { useDeleteItem } from '../../components/items/useDeleteItem';
import { useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUndoable } from '../../hooks/useUndoable';
import { selectItem } from '../../store/selectors/household';
import { draftCopy, draftItem, saveItem } from '../../store/thunks/items';
import { askToRemind } from '../../store/thunks/reminders';
import type { RecurringItem } from '../../types/item';
import type { ScreenProps } from '../../types/routes';

export function ItemEditorScreen({ route, navigation }: ScreenProps<'ItemEditor'>) {
  const { itemId, copyOf, kind = 'expense', month } = route.params;
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const thisMonth = useThisMonth();
  const stored = useRootSelector((state) => selectItem(state, itemId));
  const original = useRootSelector((state) => selectItem(state, copyOf));
  const [opened] = useState(() => {
    if (original) return dispatch(draftCopy(original));
    return (
      stored ??
      dispatch(
        draftItem(
          kind,
          month && month !== thisMonth ? { anchorDate: firstDayOf(month) } : undefined,
        ),
      )
    );
  });

  const item = stored ?? opened;
  const isNew = itemId === undefined;
  const form = useItemForm(item, isNew);
  const leave = useLeaveGuard(form.isDirty);
  const dispatchWithUndo = useUndoable();
  const remove = useDeleteItem(item);

  async function save(edited: RecurringItem) {
    if (isNew) dispatch(saveItem(edited));
    else dispatchWithUndo(saveItem(edited), t('history.saved'));
    leave();
    // The toggle asks for permission itself. A reminder that was on by default has not asked yet.
    const isDefaultReminder = edited.remind && form.values.remind === null;
    if (isDefaultReminder && !(await dispatch(askToRemind()))) showNotice(t('reminders.denied'));
  }

  return (
    <StackedScreen
      closes
      title={t(isNew ? 'editor.new' : 'editor.edit')}
      right={!isNew && <DeleteButton onPress={async () => (await remove()) && leave()} />}
      footer={
        <ItemFormFooter form={form} onSave={isNew || form.isDirty ? form.submitTo(save) : leave} />
      }
    >
      <Scroll form>
        <ItemForm form={form} isNew={isNew} />
        <ExtraFields form={form} offersReminder />
        {!isNew && (
          <DeferredContent>
            <Button
              kind="secondary"
              icon="copy-outline"
              label={t('editor.duplicate')}
              onPress={() => navigation.replace('ItemEditor', { copyOf: item.id })}
            />
          </DeferredContent>
        )}
      </Scroll>
    </StackedScreen>
  );
}
