import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Day } from '../../types/calendar';

/** What holds only while the app runs. It is never stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { today: '', isSaved: true, hasAutoBackupFailed: false },
  reducers: {
    dayBegan(session, { payload }: PayloadAction<Day>) {
      session.today = payload;
    },
    saveEnded(session, { payload }: PayloadAction<{ isSaved: boolean }>) {
      session.isSaved = payload.isSaved;
    },
    autoBackupEnded(session, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      session.hasAutoBackupFailed = payload.hasFailed;
    },
  },
});

export const { dayBegan, saveEnded, autoBackupEnded } = sessionSlice.actions;
