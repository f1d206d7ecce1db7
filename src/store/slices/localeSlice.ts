import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { UNKNOWN_LOCALE } from '../../i18n/region';
import type { DeviceLocale } from '../../types/locale';

/** The device's language and region. They are read from the system and never stored. */
export const localeSlice = createSlice({
  name: 'locale',
  initialState: UNKNOWN_LOCALE,
  reducers: {
    localeDetected(locale, { payload }: PayloadAction<DeviceLocale>) {
      Object.assign(locale, payload);
    },
  },
});

export const { localeDetected } = localeSlice.actions;
