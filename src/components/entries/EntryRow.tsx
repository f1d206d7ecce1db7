import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBillDueDate } from './useBillDueDate';
import { isLongerThanAMonth } from '../../budget/interval';
import type { ItemMonth } from '../../budget/itemMonths';
import { useFormat, useToday } from '../../hooks/store';
import { ItemCardRow } from '../items/ItemCardRow';

/** What an item books in a month. Several payments are one row, which opens their list. */
export const EntryRow = memo(function EntryRow({ row }: { row: ItemMonth }) {
  const { item, entries, cents } = row;
  const [entry] = entries;
  const { month, terms } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const billDueDate = useBillDueDate(entry);

  function describe() {
    const amount = format.money(terms.amountCents);
    if (entries.length > 1) {
      return {
        detail: t('entries.payments', { count: entries.length }),
        note: t('entries.each', { amount }),
      };
    }
    if (!entry.spread) {
      return {
        detail: format.shortDay(entry.dueDate, month),
        note: format.soon(entry.dueDate, today),
      };
    }
    if (!isLongerThanAMonth(terms))
      return { detail: format.interval(terms), note: t('entries.each', { amount }) };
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
      valueDetail={entries.some(({ overridden }) => overridden) ? t('entries.changed') : note}
      testID="entry-row"
      onPress={open}
    />
  );
});
