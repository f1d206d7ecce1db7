import { useNavigation } from '@react-navigation/native';

import { InsightHeader } from './InsightHeader';
import { useReserveLabel } from './useReserveLabel';
import { sumBy } from '../../budget/collections';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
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
  const catchUpCents = sumBy(reserves, ({ catchUp }) => catchUp?.remainingCents ?? 0);
  const monthlyCents = sumBy(reserves, ({ catchUp }) => catchUp?.monthlyCents ?? 0);
  const note =
    catchUpCents > 0
      ? t('insights.reserve.catchUp', { amount: money(catchUpCents), monthly: money(monthlyCents) })
      : t('insights.reserve.billCount', { count: reserves.length });

  return (
    <List
      grouped
      data={reserves}
      ListHeaderComponent={
        <InsightHeader
          label={label}
          value={money(sumBy(reserves, ({ cents }) => cents))}
          note={note}
        >
          <Note>{t('insights.reserve.explanation')}</Note>
          {catchUpCents > 0 && <Note>{t('insights.reserve.catchUpExplanation')}</Note>}
        </InsightHeader>
      }
      renderItem={({ item: { bill, cents, catchUp }, index }) => (
        <ItemCardRow
          item={bill.item}
          position={getRowPosition(index, reserves.length)}
          detail={t('rows.amountOnDay', {
            amount: money(bill.amountCents),
            day: shortDay(bill.dueDate, month),
          })}
          footnote={
            catchUp && t('insights.reserve.catchUpMonthly', { amount: money(catchUp.monthlyCents) })
          }
          value={money(cents)}
          testID="insight-row"
          onPress={() => navigation.navigate('EntryDetail', getEntryParams(bill))}
        />
      )}
    />
  );
}
