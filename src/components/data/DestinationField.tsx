import type { DataSectionProps } from './useDataTasks';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { selectDevice } from '../../store/selectors/household';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { pickBackupFolder } from '../../store/thunks/backups';
import { BACKUP_DESTINATIONS, type BackupDestination } from '../../types/device';
import { Field } from '../common/Field';
import { ListRow } from '../common/ListRow';
import { Note } from '../common/Note';
import { Segmented } from '../common/Segmented';

export function DestinationField({ tasks }: DataSectionProps) {
  const { t } = useTranslation();
  const { folders } = useServices();
  const dispatch = useRootDispatch();
  const { backupTarget, backupFolder } = useRootSelector(selectDevice);
  const options = BACKUP_DESTINATIONS.filter((value) => value !== 'folder' || folders).map(
    (value) => ({ value, label: t(`data.targets.${value}`), testID: `destination-${value}` }),
  );

  const pickFolder = () =>
    tasks.run(async () => {
      const folder = await dispatch(pickBackupFolder());
      if (folder) dispatch(deviceSettingsChanged({ backupTarget: 'folder' }));
    });

  function selectDestination(destination: BackupDestination) {
    if (destination === 'folder' && !backupFolder) void pickFolder();
    else dispatch(deviceSettingsChanged({ backupTarget: destination }));
  }

  return (
    <>
      <Field label={t('data.destination')}>
        <Segmented
          label={t('data.destination')}
          options={options}
          value={backupTarget}
          onChange={selectDestination}
        />
      </Field>
      {backupTarget === 'folder' && (
        <ListRow
          plainIcon="folder-outline"
          title={t('data.saveToFolder')}
          detail={backupFolder?.name}
          hasChevron
          testID="backup-folder"
          onPress={pickFolder}
        />
      )}
      {backupTarget !== 'device' && <Note>{t(`data.destinationNotes.${backupTarget}`)}</Note>}
    </>
  );
}
