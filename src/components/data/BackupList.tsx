import { View } from 'react-native';

import type { LoadedList } from './useStoredLists';
import { useTimestampFormat } from './useTimestampFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { DeviceBackup } from '../../services/backup/deviceBackups';
import { IconButton } from '../common/IconButton';
import { getRowPosition, ListRow } from '../common/ListRow';
import { ErrorMessage, Note } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';

type BackupAction = (backup: DeviceBackup) => void;

interface Props {
  backups: LoadedList<DeviceBackup>;
  actions?: { sendBackup: BackupAction; deleteBackup: BackupAction };
  onRestore: BackupAction;
}

/** The backups on the device. It needs no store, so recovery can show it too. */
export function BackupList({ backups: { rows, hasFailed }, actions, onRestore }: Props) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();

  return (
    <>
      <SectionTitle title={t('data.restore')} />
      {hasFailed && <ErrorMessage>{t('data.folderFailed')}</ErrorMessage>}
      {rows?.length === 0 && <Note>{t('data.noBackups')}</Note>}
      <View>
        {rows?.map((backup, index) => {
          const name = formatTimestamp(backup.createdAt);
          const buttons = actions && (
            <>
              <IconButton
                icon="share-outline"
                label={t('data.send.named', { name })}
                testID="backup-send"
                onPress={() => actions.sendBackup(backup)}
              />
              <IconButton
                icon="trash-outline"
                label={t('common.deleteNamed', { name })}
                tone="expense"
                testID="backup-delete"
                onPress={() => actions.deleteBackup(backup)}
              />
            </>
          );
          return (
            <ListRow
              key={backup.name}
              position={getRowPosition(index, rows.length)}
              title={name}
              detail={t(`data.kinds.${backup.kind}`)}
              footnote={backup.isFutureDated ? t('data.futureDated') : undefined}
              accessory={buttons}
              hasChevron={!actions}
              testID="backup-row"
              onPress={() => onRestore(backup)}
            />
          );
        })}
      </View>
    </>
  );
}
