import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { FlowKey } from './FlowKey';
import { type MonthChartProps, useMonthColumn } from './useMonthColumn';
import { shiftMonth } from '../../budget/calendar';
import { useFormat } from '../../hooks/store';
import { ColumnChart } from '../charts/ColumnChart';
import { Card } from '../common/Card';
import { getBalanceTone } from '../common/FigureCard';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

export function FlowCard({ timeline: { book }, months, selected, onSelect }: MonthChartProps) {
  const { t } = useTranslation();
  const { money, signedMoney, month: nameOf } = useFormat();
  const { colors } = useTheme();
  const columnOf = useMonthColumn();
  const totals = book(selected);
  const columns = months.map((month) => {
    const { expenseCents, incomeCents } = book(month);
    const spoken = t('analytics.monthSpoken', {
      month: nameOf(month),
      expenses: money(expenseCents),
      income: money(incomeCents),
    });
    return {
      ...columnOf(month),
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
          selectedKey={selected}
          formatAxis={money}
          testID="trend-column"
          onSelect={onSelect}
        />
        <FlowKey />
        <Stepper
          backLabel={t('forms.previousMonth')}
          forwardLabel={t('forms.nextMonth')}
          canGoBack={selected !== months[0]}
          canGoForward={selected !== months[months.length - 1]}
          onStep={(by) => onSelect(shiftMonth(selected, by))}
        >
          <Text variant="strong" align="center" testID="trend-month">
            {nameOf(selected)}
          </Text>
        </Stepper>
        <FigureLine
          label={t('common.kinds.income')}
          value={money(totals.incomeCents)}
          testID="trend-income"
        />
        <FigureLine
          label={t('common.kinds.expense')}
          value={money(totals.expenseCents)}
          testID="trend-expenses"
        />
        <FigureLine
          label={t('common.difference')}
          value={signedMoney(totals.availableCents)}
          tone={getBalanceTone(totals.availableCents)}
          testID="trend-difference"
        />
      </Column>
    </Card>
  );
}
