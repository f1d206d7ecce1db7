import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Breakdowns } from './Breakdowns';
import { KeyFigures } from './KeyFigures';
import { TrendCharts } from './TrendCharts';
import { REPORT_MONTH_COUNT } from '../../budget/analytics';
import { shiftMonth } from '../../budget/calendar';
import { pickLater } from '../../budget/collections';
import { MONTH_REACH } from '../../constants/limits';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstReportMonth, selectReportGetter } from '../../store/selectors/analytics';
import { DeferredContent } from '../common/DeferredContent';
import { MenuRow } from '../common/MenuRow';
import { Note } from '../common/Note';
import { Scroll } from '../common/scrolling';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

const PAST_MONTH_COUNT = 5;

/** Twelve months at a time, at first around this month. None precedes the household's first month. */
export function AnalyticsReport() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const thisMonth = useThisMonth();
  const firstMonth = useRootSelector(selectFirstReportMonth);
  const getReport = useRootSelector(selectReportGetter);
  const [page, setPage] = useState(0);

  const defaultStart = pickLater(shiftMonth(thisMonth, -PAST_MONTH_COUNT), firstMonth);
  const start = pickLater(shiftMonth(defaultStart, page * REPORT_MONTH_COUNT), firstMonth);
  const end = shiftMonth(start, REPORT_MONTH_COUNT - 1);
  const report = getReport(start);
  const span = format.span(start, end);
  const caption = t('analytics.average', { span });

  return (
    <Scroll>
      <Stepper
        backLabel={t('analytics.earlier')}
        forwardLabel={t('analytics.later')}
        canGoBack={start > firstMonth}
        canGoForward={end < shiftMonth(thisMonth, MONTH_REACH)}
        onStep={(step) => setPage(page + step)}
      >
        <Text variant="strong" align="center">
          {span}
        </Text>
      </Stepper>
      <KeyFigures months={report.trends} />
      <Note testID="average-span">{caption}</Note>
      <TrendCharts trends={report.trends} />
      <DeferredContent>
        <Breakdowns report={report} caption={caption} />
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
