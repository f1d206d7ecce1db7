import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SettlementRecord } from '../../types/split';

export const settlementsSlice = createSlice({
  name: 'settlements',
  initialState: [] as SettlementRecord[],
  reducers: {
    settlementSaved(records, { payload }: PayloadAction<SettlementRecord>) {
      const index = records.findIndex(({ month }) => month === payload.month);
      records[index < 0 ? records.length : index] = payload;
    },
  },
});

export const { settlementSaved } = settlementsSlice.actions;
