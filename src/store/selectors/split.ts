import { ascending, indexById } from '../../budget/collections';
import { type Couple, splitMonth } from '../../budget/split';
import type { Month } from '../../types/calendar';
import type { SettlementEntry } from '../../types/entry';
import type { Settlement } from '../../types/split';
import type { RootState } from '../rootReducer';
import { createSelector } from './createSelector';
import { selectPeople, selectProOwned } from './household';
import { selectMonthBooker } from './months';

export const selectSplitSettings = (state: RootState) => state.splitSettings;

/** The two who split their costs. Fair Split is on for as long as there are two, and Pro. */
export const selectCouple = createSelector(
  [selectPeople, selectProOwned],
  ([first, second], proOwned): Couple | undefined =>
    proOwned && first && second ? [first, second] : undefined,
);

export const selectSplitter = createSelector(
  [selectMonthBooker, selectCouple, selectSplitSettings],
  (book, couple, settings) =>
    couple && ((month: Month) => splitMonth(book(month), couple, settings)),
);

export interface BookedSettlement {
  settlement: Settlement;
  entry: SettlementEntry;
}

/** Newest first, deleted ones included. */
export const selectBookedSettlements = createSelector(
  [(state: RootState) => state.settlements, (state: RootState) => state.entries],
  (settlements, entries): BookedSettlement[] => {
    const byId = indexById(entries.filter((entry) => entry.kind === 'settlement'));
    return settlements
      .flatMap((settlement) => {
        const entry = byId.get(settlement.entryId);
        return entry ? [{ settlement, entry }] : [];
      })
      .sort((a, b) => ascending(b.settlement.month, a.settlement.month));
  },
);
