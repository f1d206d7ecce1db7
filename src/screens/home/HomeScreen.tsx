import { useTranslation } from 'react-i18next';

import { shiftMonth } from '../../budget/calendar';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { MonthEntries } from '../../components/home/MonthEntries';
import { MonthTitle } from '../../components/home/MonthTitle';
import { useNewItemDefaults } from '../../hooks/useNewItemDefaults';
import { useShownMonth } from '../../hooks/useShownMonth';

export function HomeScreen() {
  const { t } = useTranslation();
  const shownMonth = useShownMonth();
  const { month, min, max, showMonth } = shownMonth;
  useNewItemDefaults({ month });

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
      <MonthEntries month={month} />
    </Screen>
  );
}
