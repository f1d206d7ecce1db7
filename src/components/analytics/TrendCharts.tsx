import { useState } from 'react';

import { DeviationCard } from './DeviationCard';
import { FlowCard } from './FlowCard';
import type { MonthTrend } from '../../budget/analytics';
import { useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { DeferredContent } from '../common/DeferredContent';
import { SectionTitle } from '../common/SectionTitle';

/** Income and fixed costs, then the deviation. Both charts share the selected month. */
export function TrendCharts({ trends }: { trends: readonly MonthTrend[] }) {
  const { t } = useTranslation();
  const [selectedMonth, setSelectedMonth] = useState(useThisMonth());
  const selected = trends.find(({ month }) => month === selectedMonth) ?? trends[0];
  if (!selected) return null;
  const chartProps = { trends, selected, onSelect: setSelectedMonth };

  return (
    <>
      <SectionTitle title={t('analytics.flows')} />
      <FlowCard {...chartProps} />
      <DeferredContent>
        <SectionTitle title={t('analytics.deviation')} />
        <DeviationCard {...chartProps} />
      </DeferredContent>
    </>
  );
}
