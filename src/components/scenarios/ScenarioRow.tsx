import { useNavigation } from '@react-navigation/native';

import { useFormat } from '../../hooks/store';
import { useScenarioOutcome } from '../../hooks/useScenarioOutcome';
import { useTranslation } from '../../i18n/useTranslation';
import type { Scenario } from '../../types/scenario';
import { getBalanceTone } from '../common/FigureCard';
import { ListRow } from '../common/ListRow';

export function ScenarioRow({ scenario: { id, name } }: { scenario: Scenario }) {
  const { t } = useTranslation();
  const { money, signedMoney } = useFormat();
  const navigation = useNavigation();
  const { availableCents, differenceCents } = useScenarioOutcome(id);
  return (
    <ListRow
      icon="git-branch"
      title={name}
      detail={t('scenarios.againstReal', { amount: signedMoney(differenceCents) })}
      value={money(availableCents)}
      valueTone={getBalanceTone(availableCents)}
      testID="scenario-row"
      onPress={() => navigation.navigate('ScenarioEditor', { scenarioId: id })}
    />
  );
}
