import { useTranslation } from 'react-i18next';

import { deleteEntry, setEntryAmount } from '../../budget/edits/overrides';
import { StackedScreen } from '../../components/common/Screen';
import { EntryAmountScreen } from '../../components/entries/EntryAmountScreen';
import { EntryFacts } from '../../components/entries/EntryFacts';
import { NoEntries } from '../../components/entries/NoEntries';
import { useFormat } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { saveItem } from '../../store/thunks/items';
import type { ScreenProps } from '../../types/routes';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>) {
  const { month, entryId } = route.params;
  const { t } = useTranslation();
  const title = useFormat().month(month);
  const { income, expenses, deleted } = useMonth(month);
  const entry = [...income, ...expenses, ...deleted].find(({ id }) => id === entryId);

  // Editing the item from here can take its entry away.
  if (!entry) {
    return (
      <StackedScreen title={title}>
        <NoEntries />
      </StackedScreen>
    );
  }

  const texts = {
    title,
    amount: t(entry.basis === 'payment' ? 'entries.paymentAmount' : 'entries.monthAmount'),
    delete: t('entries.delete'),
    deleted: t('entries.deleted'),
  };
  return (
    <EntryAmountScreen
      amountCents={entry.amountCents}
      createAmountAction={(cents) => saveItem(setEntryAmount(entry, cents))}
      deleteAction={saveItem(deleteEntry(entry))}
      plannedCents={entry.plannedCents}
      texts={texts}
    >
      <EntryFacts entry={entry} />
    </EntryAmountScreen>
  );
}
