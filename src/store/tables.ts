import { mapRows } from './rows';
import type { Household } from '../types/household';
import type { RecurringItem } from '../types/item';

export const hasSameTables = <Root>(state: Root, previous: Root, tables: readonly (keyof Root)[]) =>
  tables.every((table) => state[table] === previous[table]);

/** Applies `mapItem` to the real items and to the scenarios' own. */
export function mapAllItems<Root extends Pick<Household, 'recurringItems' | 'scenarioAdjustments'>>(
  state: Root,
  mapItem: (item: RecurringItem) => RecurringItem,
): Root {
  return {
    ...state,
    recurringItems: mapRows(state.recurringItems, mapItem),
    scenarioAdjustments: mapRows(state.scenarioAdjustments, (adjustment) => {
      const ownItem = adjustment.ownItem && mapItem(adjustment.ownItem);
      return ownItem === adjustment.ownItem ? adjustment : { ...adjustment, ownItem };
    }),
  };
}
