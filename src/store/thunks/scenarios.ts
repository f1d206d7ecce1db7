import type { AppThunk } from '..';
import type { Scenario } from '../../types/scenario';
import { scenarioCreated } from '../events';

/** Creates a scenario from today's items, from nothing, or as a copy. Returns its id. */
export const createScenario =
  (name: string, base: 'real' | 'blank' | Scenario): AppThunk<string> =>
  (dispatch, getState, { newId, clock }) => {
    const common = { id: newId(), name, createdAt: clock.now().toISOString() };
    const scenario: Scenario =
      typeof base === 'string'
        ? { ...common, baseType: base, includesRealItems: base === 'real' }
        : { ...base, ...common, baseType: 'copy', sourceScenarioId: base.id };
    const adjustments = getState()
      .scenarioAdjustments.filter(({ scenarioId }) => scenarioId === scenario.sourceScenarioId)
      .map((source) => ({
        ...source,
        id: newId(),
        scenarioId: scenario.id,
        ownItem: source.ownItem && { ...source.ownItem, id: newId() },
      }));
    dispatch(scenarioCreated({ scenario, adjustments }));
    return scenario.id;
  };
