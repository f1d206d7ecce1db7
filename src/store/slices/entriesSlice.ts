import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SettlementEntry } from '../../types/entry';
import { monthsSettled, personRemoved } from '../events';
import { putRows } from '../rows';

export const entriesSlice = createSlice({
  name: 'entries',
  initialState: [] as SettlementEntry[],
  reducers: {
    entryEdited: (entries, { payload }: PayloadAction<SettlementEntry>) =>
      putRows(entries, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(monthsSettled, (entries, { payload }) =>
        putRows(entries, ...payload.booked.map(({ entry }) => entry)),
      )
      .addCase(personRemoved, () => []),
});

export const { entryEdited } = entriesSlice.actions;
