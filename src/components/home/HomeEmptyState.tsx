import { useNavigation } from '@react-navigation/native';

import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectHasItems } from '../../store/selectors/household';
import type { Month } from '../../types/calendar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { MenuRow } from '../common/MenuRow';
import { SpreadsheetButton } from '../spreadsheet/SpreadsheetButton';

/** The next step for a household that still lacks its income, its fixed costs or both. */
export function HomeEmptyState({ month }: { month: Month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasIncome = useRootSelector((state) => selectHasItems(state, 'income'));
  const hasExpenses = useRootSelector((state) => selectHasItems(state, 'expense'));
  const addIncome = () => navigation.navigate('ItemEditor', { kind: 'income', month });
  const setUp = () => navigation.navigate('QuickSetup');

  if (!hasIncome && !hasExpenses) {
    return (
      <EmptyState icon="wallet" title={t('home.empty.title')} message={t('home.empty.message')}>
        <Button label={t('home.addIncome')} onPress={addIncome} />
        <Button label={t('setup.title')} kind="secondary" testID="quick-setup" onPress={setUp} />
        <SpreadsheetButton />
      </EmptyState>
    );
  }
  if (!hasIncome) {
    return (
      <MenuRow
        icon="wallet"
        title={t('home.addIncome')}
        detail={t('home.noIncome')}
        onPress={addIncome}
      />
    );
  }
  if (!hasExpenses) {
    return (
      <MenuRow
        icon="flash"
        title={t('setup.title')}
        detail={t('setup.teaser')}
        testID="quick-setup"
        onPress={setUp}
      />
    );
  }
  return null;
}
