import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackupSchedule } from '../src/services/files';

const TASK = 'daily-backup';
/** The system runs it later than asked, so asking more often than daily leaves fewer days out. */
const INTERVAL_MINUTES = 6 * 60;

export function defineBackupTask(backUp: () => Promise<void>): void {
  defineTask(TASK, () =>
    backUp().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backupSchedule: BackupSchedule = {
  start: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK),
};
