import type { AppThunk } from '..';
import { saveBackupToFolder } from './backups';
import { createAutomaticBackup, ensureDailyBackup } from '../../services/backup/automaticBackups';
import type { DeviceBackup } from '../../services/backup/deviceBackups';
import { getDestinationFolder } from '../../services/backup/externalFolder';
import { getErrorCode, withErrorCode } from '../../services/OperationError';
import { pickStored } from '../selectors/household';
import { dailyBackupCopied, deviceSettingsChanged } from '../slices/deviceSlice';
import { dailyBackupEnded } from '../slices/sessionSlice';

/**
 * Ensures that today's backup exists, also in the destination folder, and returns it. It never
 * rejects: an error is recorded in `session.dailyBackupError`.
 */
export const runDailyBackup =
  (): AppThunk<Promise<DeviceBackup | undefined>> => async (dispatch, getState, services) => {
    let backup: DeviceBackup | undefined;
    try {
      backup = await ensureDailyBackup(services, pickStored(getState()));
      const location = getDestinationFolder(getState().device);
      if (backup && location && location.dailyBackupName !== backup.name) {
        await dispatch(saveBackupToFolder(backup, location));
        dispatch(dailyBackupCopied({ uri: location.uri, name: backup.name }));
      }
      dispatch(dailyBackupEnded({ name: backup?.name }));
    } catch (error) {
      dispatch(dailyBackupEnded({ name: backup?.name, errorCode: getErrorCode(error) }));
    }
    return backup;
  };

/**
 * Switches daily backups on, or changes their passphrase. It creates a backup first, so that the
 * newest one always opens with the stored passphrase.
 */
export const setDailyBackupPassphrase =
  (passphrase: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    await services.backupQueue(async () => {
      await createAutomaticBackup(services, pickStored(getState()), passphrase);
      await withErrorCode('passphraseNotStored', () => services.passphrase.set(passphrase));
    });
    dispatch(deviceSettingsChanged({ autoBackup: true }));
    await dispatch(runDailyBackup());
  };

/** Keeps the background task and the stored passphrase only while daily backups are on. */
export const syncBackupSchedule =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { backupSchedule, passphrase }) => {
    const { autoBackup } = getState().device;
    // Errors are ignored: each launch retries, and creates a due backup without the scheduler.
    await Promise.allSettled(
      autoBackup ? [backupSchedule.start()] : [backupSchedule.stop(), passphrase.clear()],
    );
  };
