import type { TFunction } from 'i18next';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type Frequency, ITEM_STATUSES, type ItemFilter } from '../../budget/itemList';
import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';
import { selectPeople } from '../../store/selectors/household';
import { selectUsedFrequencies } from '../../store/selectors/items';
import { ITEM_KINDS } from '../../types/item';
import { colouredOption } from '../categories/colouredOption';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/layout';
import { SearchField } from '../common/SearchField';
import { type Option, useOptionPicker } from '../common/useOptionPicker';

interface Props {
  filter: ItemFilter;
  onChange(changes: Partial<ItemFilter>): void;
}

const FACETS = ['kind', 'categoryId', 'interval', 'personId', 'status'] as const;
type Facet = (typeof FACETS)[number];

function formatFrequency(t: TFunction, frequency: Frequency): string {
  switch (frequency) {
    case 'weekly':
      return t('common.every.week', { count: 1 });
    case 'twoWeekly':
      return t('common.every.week', { count: 2 });
    case 'fourWeekly':
      return t('common.every.week', { count: 4 });
    case 'twiceAMonth':
      return t('schedule.twiceAMonth');
    default:
      return t(`common.interval.${frequency}`);
  }
}

export function ItemFilters({ filter: { search, ...facetValues }, onChange }: Props) {
  const { t } = useTranslation();
  const setSearch = (text: string) => onChange({ search: text });
  return (
    <Column $gap="xs">
      <SearchField
        label={t('items.search')}
        value={search}
        trailing={
          search !== '' && (
            <IconButton
              icon="close-circle"
              label={t('items.clearSearch')}
              tone="secondary"
              onPress={() => setSearch('')}
            />
          )
        }
        testID="item-search"
        onChangeText={setSearch}
      />
      <FacetChips {...facetValues} onChange={onChange} />
    </Column>
  );
}

type FacetChipsProps = Pick<ItemFilter, Facet> & Pick<Props, 'onChange'>;

const FacetChips = memo(function FacetChips({ onChange, ...filter }: FacetChipsProps) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const categories = useRootSelector(selectCategories);
  const people = useRootSelector(selectPeople);
  const frequencies = useRootSelector(selectUsedFrequencies);
  const facets = FACETS.filter((facet) => facet !== 'personId' || people.length > 1);

  const options: Record<Facet, Option<string>[]> = {
    kind: ITEM_KINDS.map((value) => ({ value, label: t(`common.kinds.${value}`) })),
    categoryId: categories.map(colouredOption),
    interval: frequencies.map((value) => ({ value, label: formatFrequency(t, value) })),
    personId: people.map(colouredOption),
    status: ITEM_STATUSES.map((value) => ({ value, label: t(`items.status.${value}`) })),
  };

  async function pickFacetValue(facet: Facet) {
    const all = { value: '', label: t('items.all') };
    const value = await pickOption(
      t(`items.facet.${facet}`),
      [all, ...options[facet]],
      filter[facet] ?? '',
    );
    if (value !== undefined) onChange({ [facet]: value || undefined });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.fullWidth}
      contentContainerStyle={styles.chips}
    >
      {facets.map((facet) => {
        const name = t(`items.facet.${facet}`);
        const chosen = options[facet].find(({ value }) => value === filter[facet]);
        return (
          <Chip
            key={facet}
            label={chosen?.label ?? name}
            aria-label={`${name}: ${chosen?.label ?? t('items.all')}`}
            isOn={!!chosen}
            icon="chevron-down"
            testID={`filter-${facet}`}
            onPress={() => pickFacetValue(facet)}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -space.md },
  chips: { paddingHorizontal: space.md, gap: space.sm },
});
