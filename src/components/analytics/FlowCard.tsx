import { useTheme } from 'styled-components/native';

import { FlowKey } from './FlowKey';
import { type MonthChartProps, useMonthColumn } from './useMonthColumn';
import { shiftMonth } from '../../budget/calendar';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { ColumnChart } from '../charts/ColumnChart';
import { Card } from '../common/Card';
import { getBalanceTone } from '../common/FigureCard';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

export function FlowCard({ trends, selected, onSelect }: MonthChartProps) {
  const { t } = useTranslation();
  const { money, signedMoney, wholeMoney, month: formatMonth } = useFormat();
  const { colors } = useTheme();
  const createColumn = useMonthColumn();
  const columns = trends.map(({ month, expenseCents, incomeCents }) => {
    const spoken = t('analytics.monthSpoken', {
      month: formatMonth(month),
      expenses: money(expenseCents),
      income: money(incomeCents),
    });
    return {
      ...createColumn(month),
      bar: expenseCents,
      line: incomeCents,
      color: colors.expense,
      spoken,
    };
  });

  return (
    <Card>
      <Column $gap="xs">
        <ColumnChart
          columns={columns}
          lineColor={colors.income}
          selectedKey={selected.month}
          formatAxis={wholeMoney}
          testID="trend-column"
          onSelect={onSelect}
        />
        <FlowKey />
        <Stepper
          backLabel={t('forms.previousMonth')}
          forwardLabel={t('forms.nextMonth')}
          canGoBack={selected !== trends[0]}
          canGoForward={selected !== trends.at(-1)}
          onStep={(step) => onSelect(shiftMonth(selected.month, step))}
        >
          <Text variant="strong" align="center" testID="trend-month">
            {formatMonth(selected.month)}
          </Text>
        </Stepper>
        <FigureLine
          label={t('common.kinds.income')}
          value={money(selected.incomeCents)}
          testID="trend-income"
        />
        <FigureLine
          label={t('common.kinds.expense')}
          value={money(selected.expenseCents)}
          testID="trend-expenses"
        />
        <FigureLine
          label={t('common.difference')}
          value={signedMoney(selected.availableCents)}
          tone={getBalanceTone(selected.availableCents)}
          testID="trend-difference"
        />
      </Column>
    </Card>
  );
}
