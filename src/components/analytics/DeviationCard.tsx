import { useTheme } from 'styled-components/native';

import { type MonthChartProps, useMonthColumn } from './useMonthColumn';
import { shiftMonth } from '../../budget/calendar';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { ColumnChart } from '../charts/ColumnChart';
import { Card } from '../common/Card';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';
import { Note } from '../common/Note';

export function DeviationCard({ trends, selected, onSelect }: MonthChartProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const createColumn = useMonthColumn();
  const columns = trends.map(({ month, deviationCents }) => {
    const bar = deviationCents ?? 0;
    const spoken = `${format.month(month)}: ${format.signedMoney(deviationCents)}`;
    return { ...createColumn(month), bar, color: bar > 0 ? colors.expense : colors.income, spoken };
  });
  const { month, baselineMonthCount, deviationCents } = selected;
  const span = format.span(shiftMonth(month, -baselineMonthCount), shiftMonth(month, -1));

  return (
    <Card>
      <Column $gap="sm">
        <Note>{t('analytics.deviationNote')}</Note>
        <ColumnChart
          columns={columns}
          selectedKey={month}
          formatAxis={(cents) => (cents > 0 ? '+' : '') + format.wholeMoney(cents)}
          testID="deviation-column"
          onSelect={onSelect}
        />
        <Column>
          <FigureLine
            label={format.month(month)}
            value={format.signedMoney(deviationCents)}
            testID="trend-deviation"
          />
          <Note testID="deviation-span">
            {baselineMonthCount > 0 ? t('analytics.baseline', { span }) : t('analytics.noBaseline')}
          </Note>
        </Column>
      </Column>
    </Card>
  );
}
