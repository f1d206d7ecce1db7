import { useState } from 'react';

import { useRootSelector } from './store';
import type { ItemFilter } from '../budget/itemList';

export const NO_FILTER: ItemFilter = { search: '' };

const existing = (rows: readonly { id: string }[], wanted: string | undefined) =>
  rows.find(({ id }) => id === wanted)?.id;

/** A filter on a category or person lapses when that is deleted, and returns with an undo. */
export function useItemFilter() {
  const [chosen, setChosen] = useState(NO_FILTER);
  const categoryId = useRootSelector((state) => existing(state.categories, chosen.categoryId));
  const personId = useRootSelector((state) => existing(state.people, chosen.personId));
  const filter: ItemFilter = { ...chosen, categoryId, personId };
  return [filter, setChosen] as const;
}
