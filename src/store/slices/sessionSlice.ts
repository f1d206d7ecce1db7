import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';

import type { LimitName } from '../../constants/limits';
import type { OperationErrorCode } from '../../services/OperationError';
import type { SaveStatus } from '../../services/storage/saver';
import type { Day } from '../../types/calendar';

/** State that lasts only while the app runs. It is never stored. */
interface Session {
  today: Day;
  /** The payments ticked today. Lists keep their rows in place. */
  tickedPaymentIds: string[];
  saveStatus: SaveStatus;
  /** True from a stored import or restore until the user has been told of it. */
  hasUnannouncedRestore: boolean;
  /** The limit for which a change was discarded, until the user has been told of it. */
  exceededLimit?: LimitName;
  /** The file name of the latest daily backup. Lists of backups reload when it changes. */
  dailyBackupName?: string;
  dailyBackupError?: OperationErrorCode;
  /** True once this process has scheduled the whole reminder plan. */
  areRemindersScheduled?: boolean;
}

const initialState: Session = {
  today: '',
  tickedPaymentIds: [],
  saveStatus: 'saved',
  hasUnannouncedRestore: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    dayBegan(session, { payload }: PayloadAction<Day>) {
      if (payload === session.today) return;
      session.today = payload;
      session.tickedPaymentIds = [];
    },
    paymentTicked: {
      // The item is saved next, and the selectors then run once for both actions.
      prepare: prepareAutoBatched<string>(),
      reducer(session, { payload }: PayloadAction<string>) {
        session.tickedPaymentIds.push(payload);
      },
    },
    saveStatusChanged(session, { payload }: PayloadAction<SaveStatus>) {
      session.saveStatus = payload;
    },
    restoreCompleted(session) {
      session.hasUnannouncedRestore = true;
    },
    restoreAnnounced(session) {
      session.hasUnannouncedRestore = false;
    },
    exceededLimitAnnounced(session) {
      session.exceededLimit = undefined;
    },
    remindersScheduled(session) {
      session.areRemindersScheduled = true;
    },
    dailyBackupEnded(
      session,
      { payload }: PayloadAction<{ name?: string; errorCode?: OperationErrorCode }>,
    ) {
      session.dailyBackupName = payload.name;
      session.dailyBackupError = payload.errorCode;
    },
  },
});

export const {
  dayBegan,
  paymentTicked,
  saveStatusChanged,
  restoreCompleted,
  restoreAnnounced,
  remindersScheduled,
  exceededLimitAnnounced,
  dailyBackupEnded,
} = sessionSlice.actions;
