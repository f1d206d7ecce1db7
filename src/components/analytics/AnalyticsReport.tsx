import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Breakdowns } from './Breakdowns';
import { KeyFigures } from './KeyFigures';
import { TrendCharts } from './TrendCharts';
import { monthsFrom, shiftMonth } from '../../budget/calendar';
import { MONTH_REACH } from '../../constants/limits';
import { useFormat, useThisMonth } from '../../hooks/store';
import type { Timeline } from '../../store/selectors/analytics';
import { MenuRow } from '../common/CardRow';
import { DeferredContent } from '../common/DeferredContent';
import { Note } from '../common/Note';
import { Scroll } from '../common/scrolling';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

const SPAN = 12;
const MONTHS_BACK = 5;

/** Twelve months at a time, at first around this month. */
export function AnalyticsReport({ timeline }: { timeline: Timeline }) {
  const { firstMonth, book } = timeline;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const thisMonth = useThisMonth();
  const [page, setPage] = useState(0);

  const usualStart = shiftMonth(thisMonth, -MONTHS_BACK);
  const start = shiftMonth(firstMonth > usualStart ? firstMonth : usualStart, page * SPAN);
  const end = shiftMonth(start, SPAN - 1);
  const months = monthsFrom(start, SPAN);
  const covered = months.filter((month) => month >= firstMonth).map(book);
  const caption = t('analytics.average', { span: format.span(covered[0]?.month ?? start, end) });

  return (
    <Scroll>
      <Stepper
        backLabel={t('analytics.earlier')}
        forwardLabel={t('analytics.later')}
        canGoBack={start > firstMonth && start > shiftMonth(thisMonth, -MONTH_REACH)}
        canGoForward={end < shiftMonth(thisMonth, MONTH_REACH)}
        onStep={(by) => setPage(page + by)}
      >
        <Text variant="strong" align="center">
          {format.span(start, end)}
        </Text>
      </Stepper>
      {covered.length > 0 && (
        <>
          <KeyFigures months={covered} />
          <Note testID="average-span">{caption}</Note>
        </>
      )}
      <TrendCharts timeline={timeline} months={months} />
      <DeferredContent>
        <Breakdowns months={covered} caption={caption} />
        <MenuRow
          icon="list"
          title={t('analytics.allMonths')}
          detail={t('analytics.allMonthsDetail')}
          testID="all-months"
          onPress={() => navigation.navigate('MonthList')}
        />
      </DeferredContent>
    </Scroll>
  );
}
