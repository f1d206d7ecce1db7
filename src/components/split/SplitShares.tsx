import { View } from 'react-native';

import { SettlementRow } from './SettlementRow';
import type { MonthSplit } from '../../budget/split';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSettlementFinder } from '../../store/selectors/split';
import { getRowPosition, ListRow } from '../common/ListRow';

/** Each person's share of one month, and the settlement that follows from them. */
export function SplitShares({ split: { month, shares } }: { split: MonthSplit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const findSettlement = useRootSelector(selectSettlementFinder);
  const settlement = findSettlement(month);
  return (
    <>
      <View>
        {shares.map(({ person, percent, shareCents, paidCents }, index) => (
          <ListRow
            key={person.id}
            position={getRowPosition(index, shares.length)}
            icon="person"
            color={person.color}
            title={person.name}
            detail={t('split.pays', { amount: format.money(paidCents) })}
            value={format.money(shareCents)}
            valueDetail={t('split.share', { percent: format.percent(percent) })}
            testID="share-row"
          />
        ))}
      </View>
      {settlement && <SettlementRow settlement={settlement} />}
    </>
  );
}
