import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '../../types/routes';
import { AddButton } from '../common/AddButton';

/** Home and Items each have one, and only that of the tab in front is drawn. */
export function AddItemButton(start: Pick<StackRoutes['ItemEditor'], 'kind' | 'month'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isInFront = useNavigationState((tabs) => tabs.routes[tabs.index]?.key === key);
  if (!isInFront) return null;
  return (
    <AddButton
      label={t('items.add')}
      testID="add-item"
      onPress={() => navigation.navigate('ItemEditor', start)}
    />
  );
}
