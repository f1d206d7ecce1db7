import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from './ItemRow';
import { useDeleteItem } from './useDeleteItem';
import type { ItemSummary } from '../../budget/itemList';
import { SwipeToDelete } from '../common/SwipeToDelete';

/** Tap to edit, swipe to delete. Screen readers get the swipe as an action. */
export const DeletableItemRow = memo(function DeletableItemRow({
  summary,
}: {
  summary: ItemSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useDeleteItem(summary.item);
  return (
    <SwipeToDelete onDelete={remove}>
      <ItemRow
        summary={summary}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={remove}
        onPress={() => navigation.navigate('ItemEditor', { itemId: summary.item.id })}
      />
    </SwipeToDelete>
  );
});
