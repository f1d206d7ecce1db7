import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { type MonthChartProps, useMonthColumn } from './useMonthColumn';
import { useFormat } from '../../hooks/store';
import { ColumnChart } from '../charts/ColumnChart';
import { Card } from '../common/Card';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';
import { Note } from '../common/Note';

export function DeviationCard({
  timeline: { trendIn },
  months,
  selected,
  onSelect,
}: MonthChartProps) {
  const { t } = useTranslation();
  const { signedMoney, month: nameOf } = useFormat();
  const { colors } = useTheme();
  const columnOf = useMonthColumn();
  const columns = months.map((month) => {
    const { deviationCents } = trendIn(month);
    const bar = deviationCents ?? 0;
    const spoken = `${nameOf(month)}: ${signedMoney(deviationCents)}`;
    return { ...columnOf(month), bar, color: bar > 0 ? colors.expense : colors.income, spoken };
  });

  return (
    <Card>
      <Column $gap="sm">
        <Note>{t('analytics.deviationNote')}</Note>
        <ColumnChart
          columns={columns}
          selectedKey={selected}
          formatAxis={signedMoney}
          testID="deviation-column"
          onSelect={onSelect}
        />
        <FigureLine
          label={nameOf(selected)}
          value={signedMoney(trendIn(selected).deviationCents)}
          testID="trend-deviation"
        />
      </Column>
    </Card>
  );
}
