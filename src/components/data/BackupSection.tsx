import { View } from 'react-native';

import { DestinationField } from './DestinationField';
import type { DataSectionProps } from './useDataTasks';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { MAX_AUTOMATIC_BACKUPS } from '../../services/backup/automaticBackups';
import { selectDailyBackupError } from '../../store/selectors/backups';
import { selectDevice } from '../../store/selectors/household';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { createManualBackup } from '../../store/thunks/backups';
import { setDailyBackupPassphrase } from '../../store/thunks/dailyBackups';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ErrorMessage } from '../common/Note';
import { showNotice } from '../common/notices';
import { SwitchRow } from '../common/SwitchRow';
import { useRequirePro } from '../pro/useRequirePro';

export function BackupSection({ tasks }: DataSectionProps) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const requirePro = useRequirePro();
  const { backupTarget, autoBackup, proOwned } = useRootSelector(selectDevice);
  const errorCode = useRootSelector(selectDailyBackupError);

  const startBackup = () =>
    tasks.runWithPassphrase(t('data.backUp'), async (passphrase) => {
      const outcome = await dispatch(createManualBackup(passphrase, backupTarget));
      showNotice(t(`data.outcome.${outcome}`));
    });

  const requestDailyPassphrase = (submitLabel: string, savedMessage?: string) =>
    tasks.runWithPassphrase(
      submitLabel,
      async (passphrase) => {
        await dispatch(setDailyBackupPassphrase(passphrase));
        if (savedMessage) showNotice(savedMessage);
      },
      { requiresPro: true },
    );

  const changePassphrase = () =>
    requestDailyPassphrase(
      t('data.automatic.changePassphrase'),
      t('data.automatic.passphraseChanged'),
    );

  async function toggleDailyBackups(isOn: boolean) {
    if (!isOn) dispatch(deviceSettingsChanged({ autoBackup: false }));
    else if (await requirePro()) await requestDailyPassphrase(t('data.automatic.start'));
  }

  return (
    <>
      <DestinationField tasks={tasks} />
      <Button
        label={t('data.backUp')}
        icon="lock-closed"
        testID="data-backup"
        onPress={startBackup}
      />
      <View>
        <SwitchRow
          position={autoBackup ? 'first' : 'only'}
          title={t('data.automatic.title')}
          detail={t('data.automatic.detail', { kept: MAX_AUTOMATIC_BACKUPS })}
          value={proOwned ? undefined : t('pro.badge')}
          valueTone="primary"
          isOn={autoBackup}
          testID="data-automatic"
          onChange={toggleDailyBackups}
        />
        {autoBackup && (
          <ListRow
            position="last"
            title={t('data.automatic.changePassphrase')}
            hasChevron
            testID="data-passphrase"
            onPress={changePassphrase}
          />
        )}
      </View>
      {errorCode && (
        <ErrorMessage testID="daily-backup-error">
          {`${t('data.status.failed')}: ${t(`data.errors.${errorCode}`)}`}
        </ErrorMessage>
      )}
    </>
  );
}
