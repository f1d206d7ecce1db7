import { createSelector } from './createSelector';
import { selectDevice, selectItems, selectToday } from './household';
import { getBackupReminder } from '../../budget/backupReminder';
import type { RootState } from '../rootReducer';

export const selectBackupReminder = createSelector(
  [selectItems, selectDevice, selectToday],
  getBackupReminder,
);

export const selectDailyBackupError = ({ device, session }: RootState) =>
  device.autoBackup ? session.dailyBackupError : undefined;
