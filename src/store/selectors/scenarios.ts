import { weakMapMemoize } from '@reduxjs/toolkit';

import { calculateKeyFigures } from '../../budget/analytics';
import type { Ledger } from '../../budget/month';
import { listMonthTotals } from '../../budget/monthSeries';
import { createScenarioLedger } from '../../budget/scenario';
import type { Month } from '../../types/calendar';
import type { RootState } from '../rootReducer';
import { selectThisMonth } from './household';
import { selectLedger } from './months';

export const SCENARIO_MONTH_COUNT = 12;

export const selectScenarios = (state: RootState) => state.scenarios;
export const selectAdjustments = (state: RootState) => state.scenarioAdjustments;

export const selectScenario = (state: RootState, scenarioId: string | undefined) =>
  state.scenarios.find(({ id }) => id === scenarioId);

const getScenarioLedger = weakMapMemoize(createScenarioLedger);

const getMonthTotals = weakMapMemoize((ledger: Ledger, firstMonth: Month) =>
  listMonthTotals(ledger, { firstMonth, monthCount: SCENARIO_MONTH_COUNT }),
);

/** The totals of the coming months, this one included. Without such a scenario, the real ones. */
export function selectScenarioMonths(state: RootState, scenarioId: string | undefined) {
  const scenario = selectScenario(state, scenarioId);
  const real = selectLedger(state);
  const ledger = scenario ? getScenarioLedger(real, scenario, state.scenarioAdjustments) : real;
  return getMonthTotals(ledger, selectThisMonth(state));
}

/** The average Available of the coming months, and its difference from the real average. */
export function selectScenarioOutcome(state: RootState, scenarioId: string) {
  const { availableCents } = calculateKeyFigures(selectScenarioMonths(state, scenarioId));
  const real = calculateKeyFigures(selectScenarioMonths(state, undefined));
  return { availableCents, differenceCents: availableCents - real.availableCents };
}
