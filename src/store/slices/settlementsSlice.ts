import { createSlice } from '@reduxjs/toolkit';

import type { Settlement } from '../../types/split';
import { monthsSettled, personRemoved } from '../events';
import { putRows } from '../rows';

export const settlementsSlice = createSlice({
  name: 'settlements',
  initialState: [] as Settlement[],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(monthsSettled, (rows, { payload }) =>
        putRows(rows, ...payload.booked.map(({ settlement }) => settlement)),
      )
      .addCase(personRemoved, () => []),
});
