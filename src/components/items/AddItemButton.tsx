import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsFrontTab } from '../../hooks/useIsFrontTab';
import type { StackRoutes } from '../../types/routes';
import { AddButton } from '../common/AddButton';

/** Home and Items each have one, and only that of the tab in front is drawn. */
export function AddItemButton(start: Pick<StackRoutes['ItemEditor'], 'kind' | 'month'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsFrontTab()) return null;
  return (
    <AddButton
      label={t('items.add')}
      testID="add-item"
      onPress={() => navigation.navigate('ItemEditor', start)}
    />
  );
}
