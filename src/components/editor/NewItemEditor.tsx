import { buildWholeItem } from './buildItem';
import { ItemFormScreen } from './ItemFormScreen';
import { ManualPaymentField } from './ManualPaymentField';
import { ReminderFields } from './ReminderFields';
import { type ItemFormProps, type Submission, useItemForm } from './useItemForm';
import { useRunningQuestion } from './useRunningQuestion';
import { WholeItemFields } from './WholeItemFields';
import { getFirstOccurrence } from '../../budget/terms';
import { useRootDispatch } from '../../hooks/store';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import { askToRemind } from '../../store/thunks/reminders';
import { waitUntilSaved } from '../../store/thunks/saving';
import type { Month } from '../../types/calendar';
import type { ItemKind, RecurringItem } from '../../types/item';
import { ListRow } from '../common/ListRow';
import { showNotice } from '../common/notices';
import { useContractSheet } from '../contract/useContractSheet';
import { useContractSummary } from '../contract/useContractSummary';

interface Props {
  draft: RecurringItem;
  startMonth?: Month;
  autoFocus: boolean;
  onAddAnother(kind: ItemKind): void;
}

export function NewItemEditor({ draft, startMonth, autoFocus, onAddAnother }: Props) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const saveItem = useSaveItem();
  const askIfRunning = useRunningQuestion();
  const form = useItemForm({
    item: draft,
    mode: 'create',
    shown: getFirstOccurrence(draft),
    startMonth,
  });

  /** The reminder's switch requests the permission itself. A default and a trial have not. */
  async function requestPermission({ remind, trialEndDate, name }: RecurringItem) {
    const needsPermission = trialEndDate || (remind && form.choices.remind === undefined);
    if (!needsPermission || !(await dispatch(waitUntilSaved()))) return;
    if (!(await dispatch(askToRemind()))) {
      showNotice(`${t('editor.added', { name })}. ${t('reminders.denied')}`);
    }
  }

  async function save(submission: Submission): Promise<boolean> {
    const { item: typed, question } = buildWholeItem(submission.form, submission.texts);
    const item = question ? await askIfRunning(typed, question) : typed;
    if (!item) return false;
    saveItem(item, t('editor.added', { name: item.name }));
    void requestPermission(item);
    return true;
  }

  return (
    <ItemFormScreen
      form={form}
      title={t('editor.new')}
      onSave={save}
      onAddAnother={() => onAddAnother(form.choices.kind)}
    >
      <WholeItemFields
        form={form}
        optionsDetail={t('editor.options.new')}
        autoFocus={autoFocus}
        rows={<ContractRow form={form} />}
      >
        <ManualPaymentField form={form} />
      </WholeItemFields>
      <ReminderFields form={form} />
    </ItemFormScreen>
  );
}

function ContractRow({ form }: ItemFormProps) {
  const { t } = useTranslation();
  const editContract = useContractSheet();
  const { item } = buildWholeItem(form, form.getTexts());

  async function openSheet() {
    const fields = await editContract(item);
    if (fields) form.choose({ contract: fields.contract, note: fields.note });
  }

  return (
    <ListRow
      position="first"
      plainIcon="document-text-outline"
      title={t('contracts.title')}
      detail={useContractSummary(item)}
      hasChevron
      testID="item-contract"
      onPress={openSheet}
    />
  );
}
