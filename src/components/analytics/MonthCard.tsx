import { REPORT_MONTH_COUNT } from '../../budget/analytics';
import { countMonthsBetween, shiftMonth } from '../../budget/calendar';
import { textStyles } from '../../constants/tokens';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstReportMonth, selectReportGetter } from '../../store/selectors/analytics';
import type { Month } from '../../types/calendar';
import { Card } from '../common/Card';
import { getBalanceTone } from '../common/FigureCard';
import { FigureLine } from '../common/FigureLine';
import { Text } from '../common/Text';

/** The card's borders and padding. */
const FRAME_HEIGHT = 26;
const LINE_COUNT = 5;

/** With large text, each line can wrap once. */
export function getMonthCardHeight(fontScale: number): number {
  const lineHeight = Math.ceil(textStyles.strong.lineHeight * fontScale);
  return FRAME_HEIGHT + lineHeight * LINE_COUNT * (fontScale > 1.2 ? 2 : 1);
}

export function MonthCard({ month, height }: { month: Month; height: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const firstMonth = useRootSelector(selectFirstReportMonth);
  const getReport = useRootSelector(selectReportGetter);
  // Consecutive cards share one report.
  const index = countMonthsBetween(firstMonth, month) % REPORT_MONTH_COUNT;
  const trend = getReport(shiftMonth(month, -index)).trends[index];
  if (!trend) return null;

  return (
    <Card style={{ height, justifyContent: 'space-between' }} testID="month-row">
      <Text variant="strong" tone={month === thisMonth ? 'primary' : 'text'}>
        {format.month(month) + (month > thisMonth ? ` · ${t('common.forecast')}` : '')}
      </Text>
      <FigureLine label={t('common.kinds.income')} value={format.money(trend.incomeCents)} />
      <FigureLine label={t('common.kinds.expense')} value={format.money(trend.expenseCents)} />
      <FigureLine
        label={t('common.available')}
        value={format.money(trend.availableCents)}
        tone={getBalanceTone(trend.availableCents)}
      />
      <FigureLine
        label={t('analytics.deviation')}
        value={format.signedMoney(trend.deviationCents)}
      />
    </Card>
  );
}
