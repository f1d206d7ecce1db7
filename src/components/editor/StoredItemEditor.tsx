import { ItemFormScreen } from './ItemFormScreen';
import { KindField } from './KindField';
import { MainFields } from './MainFields';
import { ManualPaymentField } from './ManualPaymentField';
import { OptionalFields } from './OptionalFields';
import { PersonFields } from './PersonFields';
import { ReminderFields } from './ReminderFields';
import { type ItemForm, useItemForm } from './useItemForm';
import { useSaveChanges } from './useSaveChanges';
import type { Occurrence } from '../../budget/occurrences';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople } from '../../store/selectors/household';
import type { RecurringItem } from '../../types/item';
import { LinkButton } from '../common/Button';
import { ItemLinkRows } from '../items/ItemLinkRows';
import { useDeleteItem } from '../items/useDeleteItem';

interface Props {
  item: RecurringItem;
  /** The payment whose terms the form shows. */
  shown: Occurrence;
  onDuplicate(): void;
}

function useOptionsSummary({ choices }: ItemForm): string {
  const { t } = useTranslation();
  const people = useRootSelector(selectPeople);
  const isExpense = choices.kind === 'expense';
  return [
    t(`common.kind.${choices.kind}`),
    people.find(({ id }) => id === choices.personId)?.name,
    isExpense && choices.isShared && people.length > 1 && t('editor.options.shared'),
    isExpense && choices.isPaidManually && t('editor.options.paidManually'),
    t(choices.remind ? 'editor.options.reminderOn' : 'editor.options.reminderOff'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function StoredItemEditor({ item, shown, onDuplicate }: Props) {
  const { t } = useTranslation();
  const form = useItemForm({ item, mode: 'change', shown });
  const optionsSummary = useOptionsSummary(form);
  const saveChanges = useSaveChanges();
  const deleteItem = useDeleteItem(item);

  return (
    <ItemFormScreen form={form} title={item.name} onSave={saveChanges} onDelete={deleteItem}>
      <MainFields form={form} />
      <OptionalFields
        form={form}
        title={t('editor.options.storedTitle')}
        detail={optionsSummary}
        rows={<ItemLinkRows item={item} />}
      >
        <KindField form={form} />
        <PersonFields form={form} />
        <ManualPaymentField form={form} />
      </OptionalFields>
      <ReminderFields form={form} />
      <LinkButton icon="copy-outline" label={t('editor.duplicate')} onPress={onDuplicate} />
    </ItemFormScreen>
  );
}
