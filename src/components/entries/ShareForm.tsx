import { EntryFormScreen, type EntryScreenProps } from './EntryFormScreen';
import { RestoreForm } from './RestoreForm';
import { deleteEntry, restoreEntry, setEntryAmount } from '../../budget/edits/overrides';
import { skipEntryPayments } from '../../budget/edits/singlePayments';
import { type Entry, listEntryPayments } from '../../budget/entries';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { Note } from '../common/Note';
import { FormAmount } from '../forms/FormFields';
import { useAmountForm } from '../forms/useAmountForm';

/** Changes or deletes what one month books for a spread item. */
export function ShareForm({ entry, ...screenProps }: EntryScreenProps & { entry: Entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, isDirty, setAmount, submitTo } = useAmountForm(entry.amountCents, {
    allowZero: true,
  });

  if (entry.isDeleted) {
    const note = t('entries.deletedShareNote', { month: format.month(entry.month) });
    return <RestoreForm {...screenProps} note={note} restored={restoreEntry(entry)} />;
  }

  function createRemoval() {
    const count = listEntryPayments(entry).filter(({ isSkipped }) => !isSkipped).length;
    if (entry.basis === 'average' && count > 0) {
      return {
        label: t('entries.skipAll', { count }),
        savedMessage: t('entries.skippedCount', { count }),
        item: skipEntryPayments(entry),
      };
    }
    return {
      label: t('entries.deleteShare'),
      savedMessage: t('entries.shareDeleted'),
      item: deleteEntry(entry),
    };
  }

  return (
    <EntryFormScreen
      {...screenProps}
      isDirty={isDirty}
      savedMessage={t('entries.shareSaved', { month: format.month(entry.month) })}
      removal={createRemoval()}
      onSubmit={(onValid) => submitTo((cents) => onValid(setEntryAmount(entry, cents)))()}
    >
      <Column $gap="xs">
        <FormAmount
          control={control}
          name="amount"
          label={t('entries.monthAmount', { month: format.monthName(entry.month) })}
          selectTextOnFocus
          testID="entry-amount"
        />
        <Note>{t('entries.monthAmountNote')}</Note>
        {entry.isOverridden && (
          <LinkButton
            icon="refresh"
            label={t('entries.reset', { amount: format.money(entry.plannedCents) })}
            testID="entry-reset"
            onPress={() => setAmount(entry.plannedCents)}
          />
        )}
      </Column>
    </EntryFormScreen>
  );
}
