import { weakMapMemoize } from '@reduxjs/toolkit';

import { scenarioLedger } from '../../budget/scenario';
import type { RootState } from '../rootReducer';
import { selectLedger } from './months';

export const selectScenarios = (state: RootState) => state.scenarios;
export const selectAdjustments = (state: RootState) => state.scenarioAdjustments;

export const selectScenario = (state: RootState, scenarioId: string | undefined) =>
  state.scenarios.find(({ id }) => id === scenarioId);

const ledgerOf = weakMapMemoize(scenarioLedger);

/** A scenario's ledger, or the real one where there is no such scenario. */
export function selectScenarioLedger(state: RootState, scenarioId: string | undefined) {
  const scenario = selectScenario(state, scenarioId);
  const real = selectLedger(state);
  return scenario ? ledgerOf(real, scenario, state.scenarioAdjustments) : real;
}
