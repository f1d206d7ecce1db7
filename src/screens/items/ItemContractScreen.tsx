import { ContractOverview } from '../../components/contract/ContractOverview';
import { ItemScreen } from '../../components/items/ItemScreen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function ItemContractScreen({ route }: ScreenProps<'ItemContract'>) {
  const { t } = useTranslation();
  return (
    <ItemScreen
      itemId={route.params.itemId}
      title={t('contracts.title')}
      renderContent={(item) => <ContractOverview item={item} />}
    />
  );
}
