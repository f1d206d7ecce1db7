import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { getEntryId, listEntryPayments } from '../../budget/entries';
import { StackedScreen } from '../../components/common/Screen';
import { AverageEntry } from '../../components/entries/AverageEntry';
import { NoEntries } from '../../components/entries/NoEntries';
import { PaymentEntry } from '../../components/entries/PaymentEntry';
import { ShareEntry } from '../../components/entries/ShareEntry';
import { useFormat } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import type { Month } from '../../types/calendar';
import type { ScreenProps } from '../../types/routes';

/** Keeps its last result while the screen is unfocused, so that a closing screen does not change. */
function useEntry(month: Month, entryId: string) {
  const { income, expenses, deleted } = useMonth(month);
  const isFocused = useIsFocused();
  const stored = [...income, ...expenses, ...deleted].find(
    ({ payment }) => getEntryId(payment) === entryId,
  );
  const [entry, setEntry] = useState(stored);
  if (isFocused && entry !== stored) setEntry(stored);
  return entry;
}

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>) {
  const { month, entryId, paymentKey } = route.params;
  const format = useFormat();
  const entry = useEntry(month, entryId);

  // Editing the item from here can remove its entry.
  if (!entry) {
    return (
      <StackedScreen title={format.month(month)}>
        <NoEntries />
      </StackedScreen>
    );
  }
  if (entry.basis === 'payment') return <PaymentEntry payment={entry.payment} month={month} />;
  if (entry.basis === 'share') return <ShareEntry entry={entry} paymentKey={paymentKey} />;

  const payment = listEntryPayments(entry).find(({ key }) => key === paymentKey);
  return payment ? (
    <PaymentEntry payment={payment} month={month} />
  ) : (
    <AverageEntry entry={entry} />
  );
}
