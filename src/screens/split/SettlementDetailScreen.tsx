import { useTranslation } from 'react-i18next';

import { Note } from '../../components/common/Note';
import { EntryAmountScreen } from '../../components/entries/EntryAmountScreen';
import { TransferRow } from '../../components/split/SettlementRow';
import { useRootSelector } from '../../hooks/store';
import { selectBookedSettlements } from '../../store/selectors/split';
import { entryEdited } from '../../store/slices/entriesSlice';
import type { ScreenProps } from '../../types/routes';

export function SettlementDetailScreen({ route }: ScreenProps<'SettlementDetail'>) {
  const { month } = route.params;
  const { t } = useTranslation();
  const booked = useRootSelector(selectBookedSettlements).find(
    ({ settlement }) => settlement.month === month,
  );
  if (!booked) return null;

  return (
    <EntryAmountScreen
      amountCents={booked.entry.amountCents}
      createAmountAction={(amountCents) =>
        entryEdited({
          ...booked.entry,
          amountCents,
          overridden: amountCents !== booked.settlement.amountCents,
        })
      }
      deleteAction={entryEdited({ ...booked.entry, deleted: true })}
      plannedCents={booked.settlement.amountCents}
      texts={t('split.detail', { returnObjects: true })}
    >
      <TransferRow month={month} transfer={booked.settlement} />
      <Note>{t('split.staysInside')}</Note>
    </EntryAmountScreen>
  );
}
