import { endItemsOfPerson } from '../../budget/personRemoval';
import { useRootStore } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstPerson, selectItems, selectToday } from '../../store/selectors/household';
import { removePerson } from '../../store/thunks/people';
import type { Person } from '../../types/household';
import type { RecurringItem } from '../../types/item';
import { useChoiceDialog } from '../common/useChoiceDialog';

const MAX_NAMED_ITEMS = 8;

/** Removes the second person, after asking whether to hand their items over or end them. */
export function useRemovePerson() {
  const { t } = useTranslation();
  const store = useRootStore();
  const showChoiceDialog = useChoiceDialog();
  const undoable = useUndoable();

  function formatNames(items: readonly RecurringItem[]): string {
    const names = items
      .slice(0, MAX_NAMED_ITEMS)
      .map(({ name }) => name)
      .join(', ');
    const otherCount = items.length - MAX_NAMED_ITEMS;
    return otherCount > 0 ? t('people.remove.andMore', { names, otherCount }) : names;
  }

  function askForItemAction({ id, name }: Person) {
    const state = store.getState();
    const items = endItemsOfPerson(selectItems(state), id, selectToday(state));
    const title = t('people.remove.title', { name });
    if (items.length === 0) {
      return showChoiceDialog({
        title,
        message: t('people.remove.consequences'),
        answers: [{ value: 'handOver', label: t('people.remove.confirm'), kind: 'danger' }],
      });
    }
    const itemNames = t('people.remove.items', { name, items: formatNames(items) });
    const handOverLabel = t('people.remove.handOver', { name: selectFirstPerson(state).name });
    return showChoiceDialog({
      title,
      message: `${itemNames}\n\n${t('people.remove.consequences')}`,
      answers: [
        { value: 'handOver', label: handOverLabel },
        { value: 'end', label: t('people.remove.endItems'), kind: 'secondary' },
      ],
    });
  }

  return async (person: Person) => {
    const itemAction = await askForItemAction(person);
    if (!itemAction) return;
    undoable(removePerson(person.id, itemAction), t('people.removed', { name: person.name }));
  };
}
