import { mapRows } from './rows';
import { assignAllPayments } from '../budget/edits/values';
import { DEFAULT_SPLIT } from '../constants/defaults';
import type { Household } from '../types/household';
import type { RecurringItem } from '../types/item';

const hasSameTables = (state: Household, previous: Household, tables: (keyof Household)[]) =>
  tables.every((table) => state[table] === previous[table]);

/** Gives the first person every item, also a scenario's own, that names a missing person. */
export function repairPersonReferences<Root extends Household>(state: Root, previous: Root): Root {
  const [first] = state.people;
  const isUnchanged = hasSameTables(state, previous, [
    'people',
    'recurringItems',
    'scenarioAdjustments',
  ]);
  if (!first || isUnchanged) return state;

  const personIds = state.people.map(({ id }) => id);
  const repairItem = (item: RecurringItem) =>
    item.payers.every(({ value }) => personIds.includes(value))
      ? item
      : assignAllPayments(item, first.id);

  return {
    ...state,
    recurringItems: mapRows(state.recurringItems, repairItem),
    scenarioAdjustments: mapRows(state.scenarioAdjustments, (adjustment) => {
      const ownItem = adjustment.ownItem && repairItem(adjustment.ownItem);
      return ownItem === adjustment.ownItem ? adjustment : { ...adjustment, ownItem };
    }),
  };
}

/** Removes every adjustment that names a missing scenario or item. */
export function repairScenarioReferences<Root extends Household>(state: Root, previous: Root) {
  if (hasSameTables(state, previous, ['scenarios', 'recurringItems', 'scenarioAdjustments'])) {
    return state;
  }
  const scenarioIds = new Set(state.scenarios.map(({ id }) => id));
  const itemIds = new Set(state.recurringItems.map(({ id }) => id));
  const valid = state.scenarioAdjustments.filter(
    ({ scenarioId, itemId }) => scenarioIds.has(scenarioId) && (!itemId || itemIds.has(itemId)),
  );
  return valid.length < state.scenarioAdjustments.length
    ? { ...state, scenarioAdjustments: valid }
    : state;
}

/** Fair Split belongs to one couple, so it starts over when a person is removed or added. */
export function resetSplitForNewCouple<Root extends Household>(state: Root, previous: Root): Root {
  if (state.people.length === previous.people.length) return state;
  return { ...state, splitSettings: DEFAULT_SPLIT, settlements: [] };
}
