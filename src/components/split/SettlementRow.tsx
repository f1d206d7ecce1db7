import { useNavigation } from '@react-navigation/native';

import { useCorrectionText } from './useCorrectionText';
import { useDebtText } from './useDebtText';
import { getFirstDay, shiftMonth } from '../../budget/calendar';
import { isSettlementEdited, type Settlement } from '../../budget/settlements';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { ListRow, type RowPosition } from '../common/ListRow';

interface Props {
  settlement: Settlement;
  position?: RowPosition;
}

function getStatusKey(settlement: Settlement) {
  if (settlement.isForecast) return 'common.forecast';
  if (settlement.record?.isDeleted) return 'split.deleted';
  return isSettlementEdited(settlement) ? 'split.changed' : undefined;
}

/** A booked settlement opens its screen. A forecast cannot be edited. */
export function SettlementRow({ settlement, position }: Props) {
  const { month, amountCents, isForecast, record } = settlement;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const getDebtText = useDebtText();
  const correctionText = useCorrectionText(settlement);
  const statusKey = getStatusKey(settlement);

  return (
    <ListRow
      position={position}
      icon="swap-horizontal"
      title={getDebtText(amountCents)}
      showsFullTitle
      detail={t('split.settles', {
        month: format.shortMonth(month),
        day: format.shortDay(getFirstDay(shiftMonth(month, 1)), month),
      })}
      footnote={correctionText}
      value={format.money(Math.abs(amountCents))}
      valueDetail={statusKey && t(statusKey)}
      isMuted={record?.isDeleted}
      testID="settlement-row"
      onPress={isForecast ? undefined : () => navigation.navigate('SettlementDetail', { month })}
    />
  );
}
