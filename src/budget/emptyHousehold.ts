import type { Household } from '../types/household';

/** Returns true if `household` has no item, scenario, second person or custom category. */
export function isEmptyHousehold({ recurringItems, scenarios, people, categories }: Household) {
  return (
    recurringItems.length === 0 &&
    scenarios.length === 0 &&
    people.length === 1 &&
    categories.every(({ nameKey }) => nameKey !== undefined)
  );
}
