import { useNavigation } from '@react-navigation/native';

import { AnalyticsReport } from '../../components/analytics/AnalyticsReport';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { ProGate } from '../../components/pro/ProGate';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectItems } from '../../store/selectors/household';

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasItems = useRootSelector((state) => selectItems(state).length > 0);
  return (
    <Screen title={t('common.tabs.Analytics')}>
      <ProGate>
        {hasItems ? (
          <AnalyticsReport />
        ) : (
          <Scroll>
            <EmptyState
              icon="bar-chart"
              title={t('analytics.empty.title')}
              message={t('analytics.empty.message')}
            >
              <Button label={t('setup.title')} onPress={() => navigation.navigate('QuickSetup')} />
            </EmptyState>
          </Scroll>
        )}
      </ProGate>
    </Screen>
  );
}
