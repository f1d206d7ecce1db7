import { useTranslation } from 'react-i18next';

import { AvailableCard } from './AvailableCard';
import { IncompleteMonthRow } from './FirstMonthRows';
import { HomeEmptyState } from './HomeEmptyState';
import { SpendingCard } from './SpendingCard';
import { StillToPayCard } from './StillToPayCard';
import type { BookedMonth } from '../../budget/month';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { selectFirstMonth, selectItems } from '../../store/selectors/household';
import { Column, Panel } from '../common/layout';
import { Note } from '../common/Note';
import { BackupStatusLine } from '../data/BackupStatusLine';
import { InsightTiles } from '../insights/InsightTiles';

/** The part of Home above the month's entries. */
export function MonthSummary({ booked }: { booked: BookedMonth }) {
  const { month, income, expenses } = booked;
  const { t } = useTranslation();
  const format = useFormat();
  const isThisMonth = month === useThisMonth();
  const isIncomplete = month < useRootSelector(selectFirstMonth);
  const hasExpenseItems = useRootSelector((state) =>
    selectItems(state).some(({ kind }) => kind === 'expense'),
  );

  return (
    <Column $gap="sm">
      <AvailableCard totals={booked} />
      {isIncomplete && <IncompleteMonthRow />}
      <HomeEmptyState month={month} />
      {expenses.length > 0 && <SpendingCard totals={booked} />}
      {income.length + expenses.length === 0 && !isIncomplete && (
        <Panel>
          <Note>{t('home.nothingBooked', { month: format.month(month) })}</Note>
        </Panel>
      )}
      {isThisMonth && hasExpenseItems && <StillToPayCard />}
      <InsightTiles month={month} />
      <BackupStatusLine />
    </Column>
  );
}
