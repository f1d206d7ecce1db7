import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDay, monthOf } from '../../budget/calendar';
import { DEFAULT_SETTINGS } from '../../constants/defaults';
import type { Settings } from '../../types/settings';
import { itemsSaved } from '../events';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(itemsSaved, (settings, { payload }) => {
      const [item] = payload.items;
      if (item) settings.firstMonth ??= monthOf(localDay(new Date(item.createdAt)));
    }),
});

export const { settingsChanged } = settingsSlice.actions;
