import { HomeEmptyState } from './HomeEmptyState';
import { MonthFooter } from './MonthFooter';
import { MonthSummary } from './MonthSummary';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { useTranslation } from '../../i18n/useTranslation';
import { selectItems } from '../../store/selectors/household';
import type { Month } from '../../types/calendar';
import type { ItemKind } from '../../types/item';
import { SectionTitle } from '../common/SectionTitle';
import { EntryList } from '../entries/EntryList';

/** Home's list: the entries of `month` between its summary and its footer. */
export function MonthEntries({ month }: { month: Month }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { expenses, expenseCents, income, incomeCents } = useMonth(month);
  const hasItems = useRootSelector((state) => selectItems(state).length > 0);

  const renderHeading = (kind: ItemKind, cents: number) => (
    <SectionTitle grouped title={t(`common.kinds.${kind}`)} note={money(cents)} />
  );

  return (
    <EntryList
      month={month}
      groups={[
        { kind: 'expense', heading: renderHeading('expense', expenseCents), entries: expenses },
        { kind: 'income', heading: renderHeading('income', incomeCents), entries: income },
      ]}
      header={hasItems ? <MonthSummary month={month} /> : <HomeEmptyState month={month} />}
      footer={<MonthFooter month={month} />}
    />
  );
}
