import type { AppThunk } from '..';
import { encodeBackup } from '../../services/backup/backupFile';
import {
  type DeviceBackup,
  listBackups,
  makeDueBackup,
  makeManualBackup,
  offerToCloud,
} from '../../services/backup/deviceBackups';
import { pickHousehold, pickStored, selectToday } from '../selectors/household';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { autoBackupEnded } from '../slices/sessionSlice';

export const exportHousehold =
  (passphrase?: string): AppThunk<Promise<void>> =>
  async (_, getState, { crypto, files }) => {
    const state = getState();
    const name = `monthroom-${selectToday(state)}${passphrase === undefined ? '' : '-encrypted'}.json`;
    await files.share(name, await encodeBackup(crypto, pickHousehold(state), passphrase));
  };

/** The device copy comes first, since the share sheet never says whether it saved. */
export const backUpNow =
  (passphrase: string): AppThunk<Promise<'onDevice' | 'offered' | 'cloudUnavailable'>> =>
  async (dispatch, getState, services) => {
    const backup = await makeManualBackup(services, pickHousehold(getState()), passphrase);
    dispatch(deviceSettingsChanged({ lastBackupAt: backup.madeAt }));
    if (getState().device.backupTarget === 'device') return 'onDevice';
    return (await offerToCloud(services, backup.name)) ? 'offered' : 'cloudUnavailable';
  };

/**
 * Makes today's automatic backup if it is due. Returns the newest automatic one if the app has not
 * seen it before, be it this one or one from the background.
 */
export const catchUpOnBackups =
  (): AppThunk<Promise<DeviceBackup | undefined>> => async (dispatch, getState, services) => {
    if (!getState().device.autoBackup) return undefined;
    try {
      await makeDueBackup(services, pickStored(getState()));
      dispatch(autoBackupEnded({ hasFailed: false }));
      const [newest] = await listBackups(services);
      const { lastBackupAt = '' } = getState().device;
      if (newest?.kind !== 'automatic' || newest.madeAt <= lastBackupAt) return undefined;
      dispatch(deviceSettingsChanged({ lastBackupAt: newest.madeAt }));
      return newest;
    } catch {
      dispatch(autoBackupEnded({ hasFailed: true }));
      return undefined;
    }
  };

export const startAutoBackups =
  (secret: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { passphrase }) => {
    await passphrase.set(secret);
    dispatch(deviceSettingsChanged({ autoBackup: true }));
  };

/** Gives the system the task and the passphrase for exactly as long as automatic backups are on. */
export const alignBackupSchedule =
  (): AppThunk<Promise<void>> =>
  async (_, getState, { backupSchedule, passphrase }) => {
    const { autoBackup } = getState().device;
    // Each launch tries again, and makes a due backup without the scheduler.
    await Promise.allSettled(
      autoBackup ? [backupSchedule.start()] : [backupSchedule.stop(), passphrase.clear()],
    );
  };
