import { useTranslation } from 'react-i18next';

import { useRootStore } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { personRemoved } from '../../store/events';
import { selectFirstPerson } from '../../store/selectors/household';
import { selectItemSummaries } from '../../store/selectors/items';
import type { Person } from '../../types/household';
import { useChoiceDialog } from '../common/useChoiceDialog';

/** Removes the second person, after asking what becomes of their items. */
export function useRemovePerson() {
  const { t } = useTranslation();
  const store = useRootStore();
  const showChoiceDialog = useChoiceDialog();
  const undoable = useUndoable();

  return async ({ id: personId, name }: Person) => {
    const heir = selectFirstPerson(store.getState());
    const theirs = selectItemSummaries(store.getState()).filter(
      ({ terms }) => terms.personId === personId,
    );
    const count = theirs.length;
    const answer = await showChoiceDialog<'handOver' | 'delete'>({
      title: t('people.remove.title', { name }),
      message:
        `${count > 0 ? t('people.remove.items', { name, count }) : ''} ${t('people.remove.settlements')}`.trim(),
      answers:
        count > 0
          ? [
              { value: 'handOver', label: t('people.remove.handOver', { name: heir.name }) },
              { value: 'delete', label: t('people.remove.deleteItems'), kind: 'danger' },
            ]
          : [{ value: 'handOver', label: t('people.remove.confirm'), kind: 'danger' }],
    });
    if (!answer) return;
    const itemIds = answer === 'delete' ? theirs.map(({ item }) => item.id) : [];
    undoable(personRemoved({ personId, heirId: heir.id, itemIds }), t('people.removed', { name }));
  };
}
