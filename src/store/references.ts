import { hasSameTables, mapAllItems } from './tables';
import { assignAllPayments } from '../budget/edits/values';
import { DEFAULT_SPLIT } from '../constants/defaults';
import type { Household } from '../types/household';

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
  return mapAllItems(state, (item) =>
    item.payers.every(({ value }) => personIds.includes(value))
      ? item
      : assignAllPayments(item, first.id),
  );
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
