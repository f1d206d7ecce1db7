import { ItemScreen } from '../../components/items/ItemScreen';
import { LifecycleOverview } from '../../components/lifecycle/LifecycleOverview';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function ItemLifecycleScreen({ route }: ScreenProps<'ItemLifecycle'>) {
  const { t } = useTranslation();
  return (
    <ItemScreen
      itemId={route.params.itemId}
      title={t('lifecycle.title')}
      renderContent={(item) => <LifecycleOverview item={item} />}
    />
  );
}
