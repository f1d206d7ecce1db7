import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { BackupList } from '../../components/data/BackupList';
import { BackupSection } from '../../components/data/BackupSection';
import { TransferSection } from '../../components/data/TransferSection';
import { useDataTasks } from '../../components/data/useDataTasks';
import { useRootSelector } from '../../hooks/store';
import { selectDevice, selectLanguage } from '../../store/selectors/household';

export function DataScreen() {
  const { t } = useTranslation();
  const tasks = useDataTasks();
  const language = useRootSelector(selectLanguage);
  const { lastBackupAt } = useRootSelector(selectDevice);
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
        <BackupSection tasks={tasks} />
        <TransferSection tasks={tasks} />
        <BackupList key={lastBackupAt} language={language} canDelete onRestore={tasks.importFrom} />
      </Scroll>
    </StackedScreen>
  );
}
