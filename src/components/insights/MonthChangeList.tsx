import { useNavigation } from '@react-navigation/native';

import { InsightHeader } from './InsightHeader';
import { shiftMonth } from '../../budget/calendar';
import { sumBy } from '../../budget/collections';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectMonthChanges } from '../../store/selectors/months';
import type { Month } from '../../types/calendar';
import { getBalanceTone } from '../common/FigureCard';
import { getRowPosition } from '../common/ListRow';
import { List } from '../common/scrolling';
import { ItemCardRow } from '../items/ItemCardRow';

export function MonthChangeList({ month }: { month: Month }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const changes = useRootSelector((state) => selectMonthChanges(state, month));
  const totalCents = sumBy(changes, ({ effectCents }) => effectCents);

  return (
    <List
      grouped
      data={changes}
      ListHeaderComponent={
        <InsightHeader
          label={t('insights.changes.effect')}
          value={format.signedMoney(totalCents)}
          tone={getBalanceTone(totalCents)}
          note={t('insights.changes.months', {
            before: format.month(shiftMonth(month, -1)),
            after: format.month(month),
          })}
        />
      }
      renderItem={({ item: { item, beforeCents, afterCents, effectCents }, index }) => (
        <ItemCardRow
          item={item}
          position={getRowPosition(index, changes.length)}
          detail={t('insights.changes.amounts', {
            kind: t(`common.kind.${item.kind}`),
            before: format.money(beforeCents),
            after: format.money(afterCents),
          })}
          value={format.signedMoney(effectCents)}
          valueTone={getBalanceTone(effectCents)}
          testID="insight-row"
          onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
        />
      )}
    />
  );
}
