import { ErrorMessage } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { BackupList } from '../../components/data/BackupList';
import { BackupSection } from '../../components/data/BackupSection';
import { BackupSummary } from '../../components/data/BackupSummary';
import { RollbackList } from '../../components/data/RollbackList';
import { TransferSection } from '../../components/data/TransferSection';
import { useDataTasks } from '../../components/data/useDataTasks';
import { useListActions } from '../../components/data/useListActions';
import { useDeviceBackups, useRollbackSnapshots } from '../../components/data/useStoredLists';
import { SpreadsheetSection } from '../../components/spreadsheet/SpreadsheetSection';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';

export function DataScreen() {
  const { t } = useTranslation();
  const tasks = useDataTasks();
  const actions = useListActions(tasks);
  const dailyBackupName = useRootSelector((state) => state.session.dailyBackupName);
  const backups = useDeviceBackups(`${tasks.settledTaskCount} ${dailyBackupName}`);
  const snapshots = useRollbackSnapshots(`${tasks.settledTaskCount} ${tasks.replacementCount}`);

  return (
    <StackedScreen
      title={t('data.title')}
      footer={
        tasks.problem !== undefined && (
          <ErrorMessage testID="import-error">{tasks.problem}</ErrorMessage>
        )
      }
    >
      <Scroll>
        <BackupSummary backups={backups.rows} />
        <BackupSection tasks={tasks} />
        <TransferSection tasks={tasks} />
        <SpreadsheetSection tasks={tasks} />
        <RollbackList
          snapshots={snapshots}
          showsItemNames
          onRestore={tasks.restoreSnapshot}
          onDelete={actions.deleteSnapshot}
        />
        <BackupList backups={backups} actions={actions} onRestore={tasks.restoreBackup} />
      </Scroll>
    </StackedScreen>
  );
}
