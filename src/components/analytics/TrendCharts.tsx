import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviationCard } from './DeviationCard';
import { FlowCard } from './FlowCard';
import { useThisMonth } from '../../hooks/store';
import type { Timeline } from '../../store/selectors/analytics';
import type { Month } from '../../types/calendar';
import { DeferredContent } from '../common/DeferredContent';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  timeline: Timeline;
  months: readonly Month[];
}

/** Income and fixed costs, then the deviation. One selected month goes for both. */
export function TrendCharts({ timeline, months }: Props) {
  const { t } = useTranslation();
  const [wanted, onSelect] = useState(useThisMonth());
  const selected = months.includes(wanted) ? wanted : (months[0] ?? wanted);
  const chart = { timeline, months, selected, onSelect };

  return (
    <>
      <SectionTitle title={t('analytics.flows')} />
      <FlowCard {...chart} />
      <DeferredContent>
        <SectionTitle title={t('analytics.deviation')} />
        <DeviationCard {...chart} />
      </DeferredContent>
    </>
  );
}
