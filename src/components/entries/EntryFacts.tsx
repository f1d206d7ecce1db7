import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Payment } from '../../budget/payments';
import { isRepeating } from '../../budget/terms';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Month } from '../../types/calendar';
import type { PaymentKey } from '../../types/item';
import { ListRow } from '../common/ListRow';
import { ItemCardRow } from '../items/ItemCardRow';

interface Props {
  /** The payment whose amount and schedule are shown. */
  payment: Payment;
  month: Month;
  /** The payment that the editor starts from. Without it, the first one from `month` on. */
  paymentKey?: PaymentKey;
}

/** The item behind an entry, and the link to its editor. */
export function EntryFacts({ payment, month, paymentKey }: Props) {
  const { item, plannedCents, schedule } = payment;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <View>
      <ItemCardRow
        position="first"
        item={item}
        detail={format.schedule(schedule)}
        value={format.flow(item.kind, plannedCents)}
      />
      <ListRow
        position="last"
        icon="create-outline"
        title={t('entries.editItem')}
        detail={isRepeating(item) ? t('entries.editItemDetail') : undefined}
        hasChevron
        testID="entry-edit-item"
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id, month, paymentKey })}
      />
    </View>
  );
}
