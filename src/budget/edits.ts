import { groupBy } from './collections';
import type { Month } from '../types/calendar';
import type { Entry, RegularEntry } from '../types/entry';

/** The user's overrides and tombstones. */
export interface EntryEdits {
  all: readonly RegularEntry[];
  of(itemId: string, month: Month): readonly RegularEntry[] | undefined;
}

export function indexEdits(stored: readonly Entry[]): EntryEdits {
  const all = stored.filter((entry) => entry.kind === 'regular');
  const months = Array.from(groupBy(all, (edit) => edit.month));
  const index = new Map(
    months.map(([month, edits]) => [month, groupBy(edits, (edit) => edit.itemId)]),
  );
  return { all, of: (itemId, month) => index.get(month)?.get(itemId) };
}

export const NO_EDITS = indexEdits([]);
