import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ItemRow } from './ItemRow';
import { useDeleteItem } from './useDeleteItem';
import type { ItemSummary } from '../../budget/itemList';
import { useTranslation } from '../../i18n/useTranslation';
import type { RowPosition } from '../common/ListRow';
import { SwipeToDelete } from '../common/SwipeToDelete';

interface Props {
  summary: ItemSummary;
  position: RowPosition;
}

/** Tap to edit, swipe to delete. Screen readers get the swipe as an action. */
export const DeletableItemRow = memo(function DeletableItemRow({ summary, position }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteItem = useDeleteItem(summary.item);
  return (
    <SwipeToDelete onDelete={deleteItem}>
      <ItemRow
        summary={summary}
        position={position}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={deleteItem}
        onPress={() => navigation.navigate('ItemEditor', { itemId: summary.item.id })}
      />
    </SwipeToDelete>
  );
});
