import { useState } from 'react';

import { sumBy } from '../../budget/collections';
import type { MonthTotals } from '../../budget/month';
import { PickerField } from '../../components/common/Field';
import { getBalanceTone } from '../../components/common/FigureCard';
import { FigureTable } from '../../components/common/FigureTable';
import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { useOptionPicker } from '../../components/common/useOptionPicker';
import { ProGate } from '../../components/pro/ProGate';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import {
  SCENARIO_MONTH_COUNT,
  selectScenarioMonths,
  selectScenarios,
} from '../../store/selectors/scenarios';
import type { ScreenProps } from '../../types/routes';

const REAL = '';

/** One column of the comparison: the real figures or a scenario. */
function useSide(label: string, initialId: string) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const [id, setId] = useState(initialId);
  const scenarios = useRootSelector(selectScenarios);
  const real = { value: REAL, label: t('scenarios.real') };
  const options = [
    real,
    ...scenarios.map((scenario) => ({ value: scenario.id, label: scenario.name })),
  ];
  const name = (options.find(({ value }) => value === id) ?? real).label;
  const onPress = async () => setId((await pickOption(label, options, id)) ?? id);
  return {
    name,
    field: { label, value: name, onPress },
    months: useRootSelector((state) => selectScenarioMonths(state, id)),
  };
}

const sumAvailable = (months: readonly MonthTotals[]) =>
  sumBy(months, ({ availableCents }) => availableCents);

export function ComparisonScreen({ route }: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const left = useSide(t('scenarios.left'), REAL);
  const right = useSide(t('scenarios.right'), route.params.scenarioId ?? REAL);

  const createRow = (title: string, from: number, to: number) => {
    const [before, after] = [
      sumAvailable(left.months.slice(from, to)),
      sumAvailable(right.months.slice(from, to)),
    ];
    const cells = [format.money(before), format.money(after)] as const;
    return {
      title,
      cells,
      note: format.signedMoney(after - before),
      noteTone: getBalanceTone(after - before),
    };
  };
  const rows = [
    ...left.months.map(({ month }, index) => createRow(format.month(month), index, index + 1)),
    createRow(t('scenarios.total', { count: SCENARIO_MONTH_COUNT }), 0, SCENARIO_MONTH_COUNT),
  ];

  return (
    <StackedScreen title={t('scenarios.comparison')}>
      <ProGate>
        <Scroll form>
          <PickerField {...left.field} testID="compare-left" />
          <PickerField {...right.field} testID="compare-right" />
          <Note>{t('scenarios.comparisonNote')}</Note>
          <FigureTable headings={[left.name, right.name]} rows={rows} rowID="comparison-row" />
        </Scroll>
      </ProGate>
    </StackedScreen>
  );
}
