import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_DEVICE_SETTINGS } from '../../constants/defaults';
import type { DeviceSettings } from '../../types/device';
import { proRefunded } from '../events';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: DEFAULT_DEVICE_SETTINGS,
  reducers: {
    deviceSettingsChanged(device, { payload }: PayloadAction<Partial<DeviceSettings>>) {
      Object.assign(device, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(proRefunded, (device) => {
      device.proOwned = false;
      device.autoBackup = false;
    }),
});

export const { deviceSettingsChanged } = deviceSlice.actions;
