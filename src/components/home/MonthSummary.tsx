import { useTranslation } from 'react-i18next';

import { AvailableCard } from './AvailableCard';
import { HomeEmptyState } from './HomeEmptyState';
import { InsightRows } from './InsightRows';
import { SpendingCard } from './SpendingCard';
import type { BookedMonth } from '../../budget/month';
import { useFormat } from '../../hooks/store';
import { Column, Panel } from '../common/layout';
import { Note } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';
import { BackupStatusLine } from '../data/BackupStatusLine';
import { MonthSettlement } from '../split/MonthSettlement';

/** All of Home that stands above the month's entries. */
export function MonthSummary({ booked }: { booked: BookedMonth }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column $gap="sm">
      <AvailableCard totals={booked} />
      <BackupStatusLine />
      <HomeEmptyState month={booked.month} />
      {booked.expenses.length > 0 && (
        <>
          <SectionTitle title={t('home.whereItGoes')} />
          <SpendingCard totals={booked} />
        </>
      )}
      {booked.income.length + booked.expenses.length === 0 && (
        <Panel>
          <Note>{t('home.nothingBooked', { month: format.month(booked.month) })}</Note>
        </Panel>
      )}
      <InsightRows booked={booked} />
      <MonthSettlement bookedIn={booked.month} />
    </Column>
  );
}
