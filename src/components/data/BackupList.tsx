import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { createDateFormat } from '../../i18n/dates';
import { type DeviceBackup, listBackups } from '../../services/backup/deviceBackups';
import type { ReadableFile } from '../../services/files';
import type { Language } from '../../types/settings';
import { CardRow } from '../common/CardRow';
import { IconButton } from '../common/IconButton';
import { Note, ErrorMessage } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';
import { useConfirm } from '../common/useChoiceDialog';

interface Props {
  language: Language;
  canDelete?: boolean;
  onRestore(source: () => Promise<ReadableFile>): void;
}

/** The backups on the device. It needs no store, so recovery can show it too. */
export function BackupList({ language, canDelete, onRestore }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const { backupFolder, queue } = services;
  const confirm = useConfirm();
  const [backups, setBackups] = useState<DeviceBackup[]>();
  const [hasFailed, setFailed] = useState(false);

  const refresh = useCallback(() => {
    listBackups(services).then(setBackups, () => setFailed(true));
  }, [services]);
  useEffect(refresh, [refresh]);

  async function remove({ name }: DeviceBackup) {
    if (!(await confirm(t('data.deleteBackup', { returnObjects: true })))) return;
    await queue(() => backupFolder.remove(name)).then(refresh, () => setFailed(true));
  }

  return (
    <>
      <SectionTitle title={t('data.restore')} />
      {hasFailed && <ErrorMessage>{t('data.folderFailed')}</ErrorMessage>}
      {backups?.length === 0 && <Note>{t('data.noBackups')}</Note>}
      {backups?.map((backup) => {
        const name = createDateFormat(language).dayAndTime(backup.madeAt);
        return (
          <CardRow
            key={backup.name}
            icon="time"
            title={name}
            detail={t(`data.kinds.${backup.kind}`)}
            testID="backup-row"
            accessory={
              canDelete && (
                <IconButton
                  icon="trash-outline"
                  label={t('common.deleteNamed', { name })}
                  tone="expense"
                  onPress={() => remove(backup)}
                />
              )
            }
            onPress={() => onRestore(() => backupFolder.open(backup.name))}
          />
        );
      })}
    </>
  );
}
