import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { monthsFrom, shiftMonth } from '../../budget/calendar';
import { Card } from '../../components/common/Card';
import { FigureLine } from '../../components/common/FigureLine';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { Text } from '../../components/common/Text';
import { MONTH_REACH } from '../../constants/limits';
import { space, textStyles } from '../../constants/tokens';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { selectTimeline } from '../../store/selectors/analytics';

const CARD_FRAME = 26;

export function MonthListScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const timeline = useRootSelector(selectTimeline);
  const { fontScale } = useWindowDimensions();
  const reach = monthsFrom(shiftMonth(thisMonth, -MONTH_REACH), 2 * MONTH_REACH + 1);
  const months = reach.filter((month) => timeline && month >= timeline.firstMonth);

  // Rows of a known height let the list open at this month. Large text takes two lines for each.
  const height =
    CARD_FRAME + Math.ceil(textStyles.strong.lineHeight * fontScale) * (fontScale > 1.2 ? 8 : 4);

  return (
    <StackedScreen title={t('analytics.allMonths')}>
      {timeline && (
        <List
          data={months}
          keyExtractor={(month) => month}
          initialScrollIndex={Math.max(months.indexOf(thisMonth), 0)}
          getItemLayout={(_, index) => ({
            index,
            length: height + space.sm,
            offset: (height + space.sm) * index + space.sm,
          })}
          renderItem={({ item: month }) => {
            const trend = timeline.trendIn(month);
            return (
              <Card style={{ height, justifyContent: 'space-between' }} testID="month-row">
                <Text variant="strong" tone={month === thisMonth ? 'primary' : 'text'}>
                  {format.month(month) + (month > thisMonth ? ` · ${t('common.forecast')}` : '')}
                </Text>
                <FigureLine
                  label={t('common.kinds.income')}
                  value={format.money(trend.incomeCents)}
                />
                <FigureLine
                  label={t('common.kinds.expense')}
                  value={format.money(trend.expenseCents)}
                />
                <FigureLine
                  label={t('analytics.deviation')}
                  value={format.signedMoney(trend.deviationCents)}
                />
              </Card>
            );
          }}
        />
      )}
    </StackedScreen>
  );
}
