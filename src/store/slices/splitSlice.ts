import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SPLIT } from '../../constants/defaults';
import type { SplitSettings } from '../../types/split';
import { monthsSettled, personRemoved, proRefunded } from '../events';

export const splitSlice = createSlice({
  name: 'split',
  initialState: DEFAULT_SPLIT,
  reducers: {
    splitChanged(split, { payload }: PayloadAction<Partial<Omit<SplitSettings, 'openMonth'>>>) {
      Object.assign(split, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(monthsSettled, (split, { payload }) => {
        split.openMonth = payload.openMonth;
      })
      // Either one switches the split off, and the months that then pass are never settled.
      .addMatcher(isAnyOf(personRemoved, proRefunded), (split) => {
        delete split.openMonth;
      }),
});

export const { splitChanged } = splitSlice.actions;
