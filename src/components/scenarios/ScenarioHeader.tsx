import { useNavigation } from '@react-navigation/native';

import { ScenarioNameSheet } from './ScenarioNameSheet';
import { useFormat, useRootDispatch } from '../../hooks/store';
import { useOutcomeSpan, useScenarioOutcome } from '../../hooks/useScenarioOutcome';
import { useTranslation } from '../../i18n/useTranslation';
import { scenarioRenamed } from '../../store/slices/scenariosSlice';
import type { Scenario } from '../../types/scenario';
import { LinkButton } from '../common/Button';
import { getBalanceTone, FigureCard } from '../common/FigureCard';
import { Between, Column } from '../common/layout';
import { Note } from '../common/Note';
import { usePresentProSheet } from '../pro/usePresentProSheet';

export function ScenarioHeader({ scenario }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const { money, signedMoney } = useFormat();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const present = usePresentProSheet();
  const { availableCents, differenceCents } = useScenarioOutcome(scenario.id);
  const span = useOutcomeSpan();

  async function renameScenario() {
    const name = await present<string>((close) => (
      <ScenarioNameSheet title={t('scenarios.rename')} scenario={scenario} onClose={close} />
    ));
    if (name) dispatch(scenarioRenamed({ scenarioId: scenario.id, name }));
  }

  return (
    <Column $gap="xs">
      <FigureCard
        label={t('scenarios.available')}
        value={money(availableCents)}
        tone={getBalanceTone(availableCents)}
        note={t('scenarios.againstReal', { amount: signedMoney(differenceCents) })}
        testID="scenario-available"
      />
      <Note>{t('analytics.average', { span })}</Note>
      <Between>
        <LinkButton
          icon="git-compare-outline"
          label={t('scenarios.compare')}
          testID="scenario-compare"
          onPress={() => navigation.navigate('Comparison', { scenarioId: scenario.id })}
        />
        <LinkButton
          icon="create-outline"
          label={t('scenarios.rename')}
          testID="scenario-rename"
          onPress={renameScenario}
        />
      </Between>
      <Note>{t('scenarios.howTo')}</Note>
    </Column>
  );
}
