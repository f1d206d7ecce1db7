import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBillDueDate } from './useBillDueDate';
import type { BookedEntry } from '../../budget/entries';
import { useFormat } from '../../hooks/store';
import { LinkButton } from '../common/Button';
import { Column } from '../common/layout';
import { Note } from '../common/Note';
import { ItemCardRow } from '../items/ItemCardRow';

/** The item behind an entry, and how the entry comes from it. */
export function EntryFacts({ entry }: { entry: BookedEntry }) {
  const { item, terms } = entry;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dueDate = useBillDueDate(entry);
  const amount = format.money(terms.amountCents);
  const sentences = [
    entry.spread && t('entries.isShare', { amount }),
    dueDate && t('entries.isDue', { day: format.longDay(dueDate) }),
    entry.spread && entry.paymentDates.length > 0 && t('entries.holdsPayment'),
  ];

  return (
    <Column $gap="sm">
      <ItemCardRow item={item} namesCategory value={amount} valueDetail={format.interval(terms)} />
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
