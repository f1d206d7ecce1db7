import { useCallback, useState } from 'react';

import { useRootSelector } from './store';
import type { ItemFilter } from '../budget/itemList';
import { selectCategories } from '../store/selectors/categories';
import { selectPeople } from '../store/selectors/household';
import { selectUsedFrequencies } from '../store/selectors/items';

const NO_FILTER: ItemFilter = { search: '' };

const findId = (rows: readonly { id: string }[], expectedId: string | undefined) =>
  rows.find(({ id }) => id === expectedId)?.id;

/** A filter value is ignored while its chip does not offer it, and applies again after an undo. */
export function useItemFilter() {
  const [chosen, setChosen] = useState(NO_FILTER);
  const categories = useRootSelector(selectCategories);
  const people = useRootSelector(selectPeople);
  const frequencies = useRootSelector(selectUsedFrequencies);
  const filter: ItemFilter = {
    ...chosen,
    categoryId: findId(categories, chosen.categoryId),
    personId: people.length > 1 ? findId(people, chosen.personId) : undefined,
    interval: frequencies.find((frequency) => frequency === chosen.interval),
  };
  const changeFilter = useCallback(
    (changes: Partial<ItemFilter>) => setChosen((previous) => ({ ...previous, ...changes })),
    [],
  );
  return { filter, changeFilter, clearFilter: () => setChosen(NO_FILTER) };
}
