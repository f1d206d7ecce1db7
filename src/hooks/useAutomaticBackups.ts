import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootDispatch, useRootSelector, useToday } from './store';
import { useServices } from './useServices';
import { showNotice } from '../components/common/notices';
import { offerToCloud } from '../services/backup/deviceBackups';
import { selectDevice } from '../store/selectors/household';
import { alignBackupSchedule, catchUpOnBackups } from '../store/thunks/backups';

export function useAutomaticBackups(resumeCount: number): void {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useRootDispatch();
  const today = useToday();
  const { autoBackup, backupTarget } = useRootSelector(selectDevice);

  const catchUp = useEffectEvent(async () => {
    const fresh = await dispatch(catchUpOnBackups());
    if (!fresh || backupTarget === 'device') return;
    const send = async () =>
      (await offerToCloud(services, fresh.name)) || showNotice(t('data.outcome.cloudUnavailable'));
    showNotice(t('data.automatic.onDevice'), { label: t('data.automatic.send'), onPress: send });
  });

  useEffect(() => void dispatch(alignBackupSchedule()), [dispatch, autoBackup]);
  useEffect(() => void catchUp(), [resumeCount, today, autoBackup]);
}
