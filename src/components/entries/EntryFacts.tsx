import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type Entry, findBillDueDate } from '../../budget/entries';
import { useFormat } from '../../hooks/store';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { Note } from '../common/Note';
import { ItemCardRow } from '../items/ItemCardRow';

/** The item behind an entry, and how the entry comes from it. */
export function EntryFacts({ entry }: { entry: Entry }) {
  const { item, payment } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dueDate = findBillDueDate(entry);
  const amount = format.money(payment.amountCents);
  const sentences = [
    entry.sources && t('entries.isShare', { amount }),
    dueDate && t('entries.isDue', { day: format.longDay(dueDate) }),
  ];

  return (
    <Column $gap="sm">
      <ItemCardRow
        item={item}
        namesCategory
        value={amount}
        valueDetail={format.interval(payment.schedule)}
      />
      <Column>
        <Note>{sentences.filter(Boolean).join(' ')}</Note>
        <LinkButton
          icon="create-outline"
          label={t('entries.editItem')}
          onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        />
      </Column>
    </Column>
  );
}
