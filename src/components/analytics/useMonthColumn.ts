import { useFormat, useThisMonth } from '../../hooks/store';
import type { Timeline } from '../../store/selectors/analytics';
import type { Month } from '../../types/calendar';

export interface MonthChartProps {
  timeline: Timeline;
  months: readonly Month[];
  selected: Month;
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
