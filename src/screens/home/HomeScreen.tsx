import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { shiftMonth } from '../../budget/calendar';
import { LinkButton } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { EntryList } from '../../components/entries/EntryList';
import { HomeEmptyState } from '../../components/home/HomeEmptyState';
import { MonthSummary } from '../../components/home/MonthSummary';
import { MonthTitle } from '../../components/home/MonthTitle';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { useNewItemDefaults } from '../../hooks/useNewItemDefaults';
import { useShownMonth } from '../../hooks/useShownMonth';
import { selectItems } from '../../store/selectors/household';

export function HomeScreen() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const shown = useShownMonth();
  const { month, min, max, show } = shown;
  const booked = useMonth(month);
  const hasItems = useRootSelector((state) => selectItems(state).length > 0);
  useNewItemDefaults({ month });

  const groups = [
    {
      key: 'income',
      heading: <SectionTitle title={t('common.kinds.income')} note={money(booked.incomeCents)} />,
      entries: booked.income,
    },
    {
      key: 'expense',
      heading: <SectionTitle title={t('common.kinds.expense')} note={money(booked.expenseCents)} />,
      entries: booked.expenses,
    },
  ];
  const deletedLink = (
    <LinkButton
      icon="trash-outline"
      label={t('entries.deletedCount', { count: booked.deleted.length })}
      testID="deleted-entries"
      onPress={() => navigation.navigate('DeletedEntries', { month })}
    />
  );

  return (
    <Screen
      title={<MonthTitle {...shown} />}
      left={
        <IconButton
          icon="chevron-back"
          label={t('forms.previousMonth')}
          disabled={month === min}
          testID="month-prev"
          onPress={() => show(shiftMonth(month, -1))}
        />
      }
      right={
        <IconButton
          icon="chevron-forward"
          label={t('forms.nextMonth')}
          disabled={month === max}
          testID="month-next"
          onPress={() => show(shiftMonth(month, 1))}
        />
      }
    >
      <EntryList
        groups={groups}
        header={hasItems ? <MonthSummary booked={booked} /> : <HomeEmptyState month={month} />}
        footer={booked.deleted.length > 0 ? deletedLink : undefined}
      />
    </Screen>
  );
}
