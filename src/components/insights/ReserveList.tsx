import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InsightHeader } from './InsightHeader';
import { useReserveLabel } from './useReserveLabel';
import { sumBy } from '../../budget/collections';
import type { Reserve } from '../../budget/reserves';
import { useFormat, useRootSelector } from '../../hooks/store';
import { selectReserves } from '../../store/selectors/months';
import type { Month } from '../../types/calendar';
import { getRowPosition } from '../common/ListRow';
import { Note } from '../common/Note';
import { List } from '../common/scrolling';
import { getEntryParams } from '../entries/getEntryParams';
import { ItemCardRow } from '../items/ItemCardRow';

export function ReserveList({ month }: { month: Month }) {
  const { t } = useTranslation();
  const { money, shortDay } = useFormat();
  const navigation = useNavigation();
  const label = useReserveLabel(month);
  const reserves = useRootSelector((state) => selectReserves(state, month));

  function describeCatchUp(included: readonly Reserve[]) {
    const remainingCents = sumBy(included, ({ catchUp }) => catchUp?.remainingCents ?? 0);
    const monthlyCents = sumBy(included, ({ catchUp }) => catchUp?.monthlyCents ?? 0);
    if (remainingCents === 0) return undefined;
    return t('insights.reserve.catchUp', {
      amount: money(remainingCents),
      monthly: money(monthlyCents),
    });
  }

  const totalCatchUp = describeCatchUp(reserves);

  return (
    <List
      grouped
      data={reserves}
      ListHeaderComponent={
        <InsightHeader
          label={label}
          value={money(sumBy(reserves, ({ cents }) => cents))}
          note={totalCatchUp ?? t('insights.reserve.billCount', { count: reserves.length })}
        >
          <Note>{t('insights.reserve.explanation')}</Note>
          {totalCatchUp && <Note>{t('insights.reserve.catchUpExplanation')}</Note>}
        </InsightHeader>
      }
      renderItem={({ item: reserve, index }) => (
        <ItemCardRow
          item={reserve.bill.item}
          position={getRowPosition(index, reserves.length)}
          detail={t('rows.due', { day: shortDay(reserve.bill.dueDate, month) })}
          footnote={describeCatchUp([reserve])}
          value={money(reserve.cents)}
          valueDetail={t('rows.shareOf', { amount: money(reserve.bill.amountCents) })}
          testID="insight-row"
          onPress={() => navigation.navigate('EntryDetail', getEntryParams(reserve.bill))}
        />
      )}
    />
  );
}
