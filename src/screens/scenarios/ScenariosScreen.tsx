import { useNavigation } from '@react-navigation/native';

import { AddButton } from '../../components/common/AddButton';
import { Button, LinkButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useOptionPicker } from '../../components/common/useOptionPicker';
import { ProGate } from '../../components/pro/ProGate';
import { usePresentProSheet } from '../../components/pro/usePresentProSheet';
import { ScenarioNameSheet } from '../../components/scenarios/ScenarioNameSheet';
import { ScenarioRow } from '../../components/scenarios/ScenarioRow';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useOutcomeSpan } from '../../hooks/useScenarioOutcome';
import { useTranslation } from '../../i18n/useTranslation';
import { selectProOwned } from '../../store/selectors/household';
import { selectScenarios } from '../../store/selectors/scenarios';
import { createScenario } from '../../store/thunks/scenarios';

export function ScenariosScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const pickOption = useOptionPicker();
  const present = usePresentProSheet();
  const scenarios = useRootSelector(selectScenarios);
  const proOwned = useRootSelector(selectProOwned);
  const span = useOutcomeSpan();

  async function addScenario() {
    const bases = ['real', 'blank', ...scenarios] as const;
    const options = bases.map((base, value) =>
      typeof base === 'string'
        ? { value, ...t(`scenarios.base.${base}`, { returnObjects: true }) }
        : { value, label: t('scenarios.copyOf', { name: base.name }) },
    );
    const base = bases[(await pickOption(t('scenarios.new'), options)) ?? -1];
    const name =
      base &&
      (await present<string>((close) => (
        <ScenarioNameSheet title={t('scenarios.new')} onClose={close} />
      )));
    if (base && name)
      navigation.navigate('ScenarioEditor', { scenarioId: dispatch(createScenario(name, base)) });
  }

  const hasScenarios = scenarios.length > 0;
  return (
    <StackedScreen
      title={t('scenarios.title')}
      right={
        proOwned && (
          <AddButton label={t('scenarios.new')} testID="add-scenario" onPress={addScenario} />
        )
      }
    >
      <ProGate>
        <List
          data={scenarios}
          renderItem={({ item }) => <ScenarioRow scenario={item} />}
          ListHeaderComponent={
            hasScenarios ? (
              <SectionTitle
                title={t('scenarios.available')}
                note={t('analytics.average', { span })}
              />
            ) : undefined
          }
          ListFooterComponent={
            hasScenarios ? (
              <LinkButton
                icon="git-compare-outline"
                label={t('scenarios.compare')}
                onPress={() => navigation.navigate('Comparison', { scenarioId: scenarios[0]?.id })}
              />
            ) : undefined
          }
          ListEmptyComponent={
            <EmptyState
              icon="git-branch"
              title={t('scenarios.empty.title')}
              message={t('scenarios.empty.message')}
            >
              <Button label={t('scenarios.empty.action')} onPress={addScenario} />
            </EmptyState>
          }
        />
      </ProGate>
    </StackedScreen>
  );
}
