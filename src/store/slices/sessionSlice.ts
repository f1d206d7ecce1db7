import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SaveStatus } from '../../services/storage/saver';
import type { Day } from '../../types/calendar';

/** What holds only while the app runs. It is never stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { today: '', saveStatus: 'saved' as SaveStatus, hasAutoBackupFailed: false },
  reducers: {
    dayBegan(session, { payload }: PayloadAction<Day>) {
      session.today = payload;
    },
    saveStatusChanged(session, { payload }: PayloadAction<SaveStatus>) {
      session.saveStatus = payload;
    },
    autoBackupEnded(session, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      session.hasAutoBackupFailed = payload.hasFailed;
    },
  },
});

export const { dayBegan, saveStatusChanged, autoBackupEnded } = sessionSlice.actions;
