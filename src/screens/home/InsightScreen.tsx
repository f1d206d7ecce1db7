import { StackedScreen } from '../../components/common/Screen';
import { DueBillList } from '../../components/insights/DueBillList';
import { MonthChangeList } from '../../components/insights/MonthChangeList';
import { ReserveList } from '../../components/insights/ReserveList';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../types/routes';

const LIST_BY_TOPIC = { due: DueBillList, reserve: ReserveList, changes: MonthChangeList };

/** The details of one of Home's insight tiles. */
export function InsightScreen({ route }: ScreenProps<'Insight'>) {
  const { month, topic } = route.params;
  const { t } = useTranslation();
  const TopicList = LIST_BY_TOPIC[topic];
  return (
    <StackedScreen title={t(`insights.${topic}.title`)}>
      <TopicList month={month} />
    </StackedScreen>
  );
}
