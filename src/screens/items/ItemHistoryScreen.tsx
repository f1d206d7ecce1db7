import { HistoryList } from '../../components/history/HistoryList';
import { ItemScreen } from '../../components/items/ItemScreen';
import { useTranslation } from '../../i18n/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function ItemHistoryScreen({ route }: ScreenProps<'ItemHistory'>) {
  const { t } = useTranslation();
  return (
    <ItemScreen
      itemId={route.params.itemId}
      title={t('history.title')}
      renderContent={(item) => <HistoryList item={item} />}
    />
  );
}
