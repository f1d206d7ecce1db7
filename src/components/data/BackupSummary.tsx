import { useFormat, useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { DeviceBackup } from '../../services/backup/deviceBackups';
import type { Timestamp } from '../../types/calendar';
import { FigureLine } from '../common/FigureLine';
import { Panel } from '../common/layout';
import { Note } from '../common/Note';

interface Props {
  /** Newest first. Undefined if the list has not loaded. */
  backups: DeviceBackup[] | undefined;
}

export function BackupSummary({ backups }: Props) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const format = useFormat();
  const externalCopyAt = useRootSelector((state) => state.device.externalCopyAt);

  function describeTime(time: Timestamp | undefined): string {
    if (!time) return t('data.never');
    return time > clock.now().toISOString() ? t('data.futureDated') : format.dayAndTime(time);
  }

  return (
    <Panel>
      <FigureLine
        label={t('data.lastBackup')}
        value={backups ? describeTime(backups[0]?.createdAt) : '–'}
        testID="last-backup"
      />
      <FigureLine
        label={t('data.lastSent')}
        value={describeTime(externalCopyAt)}
        testID="last-sent"
      />
      <Note>{t('data.onlyHere')}</Note>
    </Panel>
  );
}
