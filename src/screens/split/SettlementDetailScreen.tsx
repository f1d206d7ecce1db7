import { StackedScreen } from '../../components/common/Screen';
import { ProGate } from '../../components/pro/ProGate';
import { SettlementEditor } from '../../components/split/SettlementEditor';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSettlementFinder } from '../../store/selectors/split';
import type { ScreenProps } from '../../types/routes';

export function SettlementDetailScreen({ route }: ScreenProps<'SettlementDetail'>) {
  const { t } = useTranslation();
  const findSettlement = useRootSelector(selectSettlementFinder);
  const settlement = findSettlement(route.params.month);
  if (settlement) return <SettlementEditor settlement={settlement} />;

  // A refund hides the settlement while its screen is open.
  return (
    <StackedScreen title={t('split.detail.title')}>
      <ProGate />
    </StackedScreen>
  );
}
