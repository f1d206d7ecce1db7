import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { FlatList } from 'react-native';

import { filterItems } from '../../budget/itemList';
import { Button, LinkButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { useOptionPicker } from '../../components/common/useOptionPicker';
import { DeletableItemRow } from '../../components/items/DeletableItemRow';
import { ItemFilters } from '../../components/items/ItemFilters';
import { ItemList, type ItemListLine } from '../../components/items/ItemList';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useItemFilter } from '../../hooks/useItemFilter';
import { useNewItemDefaults } from '../../hooks/useNewItemDefaults';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';
import { selectItemSort, selectSortedSummaries } from '../../store/selectors/items';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { ITEM_SORTS } from '../../types/item';

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const pickOption = useOptionPicker();
  const listRef = useRef<FlatList<ItemListLine>>(null);
  const sort = useRootSelector(selectItemSort);
  const summaries = useRootSelector(selectSortedSummaries);
  const categories = useRootSelector(selectCategories);
  const { filter, changeFilter, clearFilter } = useItemFilter();
  const matches = filterItems(summaries, filter, categories);
  const hasItems = summaries.length > 0;
  const hiddenCount = summaries.length - matches.length;
  useNewItemDefaults({ kind: filter.kind });

  async function chooseSort() {
    const options = ITEM_SORTS.map((value) => ({ value, label: t(`items.sorts.${value}`) }));
    const itemSort = await pickOption(t('items.sort'), options, sort);
    if (!itemSort) return;
    dispatch(deviceSettingsChanged({ itemSort }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const openQuickSetup = () => navigation.navigate('QuickSetup');

  const empty = hasItems ? (
    <EmptyState icon="search" title={t('items.noMatch.title')} message={t('items.noMatch.message')}>
      <Button label={t('items.showAll')} kind="secondary" onPress={clearFilter} />
    </EmptyState>
  ) : (
    <EmptyState icon="list" title={t('items.empty.title')} message={t('items.empty.message')}>
      <Button label={t('setup.title')} onPress={openQuickSetup} />
    </EmptyState>
  );

  const footer =
    hiddenCount > 0 ? (
      <LinkButton
        icon="eye-outline"
        label={t('items.hidden', { count: hiddenCount })}
        testID="items-hidden"
        onPress={clearFilter}
      />
    ) : (
      <LinkButton
        icon="flash-outline"
        label={t('setup.title')}
        testID="items-setup"
        onPress={openQuickSetup}
      />
    );

  return (
    <Screen
      title={t('common.tabs.Items')}
      right={
        hasItems && (
          <IconButton
            icon="swap-vertical"
            label={t('items.sort')}
            testID="item-sort"
            onPress={chooseSort}
          />
        )
      }
    >
      <ItemList
        ref={listRef}
        summaries={matches}
        header={hasItems ? <ItemFilters filter={filter} onChange={changeFilter} /> : undefined}
        footer={matches.length > 0 ? footer : undefined}
        empty={empty}
        renderRow={(summary, position) => (
          <DeletableItemRow summary={summary} position={position} />
        )}
      />
    </Screen>
  );
}
