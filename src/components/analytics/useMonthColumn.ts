import type { MonthTrend } from '../../budget/analytics';
import { useFormat, useThisMonth } from '../../hooks/store';
import type { Month } from '../../types/calendar';

export interface MonthChartProps {
  trends: readonly MonthTrend[];
  selected: MonthTrend;
  onSelect(month: Month): void;
}

/** What a month's column has in every chart. */
export function useMonthColumn() {
  const { monthName } = useFormat();
  const thisMonth = useThisMonth();
  return (month: Month) => ({
    key: month,
    label: monthName(month).charAt(0),
    isForecast: month > thisMonth,
  });
}
