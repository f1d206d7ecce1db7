import { useTranslation } from 'react-i18next';

import type { DataSectionProps } from './useDataTasks';
import { useFormat, useRootDispatch, useRootSelector } from '../../hooks/store';
import { AUTOMATIC_BACKUPS_KEPT } from '../../services/backup/deviceBackups';
import { selectDevice } from '../../store/selectors/household';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { backUpNow, startAutoBackups } from '../../store/thunks/backups';
import { BACKUP_TARGETS } from '../../types/device';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { FigureLine } from '../common/FigureLine';
import { Panel } from '../common/layout';
import { Note, ErrorMessage } from '../common/Note';
import { showNotice } from '../common/notices';
import { Segmented } from '../common/Segmented';
import { SwitchRow } from '../common/SwitchRow';
import { useRequirePro } from '../pro/useRequirePro';

export function BackupSection({ tasks }: DataSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useRootDispatch();
  const requirePro = useRequirePro();
  const { lastBackupAt, backupTarget, autoBackup, proOwned } = useRootSelector(selectDevice);
  const hasFailed = useRootSelector((state) => state.session.hasAutoBackupFailed);

  const backUp = () =>
    tasks.runWithPassphrase(t('data.backUp'), async (passphrase) => {
      showNotice(t(`data.outcome.${await dispatch(backUpNow(passphrase))}`));
    });

  async function switchAutomatic(isOn: boolean) {
    if (!isOn) dispatch(deviceSettingsChanged({ autoBackup: false }));
    else if (await requirePro()) {
      await tasks.runWithPassphrase(t('data.automatic.start'), (passphrase) =>
        dispatch(startAutoBackups(passphrase)),
      );
    }
  }

  return (
    <>
      <Panel>
        <FigureLine
          label={t('data.lastBackup')}
          value={lastBackupAt ? format.dayAndTime(lastBackupAt) : t('data.never')}
          testID="last-backup"
        />
        <Note>{t('data.onlyHere')}</Note>
      </Panel>
      <Field label={t('data.destination')}>
        <Segmented
          label={t('data.destination')}
          options={BACKUP_TARGETS.map((value) => ({ value, label: t(`data.targets.${value}`) }))}
          value={backupTarget}
          onChange={(value) => dispatch(deviceSettingsChanged({ backupTarget: value }))}
        />
      </Field>
      {backupTarget === 'cloud' && <Note>{t('data.cloudNote')}</Note>}
      <Button label={t('data.backUp')} icon="lock-closed" testID="data-backup" onPress={backUp} />
      <SwitchRow
        title={t('data.automatic.title')}
        detail={t('data.automatic.detail', { kept: AUTOMATIC_BACKUPS_KEPT })}
        value={proOwned ? undefined : t('pro.badge')}
        valueTone="primary"
        isOn={autoBackup}
        testID="data-automatic"
        onChange={switchAutomatic}
      />
      {autoBackup && hasFailed && <ErrorMessage>{t('data.automatic.failed')}</ErrorMessage>}
    </>
  );
}
