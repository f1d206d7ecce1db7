import { listMonths, shiftMonth } from '../../budget/calendar';
import { getMonthCardHeight, MonthCard } from '../../components/analytics/MonthCard';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { useFontScale } from '../../components/common/useFontScale';
import { ProGate } from '../../components/pro/ProGate';
import { MONTH_REACH } from '../../constants/limits';
import { space } from '../../constants/tokens';
import { useRootSelector, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstReportMonth } from '../../store/selectors/analytics';

export function MonthListScreen() {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const firstMonth = useRootSelector(selectFirstReportMonth);
  const months = listMonths(firstMonth, shiftMonth(thisMonth, MONTH_REACH + 1));
  // Rows of a known height let the list open at this month.
  const cardHeight = getMonthCardHeight(useFontScale());
  const rowHeight = cardHeight + space.sm;

  return (
    <StackedScreen title={t('analytics.allMonths')}>
      <ProGate>
        <List
          data={months}
          keyExtractor={(month) => month}
          initialScrollIndex={months.indexOf(thisMonth)}
          getItemLayout={(_, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index + space.sm,
          })}
          renderItem={({ item: month }) => <MonthCard month={month} height={cardHeight} />}
        />
      </ProGate>
    </StackedScreen>
  );
}
