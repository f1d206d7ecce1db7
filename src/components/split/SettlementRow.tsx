import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { firstDayOf, shiftMonth } from '../../budget/calendar';
import type { Transfer } from '../../budget/split';
import { useFormat, useRootDispatch } from '../../hooks/store';
import { usePersonName } from '../../hooks/usePersonName';
import type { BookedSettlement } from '../../store/selectors/split';
import { entryEdited } from '../../store/slices/entriesSlice';
import type { Month } from '../../types/calendar';
import { CardRow, type CardRowProps } from '../common/CardRow';

/** Who owes whom, by name. */
export function useParties() {
  const nameOf = usePersonName();
  return ({ fromPersonId, toPersonId }: Transfer) => ({
    from: nameOf(fromPersonId),
    to: nameOf(toPersonId),
  });
}

interface Props extends Partial<CardRowProps> {
  /** The month that it settles. */
  month: Month;
  transfer: Transfer;
}

export function TransferRow({ month, transfer, ...rest }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const partiesOf = useParties();
  return (
    <CardRow
      icon="swap-horizontal"
      title={t('split.owes', partiesOf(transfer))}
      detail={t('split.settles', {
        month: format.shortMonth(month),
        day: format.shortDay(firstDayOf(shiftMonth(month, 1)), month),
      })}
      value={format.money(transfer.amountCents)}
      testID="settlement-row"
      {...rest}
    />
  );
}

/** A booked settlement. Tapping it opens it, or brings a deleted one back. */
export function SettlementRow({ settlement, entry }: BookedSettlement) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const { month } = settlement;
  const row = { month, transfer: { ...settlement, amountCents: entry.amountCents } };

  return entry.deleted ? (
    <TransferRow
      {...row}
      icon="arrow-undo"
      valueTone="secondary"
      footnote={t('split.isDeleted')}
      onPress={() => dispatch(entryEdited({ ...entry, deleted: false }))}
    />
  ) : (
    <TransferRow
      {...row}
      valueDetail={entry.overridden ? t('split.changed') : undefined}
      onPress={() => navigation.navigate('SettlementDetail', { month })}
    />
  );
}
