import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { findBillDueDate } from '../../budget/entries';
import { isLongerThanAMonth } from '../../budget/interval';
import type { ItemMonth } from '../../budget/itemMonths';
import { useFormat, useToday } from '../../hooks/store';
import { ItemCardRow } from '../items/ItemCardRow';

/** What an item books in a month. Several payments are one row, which opens their list. */
export const EntryRow = memo(function EntryRow({ row }: { row: ItemMonth }) {
  const { item, entries, cents } = row;
  const [entry] = entries;
  const { month, payment } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const billDueDate = findBillDueDate(entry);

  function describe() {
    const amount = format.money(payment.plannedCents);
    if (entries.length > 1) {
      return {
        detail: t('entries.payments', { count: entries.length }),
        note: t('entries.each', { amount }),
      };
    }
    if (entry.basis === 'payment') {
      return {
        detail: format.shortDay(payment.dueDate, month),
        note: format.soon(payment.dueDate, today),
      };
    }
    if (!isLongerThanAMonth(payment.schedule))
      return { detail: format.interval(payment.schedule), note: t('entries.each', { amount }) };
    return {
      detail: billDueDate && t('entries.due', { day: format.shortDay(billDueDate, month) }),
      note: t('entries.shareOf', { amount }),
    };
  }

  const open = () =>
    entries.length > 1
      ? navigation.navigate('ItemEntries', { month, itemId: item.id })
      : navigation.navigate('EntryDetail', { month, entryId: entry.id });
  const { detail, note } = describe();

  return (
    <ItemCardRow
      item={item}
      namesCategory
      detail={detail}
      value={format.flow(item.kind, cents)}
      valueDetail={entries.some(({ isOverridden }) => isOverridden) ? t('entries.changed') : note}
      testID="entry-row"
      onPress={open}
    />
  );
});
