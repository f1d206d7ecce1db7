import { Screen } from '../../components/common/Screen';
import { MonthEntries } from '../../components/home/MonthEntries';
import { MonthStepButton } from '../../components/home/MonthStepButton';
import { MonthTitle } from '../../components/home/MonthTitle';
import { useMonthPrefetch } from '../../hooks/useMonthPrefetch';
import { useNewItemDefaults } from '../../hooks/useNewItemDefaults';
import { useShownMonth } from '../../hooks/useShownMonth';

export function HomeScreen() {
  const shownMonth = useShownMonth();
  const { month, min, max, stepMonth } = shownMonth;
  useNewItemDefaults({ month });
  useMonthPrefetch(month);

  return (
    <Screen
      title={<MonthTitle {...shownMonth} />}
      left={<MonthStepButton step={-1} isDisabled={month <= min} onStep={stepMonth} />}
      right={<MonthStepButton step={1} isDisabled={month >= max} onStep={stepMonth} />}
    >
      <MonthEntries month={month} />
    </Screen>
  );
}
