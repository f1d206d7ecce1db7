import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Scenario } from '../../types/scenario';
import { scenarioCreated, scenarioDeleted } from '../events';
import { putRows, withoutRows } from '../rows';

export const scenariosSlice = createSlice({
  name: 'scenarios',
  initialState: [] as Scenario[],
  reducers: {
    scenarioSaved: (scenarios, { payload }: PayloadAction<Scenario>) => putRows(scenarios, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(scenarioCreated, (scenarios, { payload }) => putRows(scenarios, payload.scenario))
      .addCase(scenarioDeleted, (scenarios, { payload }) =>
        withoutRows(scenarios, 'id', [payload.scenarioId]),
      ),
});

export const { scenarioSaved } = scenariosSlice.actions;
