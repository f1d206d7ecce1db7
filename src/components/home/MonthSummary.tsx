import { memo } from 'react';
import { shallowEqual } from 'react-redux';

import { AvailableCard } from './AvailableCard';
import { IncompleteMonthRow } from './FirstMonthRows';
import { HomeEmptyState } from './HomeEmptyState';
import { SpendingCard } from './SpendingCard';
import { StillToPayCard } from './StillToPayCard';
import type { BookedMonth } from '../../budget/month';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstMonth, selectHasItems } from '../../store/selectors/household';
import { selectMonth } from '../../store/selectors/months';
import type { Month } from '../../types/calendar';
import { Column, Panel } from '../common/layout';
import { Note } from '../common/Note';
import { BackupStatusLine } from '../data/BackupStatusLine';
import { InsightTiles } from '../insights/InsightTiles';

/** Omits the entries, which are new objects after a change to any item. */
function summarizeMonth({ income, expenses, deleted, ...totals }: BookedMonth) {
  return { ...totals, hasIncome: income.length > 0, hasExpenses: expenses.length > 0 };
}

/** The part of Home above the month's entries. */
export const MonthSummary = memo(function MonthSummary({ month }: { month: Month }) {
  const { hasIncome, hasExpenses, ...totals } = useRootSelector(
    (state) => summarizeMonth(selectMonth(state, month)),
    shallowEqual,
  );
  const { t } = useTranslation();
  const format = useFormat();
  const isThisMonth = month === useThisMonth();
  const isIncomplete = month < useRootSelector(selectFirstMonth);
  const hasExpenseItems = useRootSelector((state) => selectHasItems(state, 'expense'));

  return (
    <Column $gap="sm">
      <AvailableCard totals={totals} />
      {isIncomplete && <IncompleteMonthRow />}
      <HomeEmptyState month={month} />
      {hasExpenses && <SpendingCard totals={totals} />}
      {!hasIncome && !hasExpenses && !isIncomplete && (
        <Panel>
          <Note>{t('home.nothingBooked', { month: format.month(month) })}</Note>
        </Panel>
      )}
      {isThisMonth && hasExpenseItems && <StillToPayCard />}
      <InsightTiles month={month} />
      <BackupStatusLine />
    </Column>
  );
});
