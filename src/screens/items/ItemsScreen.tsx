import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterItems, ITEM_SORTS, type ItemSort, sortItems } from '../../budget/itemList';
import { Button, LinkButton } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { useOptionPicker } from '../../components/common/useOptionPicker';
import { DeletableItemRow } from '../../components/items/DeletableItemRow';
import { ItemFilters } from '../../components/items/ItemFilters';
import { ItemList } from '../../components/items/ItemList';
import { useRootSelector } from '../../hooks/store';
import { NO_FILTER, useItemFilter } from '../../hooks/useItemFilter';
import { useNewItemDefaults } from '../../hooks/useNewItemDefaults';
import { selectItemSummaries } from '../../store/selectors/items';

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const all = useRootSelector(selectItemSummaries);
  const [filter, setFilter] = useItemFilter();
  const [sort, setSort] = useState<ItemSort>('amount');
  const sorted = useMemo(() => sortItems(all, sort), [all, sort]);
  const shown = filterItems(sorted, filter);
  useNewItemDefaults({ kind: filter.kind });

  async function chooseSort() {
    const options = ITEM_SORTS.map((value) => ({ value, label: t(`items.sorts.${value}`) }));
    setSort((await pickOption(t('items.sort'), options, sort)) ?? sort);
  }

  const setUp = () => navigation.navigate('QuickSetup');
  const empty =
    all.length === 0 ? (
      <EmptyState icon="list" title={t('items.empty.title')} message={t('items.empty.message')}>
        <Button label={t('setup.title')} onPress={setUp} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        title={t('items.noMatch.title')}
        message={t('items.noMatch.message')}
      >
        <Button label={t('items.showAll')} kind="secondary" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );

  return (
    <Screen
      title={t('common.tabs.Items')}
      right={
        all.length > 0 && (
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
        summaries={shown}
        header={all.length > 0 ? <ItemFilters filter={filter} onChange={setFilter} /> : undefined}
        footer={
          shown.length > 0 ? (
            <LinkButton
              icon="flash-outline"
              label={t('setup.title')}
              testID="items-setup"
              onPress={setUp}
            />
          ) : undefined
        }
        empty={empty}
        renderRow={(summary) => <DeletableItemRow summary={summary} />}
      />
    </Screen>
  );
}
