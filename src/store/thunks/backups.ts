import type { AppThunk } from '..';
import { getLocalDay } from '../../budget/calendar';
import { encodeBackup } from '../../services/backup/backupFile';
import { createBackup, type DeviceBackup, readBackup } from '../../services/backup/deviceBackups';
import { copyBackupToFolder } from '../../services/backup/externalFolder';
import { withErrorCode } from '../../services/OperationError';
import type { Timestamp } from '../../types/calendar';
import type { BackupDestination, FolderLocation } from '../../types/device';
import { pickHousehold, selectToday } from '../selectors/household';
import { deviceSettingsChanged } from '../slices/deviceSlice';

type BackupOutcome = 'onDevice' | 'offered' | 'cloudUnavailable' | 'inFolder' | 'folderUnavailable';

/** Records that a file created at `createdAt` has left the app, unless a newer one already has. */
const recordExternalCopy =
  (createdAt: Timestamp): AppThunk =>
  (dispatch, getState, { clock }) => {
    const { externalCopyAt = '', lastChangedOn = selectToday(getState()) } = getState().device;
    if (externalCopyAt >= createdAt && externalCopyAt < clock.now().toISOString()) return;
    const createdOn = getLocalDay(new Date(createdAt));
    const uncopiedSince =
      createdOn < lastChangedOn && createdOn < selectToday(getState()) ? createdOn : undefined;
    dispatch(deviceSettingsChanged({ externalCopyAt: createdAt, uncopiedSince }));
  };

export const exportHousehold =
  (passphrase?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { clock, crypto, files }) => {
    const state = getState();
    const createdAt = clock.now().toISOString();
    const suffix = passphrase === undefined ? '' : '-encrypted';
    const name = `monthroom-${selectToday(state)}${suffix}.json`;
    const bytes = await encodeBackup(crypto, pickHousehold(state), passphrase, createdAt);
    await withErrorCode('shareFailed', () => files.share(name, bytes));
    dispatch(recordExternalCopy(createdAt));
  };

export const shareBackup =
  (backup: DeviceBackup): AppThunk<Promise<void>> =>
  async (dispatch, _, services) => {
    const bytes = await readBackup(services, backup);
    await withErrorCode('shareFailed', () => services.files.share(backup.name, bytes));
    dispatch(recordExternalCopy(backup.createdAt));
  };

export const saveBackupToFolder =
  (backup: DeviceBackup, location: FolderLocation): AppThunk<Promise<void>> =>
  async (dispatch, _, services) => {
    await copyBackupToFolder(services, backup, location);
    dispatch(recordExternalCopy(backup.createdAt));
  };

/** Copies `backup` to `destination`. It never rejects, because the device copy remains. */
export const deliverBackup =
  (backup: DeviceBackup, destination: BackupDestination): AppThunk<Promise<BackupOutcome>> =>
  async (dispatch, getState, services) => {
    const { backupFolder } = getState().device;
    try {
      if (destination === 'cloud') {
        await services.cloudDrive.write(backup.name, await readBackup(services, backup));
        dispatch(recordExternalCopy(backup.createdAt));
        return 'offered';
      }
      if (destination === 'folder' && backupFolder) {
        await dispatch(saveBackupToFolder(backup, backupFolder));
        return 'inFolder';
      }
      return 'onDevice';
    } catch {
      return destination === 'cloud' ? 'cloudUnavailable' : 'folderUnavailable';
    }
  };

/** Writes the device copy first, because the share sheet does not report whether it saved. */
export const createManualBackup =
  (passphrase: string, destination: BackupDestination): AppThunk<Promise<BackupOutcome>> =>
  async (dispatch, getState, services) => {
    const backup = await createBackup(services, 'manual', pickHousehold(getState()), passphrase);
    return dispatch(deliverBackup(backup, destination));
  };

/** Opens the folder picker and remembers the result. Returns `undefined` if the user cancels. */
export const pickBackupFolder =
  (): AppThunk<Promise<FolderLocation | undefined>> =>
  async (dispatch, _, { folders }) => {
    const backupFolder = await withErrorCode('folderUnavailable', async () => folders?.pick());
    if (backupFolder) dispatch(deviceSettingsChanged({ backupFolder }));
    return backupFolder;
  };
