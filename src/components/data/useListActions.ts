import type { DataSectionProps } from './useDataTasks';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { deleteBackup, type DeviceBackup } from '../../services/backup/deviceBackups';
import {
  createRollbackRepository,
  type RollbackSnapshot,
} from '../../services/storage/rollbackRepository';
import { pickBackupFolder, saveBackupToFolder, shareBackup } from '../../store/thunks/backups';
import { showNotice } from '../common/notices';
import { useChoiceDialog, useConfirm } from '../common/useChoiceDialog';

/** The send and delete actions of the two lists on Backup & data. */
export function useListActions({ run }: DataSectionProps['tasks']) {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useRootDispatch();
  const confirm = useConfirm();
  const showChoiceDialog = useChoiceDialog();
  const rememberedFolder = useRootSelector((state) => state.device.backupFolder);

  const askSendMethod = () =>
    showChoiceDialog({
      title: t('data.send.title'),
      message: t('data.send.message'),
      answers: [
        { value: 'share', label: t('data.send.share'), testID: 'send-share' },
        {
          value: 'folder',
          label: t('data.saveToFolder'),
          kind: 'secondary',
          testID: 'send-folder',
        },
      ],
    });

  async function saveToFolder(backup: DeviceBackup) {
    const folder = rememberedFolder ?? (await dispatch(pickBackupFolder()));
    if (!folder) return;
    await dispatch(saveBackupToFolder(backup, folder));
    showNotice(t('data.send.savedInFolder'));
  }

  return {
    async sendBackup(backup: DeviceBackup) {
      const method = services.folders ? await askSendMethod() : 'share';
      if (method === 'share') await run(() => dispatch(shareBackup(backup)));
      if (method === 'folder') await run(() => saveToFolder(backup));
    },

    async deleteBackup(backup: DeviceBackup) {
      if (!(await confirm(t('data.deleteBackup', { returnObjects: true })))) return;
      await run(() => deleteBackup(services, backup));
    },

    async deleteSnapshot({ slot }: RollbackSnapshot) {
      if (!(await confirm(t('data.rollback.delete', { returnObjects: true })))) return;
      await run(() => createRollbackRepository(services).remove(slot));
    },
  };
}
