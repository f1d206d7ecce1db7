import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTaskRunner } from './useTaskRunner';
import type { BackupReminder } from '../../budget/backupReminder';
import { useRootDispatch, useRootSelector, useRootStore, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { OperationErrorCode } from '../../services/OperationError';
import { selectBackupReminder, selectDailyBackupError } from '../../store/selectors/backups';
import { deviceSettingsChanged } from '../../store/slices/deviceSlice';
import { createManualBackup, pickBackupFolder } from '../../store/thunks/backups';
import { runDailyBackup, setDailyBackupPassphrase } from '../../store/thunks/dailyBackups';
import { LinkButton } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Inert } from '../common/Inert';
import { ListRow } from '../common/ListRow';
import { showNotice } from '../common/notices';
import { PRESS_GUARD_MS } from '../common/PressGuard';
import { useHasLargeText } from '../common/useFontScale';

function showError(errorMessage: string | undefined): void {
  if (errorMessage) showNotice(errorMessage);
}

/** Home's line for a failing daily backup or a missing external copy. Otherwise it renders null. */
export const BackupStatusLine = memo(function BackupStatusLine() {
  const errorCode = useRootSelector(selectDailyBackupError);
  const reminder = useRootSelector(selectBackupReminder);
  const dispatch = useRootDispatch();
  const today = useToday();
  const [snoozedReminder, setSnoozedReminder] = useState<BackupReminder>();

  // The hidden row keeps its space briefly, so that a second tap cannot reach the row below.
  function snoozeReminder() {
    dispatch(deviceSettingsChanged({ backupReminderSnoozedOn: today }));
    setSnoozedReminder(reminder);
    setTimeout(() => setSnoozedReminder(undefined), PRESS_GUARD_MS);
  }

  const renderedReminder = reminder ?? snoozedReminder;
  if (errorCode) return <DailyBackupErrorRow errorCode={errorCode} />;
  if (!renderedReminder) return null;
  return (
    <Inert when={!reminder} style={!reminder && styles.hidden}>
      <BackupReminderRow reminder={renderedReminder} onSnooze={snoozeReminder} />
    </Inert>
  );
});

function DailyBackupErrorRow({ errorCode }: { errorCode: OperationErrorCode }) {
  const { t } = useTranslation();
  const { dispatch, getState } = useRootStore();
  const { run, runWithPassphrase } = useTaskRunner(showError);
  const remedy =
    errorCode === 'passphraseUnavailable' || errorCode === 'folderUnavailable'
      ? errorCode
      : 'retry';

  async function retryBackup(passphrase?: string) {
    if (remedy === 'folderUnavailable' && !(await dispatch(pickBackupFolder()))) return;
    if (passphrase) await dispatch(setDailyBackupPassphrase(passphrase));
    else await dispatch(runDailyBackup());
    const remainingError = selectDailyBackupError(getState());
    showNotice(remainingError ? t(`data.errors.${remainingError}`) : t('data.status.resolved'));
  }

  return (
    <ListRow
      plainIcon="alert-circle-outline"
      title={t('data.status.failed')}
      detail={t(`data.status.remedies.${remedy}`)}
      hasChevron
      testID="backup-failure"
      onPress={() =>
        remedy === 'passphraseUnavailable'
          ? runWithPassphrase(t('data.backUp'), retryBackup)
          : run(() => retryBackup())
      }
    />
  );
}

function BackupReminderRow({ reminder, onSnooze }: { reminder: BackupReminder; onSnooze(): void }) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const { runWithPassphrase } = useTaskRunner(showError);
  const hasFolder = useRootSelector((state) => state.device.backupTarget === 'folder');

  async function createExternalCopy(passphrase: string) {
    const outcome = await dispatch(createManualBackup(passphrase, hasFolder ? 'folder' : 'cloud'));
    showNotice(t(`data.outcome.${outcome}`));
  }

  return (
    <ListRow
      title={t(`data.status.${reminder}.title`)}
      detail={t(`data.status.${reminder}.detail`)}
      testID="backup-reminder"
      accessory={<SnoozeButton onPress={onSnooze} />}
      onPress={() => runWithPassphrase(t('data.backUp'), createExternalCopy)}
    />
  );
}

function SnoozeButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const buttonProps = { label: t('data.status.snooze'), testID: 'backup-snooze', onPress };
  return hasLargeText ? (
    <IconButton icon="close" {...buttonProps} />
  ) : (
    <LinkButton style={styles.snoozeButton} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  snoozeButton: { paddingHorizontal: 12 },
});
