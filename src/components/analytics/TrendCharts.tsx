import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { MonthTrend } from '../../budget/analytics';
import { shiftMonth } from '../../budget/calendar';
import { useFormat, useThisMonth } from '../../hooks/store';
import { ColumnChart } from '../charts/ColumnChart';
import { Hatching } from '../charts/Hatching';
import { balanceTone } from '../common/FigureCard';
import { FigureLine } from '../common/FigureLine';
import { Card } from '../common/Card';
import { Column, Row, Wrap } from '../common/layout';
import { Note } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

/** Income and fixed costs, then the deviation. One selected month goes for both. */
export function TrendCharts({ trends }: { trends: readonly MonthTrend[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { money, signedMoney } = format;
  const { colors } = useTheme();
  const thisMonth = useThisMonth();
  const [wanted, setWanted] = useState(thisMonth);
  const selected = trends.find(({ month }) => month === wanted) ?? trends[0];
  if (!selected) return null;

  const chart = { selectedKey: selected.month, onSelect: setWanted };
  const columnOf = ({ month }: MonthTrend) => ({
    key: month,
    label: format.monthName(month).charAt(0),
    isForecast: month > thisMonth,
  });
  const flows = trends.map((trend) => ({
    ...columnOf(trend),
    bar: trend.expenseCents,
    line: trend.incomeCents,
    color: colors.expense,
    spoken: t('analytics.monthSpoken', {
      month: format.month(trend.month),
      expenses: money(trend.expenseCents),
      income: money(trend.incomeCents),
    }),
  }));
  const deviations = trends.map((trend) => ({
    ...columnOf(trend),
    bar: trend.deviationCents ?? 0,
    color: (trend.deviationCents ?? 0) > 0 ? colors.expense : colors.income,
    spoken: `${format.month(trend.month)}: ${signedMoney(trend.deviationCents)}`,
  }));

  return (
    <>
      <SectionTitle title={t('analytics.flows')} />
      <Card>
        <Column $gap="xs">
          <ColumnChart
            {...chart}
            columns={flows}
            lineColor={colors.income}
            formatAxis={money}
            testID="trend-column"
          />
          <ChartKey />
          <Stepper
            backLabel={t('forms.previousMonth')}
            forwardLabel={t('forms.nextMonth')}
            canGoBack={selected !== trends[0]}
            canGoForward={selected !== trends[trends.length - 1]}
            onStep={(by) => setWanted(shiftMonth(selected.month, by))}
          >
            <Text variant="strong" align="center" testID="trend-month">
              {format.month(selected.month)}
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
            tone={balanceTone(selected.availableCents)}
            testID="trend-difference"
          />
        </Column>
      </Card>

      <SectionTitle title={t('analytics.deviation')} />
      <Card>
        <Column $gap="sm">
          <Note>{t('analytics.deviationNote')}</Note>
          <ColumnChart
            {...chart}
            columns={deviations}
            formatAxis={signedMoney}
            testID="deviation-column"
          />
          <FigureLine
            label={format.month(selected.month)}
            value={signedMoney(selected.deviationCents)}
            testID="trend-deviation"
          />
        </Column>
      </Card>
    </>
  );
}

function ChartKey() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const marks = [
    {
      label: t('common.kinds.income'),
      mark: <View style={[styles.line, { backgroundColor: colors.income }]} />,
    },
    {
      label: t('common.kinds.expense'),
      mark: <View style={[styles.swatch, { backgroundColor: colors.expense }]} />,
    },
    {
      label: t('common.forecast'),
      mark: <Hatching color={colors.expense} style={styles.swatch} />,
    },
  ];
  return (
    <Wrap aria-hidden style={styles.key}>
      {marks.map(({ label, mark }) => (
        <Row key={label} style={styles.entry}>
          {mark}
          <Text variant="small" tone="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  key: { justifyContent: 'space-evenly' },
  entry: { gap: 5 },
  line: { width: 14, height: 3 },
  swatch: { width: 12, height: 12 },
});
