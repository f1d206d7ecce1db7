import { useNavigation } from '@react-navigation/native';

import type { CancelDeadline } from '../../budget/contracts';
import { useFormat, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { Icon } from '../common/Icon';
import type { RowPosition } from '../common/ListRow';
import { ItemCardRow } from '../items/ItemCardRow';

interface Props {
  deadline: CancelDeadline;
  position: RowPosition;
}

export function DeadlineRow({ deadline: { item, date, isTrial }, position }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const note = t(isTrial ? 'upcoming.lastDayOfTrial' : 'upcoming.lastDayToCancel');

  return (
    <ItemCardRow
      item={item}
      position={position}
      detail={`${format.weekdayAndDay(date, today)} · ${note}`}
      trailing={<Icon name="alarm-outline" tone="primary" />}
      testID="upcoming-row"
      onPress={() => navigation.navigate('ItemContract', { itemId: item.id })}
    />
  );
}
