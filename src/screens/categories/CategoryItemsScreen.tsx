import { useState } from 'react';

import type { ItemSummary } from '../../budget/itemList';
import { useChooseOtherCategory } from '../../components/categories/useChooseOtherCategory';
import { Button, LinkButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/layout';
import type { RowPosition } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { ItemList } from '../../components/items/ItemList';
import { ItemRow } from '../../components/items/ItemRow';
import { useRootSelector } from '../../hooks/store';
import { useCategory } from '../../hooks/useCategory';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSummariesByCategory } from '../../store/selectors/items';
import { itemsMoved } from '../../store/slices/itemsSlice';
import type { ScreenProps } from '../../types/routes';

/** A category's items, of which several can be ticked and moved at once. */
export function CategoryItemsScreen({ route, navigation }: ScreenProps<'CategoryItems'>) {
  const { t } = useTranslation();
  const undoable = useUndoable();
  const category = useCategory(route.params.categoryId);
  const chooseOther = useChooseOtherCategory(category.id);
  const summaries = useRootSelector(selectSummariesByCategory).get(category.id) ?? [];
  const [ticks, setTicks] = useState<ReadonlySet<string>>(new Set());
  const allIds = summaries.map(({ item }) => item.id);
  const itemIds = allIds.filter((id) => ticks.has(id));
  const count = itemIds.length;
  const areAllTicked = count === allIds.length;

  async function move() {
    const target = await chooseOther(t('categories.moveTo'));
    if (target)
      undoable(
        itemsMoved({ itemIds, categoryId: target.id }),
        t('categories.moved', { count, name: target.name }),
      );
  }

  function renderRow(summary: ItemSummary, position: RowPosition) {
    const { id, name } = summary.item;
    const isTicked = ticks.has(id);
    const toggle = () =>
      setTicks(new Set(isTicked ? itemIds.filter((other) => other !== id) : [...itemIds, id]));
    return (
      <ItemRow
        summary={summary}
        position={position}
        checkbox={{ label: name, isChecked: isTicked, onChange: toggle }}
        onPress={count > 0 ? toggle : () => navigation.navigate('ItemEditor', { itemId: id })}
      />
    );
  }

  const header = (
    <Column>
      <Note>{t('categories.tickToMove')}</Note>
      <LinkButton
        icon="checkmark-done"
        label={t(areAllTicked ? 'categories.tickNone' : 'categories.tickAll')}
        testID="tick-all"
        onPress={() => setTicks(new Set(areAllTicked ? [] : allIds))}
      />
    </Column>
  );

  return (
    <StackedScreen
      title={category.name}
      footer={
        count > 0 && (
          <Button label={t('categories.move', { count })} testID="move-items" onPress={move} />
        )
      }
    >
      <ItemList
        summaries={summaries}
        header={summaries.length > 0 ? header : undefined}
        empty={
          <EmptyState
            icon={category.icon}
            title={t('categories.empty.title')}
            message={t('categories.empty.message')}
          />
        }
        renderRow={renderRow}
      />
    </StackedScreen>
  );
}
