import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Scenario } from '../../types/scenario';
import { scenarioCreated, scenarioDeleted } from '../events';
import { mapRows, putRows, withoutRows } from '../rows';

export const scenariosSlice = createSlice({
  name: 'scenarios',
  initialState: [] as Scenario[],
  reducers: {
    scenarioRenamed: (
      scenarios,
      { payload: { scenarioId, name } }: PayloadAction<{ scenarioId: string; name: string }>,
    ) => mapRows(scenarios, (row) => (row.id === scenarioId ? { ...row, name } : row)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(scenarioCreated, (scenarios, { payload }) => putRows(scenarios, payload.scenario))
      .addCase(scenarioDeleted, (scenarios, { payload }) =>
        withoutRows(scenarios, 'id', [payload.scenarioId]),
      ),
});

export const { scenarioRenamed } = scenariosSlice.actions;
