import { useTranslation } from 'react-i18next';

import { shiftMonth } from '../../budget/calendar';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { EntryList } from '../../components/entries/EntryList';
import { HomeEmptyState } from '../../components/home/HomeEmptyState';
import { MonthFooter } from '../../components/home/MonthFooter';
import { MonthSummary } from '../../components/home/MonthSummary';
import { MonthTitle } from '../../components/home/MonthTitle';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { useNewItemDefaults } from '../../hooks/useNewItemDefaults';
import { useShownMonth } from '../../hooks/useShownMonth';
import { selectItems } from '../../store/selectors/household';
import type { ItemKind } from '../../types/item';

export function HomeScreen() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const shownMonth = useShownMonth();
  const { month, min, max, showMonth } = shownMonth;
  const booked = useMonth(month);
  const { expenses, expenseCents, income, incomeCents } = booked;
  const hasItems = useRootSelector((state) => selectItems(state).length > 0);
  useNewItemDefaults({ month });

  const renderHeading = (kind: ItemKind, cents: number) => (
    <SectionTitle grouped title={t(`common.kinds.${kind}`)} note={money(cents)} />
  );

  return (
    <Screen
      title={<MonthTitle {...shownMonth} />}
      left={
        <IconButton
          icon="chevron-back"
          label={t('forms.previousMonth')}
          disabled={month <= min}
          testID="month-prev"
          onPress={() => showMonth(shiftMonth(month, -1))}
        />
      }
      right={
        <IconButton
          icon="chevron-forward"
          label={t('forms.nextMonth')}
          disabled={month >= max}
          testID="month-next"
          onPress={() => showMonth(shiftMonth(month, 1))}
        />
      }
    >
      <EntryList
        groups={[
          { kind: 'expense', heading: renderHeading('expense', expenseCents), entries: expenses },
          { kind: 'income', heading: renderHeading('income', incomeCents), entries: income },
        ]}
        header={hasItems ? <MonthSummary booked={booked} /> : <HomeEmptyState month={month} />}
        footer={<MonthFooter month={month} />}
      />
    </Screen>
  );
}
