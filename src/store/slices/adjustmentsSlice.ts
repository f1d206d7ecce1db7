import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScenarioAdjustment } from '../../types/scenario';
import { categoryDeleted, scenarioCreated } from '../events';
import { mapRows, putRows, withoutRows } from '../rows';

export const adjustmentsSlice = createSlice({
  name: 'adjustments',
  initialState: [] as ScenarioAdjustment[],
  reducers: {
    adjustmentSaved(rows, { payload: row }: PayloadAction<ScenarioAdjustment>) {
      const changesNothing = !row.ownItem && row.enabled && row.overrideAmountCents === undefined;
      // A scenario has one adjustment for an item at most.
      const { id } =
        rows.find(
          ({ scenarioId, itemId }) =>
            itemId && itemId === row.itemId && scenarioId === row.scenarioId,
        ) ?? row;
      return changesNothing ? withoutRows(rows, 'id', [id]) : putRows(rows, { ...row, id });
    },
    adjustmentDeleted: (rows, { payload }: PayloadAction<{ id: string }>) =>
      withoutRows(rows, 'id', [payload.id]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(scenarioCreated, (rows, { payload }) => putRows(rows, ...payload.adjustments))
      .addCase(categoryDeleted, (rows, { payload: { categoryId, replacementId } }) =>
        mapRows(rows, (row) =>
          row.ownItem?.categoryId === categoryId
            ? { ...row, ownItem: { ...row.ownItem, categoryId: replacementId } }
            : row,
        ),
      ),
});

export const { adjustmentSaved, adjustmentDeleted } = adjustmentsSlice.actions;
