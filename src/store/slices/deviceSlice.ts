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
    dailyBackupCopied({ backupFolder }, { payload }: PayloadAction<{ uri: string; name: string }>) {
      if (backupFolder?.uri === payload.uri) backupFolder.dailyBackupName = payload.name;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(proRefunded, (device) => {
      device.proOwned = false;
      device.autoBackup = false;
    }),
});

export const { deviceSettingsChanged, dailyBackupCopied } = deviceSlice.actions;
