import { useEffect, useEffectEvent, useRef } from 'react';

import { useRootDispatch, useRootSelector, useToday } from './store';
import { showNotice } from '../components/common/notices';
import { useTranslation } from '../i18n/useTranslation';
import { selectDailyBackupError } from '../store/selectors/backups';
import { selectDevice } from '../store/selectors/household';
import { deliverBackup } from '../store/thunks/backups';
import { runDailyBackup, syncBackupSchedule } from '../store/thunks/dailyBackups';

export function useAutomaticBackups(resumeCount: number): void {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const today = useToday();
  const device = useRootSelector(selectDevice);
  const { autoBackup, backupTarget, backupFolder } = device;
  const errorCode = useRootSelector(selectDailyBackupError);
  const offeredBackupName = useRef<string>(undefined);

  // The share sheet needs a tap, so the cloud destination gets an offer to send the backup.
  const runAndOfferBackup = useEffectEvent(async () => {
    const backup = await dispatch(runDailyBackup());
    if (!backup || backupTarget !== 'cloud' || backup.name === offeredBackupName.current) return;
    const { externalCopyAt, uncopiedSince } = device;
    if (externalCopyAt && (!uncopiedSince || externalCopyAt >= backup.createdAt)) return;

    offeredBackupName.current = backup.name;
    const sendBackup = async () =>
      showNotice(t(`data.outcome.${await dispatch(deliverBackup(backup, 'cloud'))}`));
    showNotice(t('data.automatic.onDevice'), { label: t('data.send.action'), onPress: sendBackup });
  });

  useEffect(() => void dispatch(syncBackupSchedule()), [dispatch, autoBackup]);
  useEffect(
    () => void runAndOfferBackup(),
    [resumeCount, today, autoBackup, backupTarget, backupFolder],
  );
  useEffect(() => {
    if (errorCode === 'folderUnavailable') showNotice(t('data.outcome.folderUnavailable'));
  }, [t, errorCode]);
}
