import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { usePaymentStatusProps } from './usePaymentStatusProps';
import { findBillDueDate, getEntryId } from '../../budget/entries';
import type { ItemMonth } from '../../budget/itemMonths';
import { getPaymentStatus } from '../../budget/paymentStatus';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RowPosition } from '../common/ListRow';
import { ItemCardRow } from '../items/ItemCardRow';

interface Props {
  itemMonth: ItemMonth;
  position: RowPosition;
}

/** Saving one item creates new entries for all, but an unchanged item books the same ones. */
const arePropsEqual = (previous: Props, next: Props) =>
  previous.position === next.position &&
  previous.itemMonth.item === next.itemMonth.item &&
  previous.itemMonth.cents === next.itemMonth.cents &&
  previous.itemMonth.entries[0].month === next.itemMonth.entries[0].month;

/** What an item books in a month. Several payments are one row, with the status of the next one. */
export const EntryRow = memo(function EntryRow({ itemMonth, position }: Props) {
  const { item, entries, payments, cents } = itemMonth;
  const [entry] = entries;
  const { month } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const getStatusProps = usePaymentStatusProps();

  function getDetailProps() {
    const payment =
      payments.find((candidate) => getPaymentStatus(candidate, today) !== 'made') ??
      payments.at(-1);
    if (!payment) {
      const dueDate = findBillDueDate(entry);
      return { detail: dueDate && t('rows.due', { day: format.shortDay(dueDate, month) }) };
    }
    const day = format.shortDay(payment.dueDate, month);
    const props =
      entry.basis === 'average'
        ? getStatusProps(
            payment,
            t('rows.amountOnDay', { amount: format.money(payment.amountCents), day }),
          )
        : getStatusProps(payment, day, format.soon(payment.dueDate, today));
    // One checkbox cannot stand for several payments. The screen that the row opens has one each.
    return payments.length === 1 ? props : { ...props, checkbox: undefined };
  }

  function getValueDetail() {
    if (entries.length > 1) return t('rows.payments', { count: entries.length });
    if (entry.isOverridden) return t('rows.changed');
    if (entry.basis === 'payment') return undefined;
    // A share of a bill in chosen months is part of several payments, not of the one shown.
    if (entry.basis === 'average' || entry.payment.schedule.months) return t('rows.average');
    return t('rows.shareOf', { amount: format.money(entry.payment.amountCents) });
  }

  function openEntries() {
    if (entries.length > 1) navigation.navigate('ItemEntries', { month, itemId: item.id });
    else navigation.navigate('EntryDetail', { month, entryId: getEntryId(entry.payment) });
  }

  return (
    <ItemCardRow
      {...getDetailProps()}
      item={item}
      position={position}
      value={format.flow(item.kind, cents)}
      valueDetail={getValueDetail()}
      testID="entry-row"
      onPress={openEntries}
    />
  );
}, arePropsEqual);
