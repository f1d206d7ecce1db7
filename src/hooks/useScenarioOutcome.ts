import { shallowEqual } from 'react-redux';

import { useFormat, useRootSelector, useThisMonth } from './store';
import { shiftMonth } from '../budget/calendar';
import { SCENARIO_MONTH_COUNT, selectScenarioOutcome } from '../store/selectors/scenarios';

export const useScenarioOutcome = (scenarioId: string) =>
  useRootSelector((state) => selectScenarioOutcome(state, scenarioId), shallowEqual);

/** Names the months that a scenario's outcome covers. */
export function useOutcomeSpan(): string {
  const thisMonth = useThisMonth();
  return useFormat().span(thisMonth, shiftMonth(thisMonth, SCENARIO_MONTH_COUNT - 1));
}
