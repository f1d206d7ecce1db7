import { isEmptyHousehold } from '../../budget/emptyHousehold';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Note, ErrorMessage } from '../../components/common/Note';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { useConfirm } from '../../components/common/useChoiceDialog';
import { BackupList } from '../../components/data/BackupList';
import { RollbackList } from '../../components/data/RollbackList';
import { useImportFlow } from '../../components/data/useImportFlow';
import { useDeviceBackups, useRollbackSnapshots } from '../../components/data/useStoredLists';
import { useTaskRunner } from '../../components/data/useTaskRunner';
import { useTimestampFormat } from '../../components/data/useTimestampFormat';
import type { Launcher } from '../../hooks/useLaunch';
import { useServices } from '../../hooks/useServices';
import { useVerifyOwner } from '../../hooks/useVerifyOwner';
import { useTranslation } from '../../i18n/useTranslation';
import { OperationError, withErrorCode } from '../../services/OperationError';
import { createRescueFile } from '../../services/storage/rescueFile';
import type { Snapshot } from '../../services/storage/snapshot';
import type { OpenFailure } from '../../services/storage/snapshotRepository';
import type { StoredState } from '../../types/household';
import type { Settings } from '../../types/settings';

export interface RecoveryContext {
  reason: OpenFailure | 'crashed';
  /** The newest available state, whose device settings a restore keeps. */
  knownState?: StoredState;
  /** A valid generation that the user can continue with. */
  fallback?: Snapshot;
  retry(): unknown;
}

interface Props extends RecoveryContext {
  settings: Settings;
  launcher: Launcher;
}

/** Shown when the data does not open or a screen crashes. It writes only on the user's request. */
export function RecoveryScreen({ reason, knownState, fallback, retry, settings, launcher }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const verifyOwner = useVerifyOwner();
  const formatTimestamp = useTimestampFormat();
  const backups = useDeviceBackups();
  const snapshots = useRollbackSnapshots();
  const hasCurrentData = knownState !== undefined && !isEmptyHousehold(knownState);
  const { problem, setProblem, importPicked, restoreBackup, restoreSnapshot } = useImportFlow({
    settings,
    hasCurrentData,
    replace: (household, restoredSlot) =>
      launcher.restoreHousehold(household, knownState?.device, restoredSlot),
  });
  const { run } = useTaskRunner(setProblem);

  async function runAsOwner(task: () => Promise<void>) {
    // Only a running app is certain that its lock is off.
    const isUnlocked = reason === 'crashed' && !knownState?.device.lockEnabled;
    if (isUnlocked || (await verifyOwner()) !== 'refused') await task();
    else setProblem(t('recovery.notConfirmed'));
  }

  async function retryLaunch() {
    await retry();
    // On success this screen unmounts before the message can show.
    setProblem(t('recovery.stillFails'));
  }

  async function shareRescueFile() {
    const bytes = await createRescueFile(services);
    if (!bytes) throw new OperationError('noRawData');
    await withErrorCode('shareFailed', () =>
      services.files.share('monthroom-raw-data.json', bytes),
    );
  }

  async function confirmReset() {
    const isConfirmed = await confirm({
      title: t('recovery.reset.title'),
      ...t(
        hasCurrentData || reason === 'newer' ? 'recovery.reset.keeping' : 'recovery.reset.erasing',
        {
          returnObjects: true,
        },
      ),
    });
    if (isConfirmed) await run(() => launcher.resetHousehold(knownState?.device));
  }

  const message = [
    t(`recovery.${reason}.message`),
    fallback && t('recovery.fallback', { savedAt: formatTimestamp(fallback.savedAt) }),
  ];

  return (
    <Screen
      title={t('common.appName')}
      footer={problem !== undefined && <ErrorMessage testID="import-error">{problem}</ErrorMessage>}
    >
      <Scroll testID="recovery-screen">
        <EmptyState
          icon="medkit"
          title={t(`recovery.${reason}.title`)}
          message={message.filter(Boolean).join(' ')}
        >
          {reason !== 'fellBack' && (
            <Button label={t('recovery.retry')} testID="recovery-retry" onPress={retryLaunch} />
          )}
          {fallback && (
            <Button
              kind={reason === 'fellBack' ? 'primary' : 'secondary'}
              label={t('recovery.goOn')}
              onPress={() => runAsOwner(() => run(() => launcher.restartWith(fallback.state)))}
            />
          )}
          <Button
            kind="secondary"
            label={t('recovery.restore')}
            testID="recovery-import"
            onPress={() => runAsOwner(importPicked)}
          />
          <Button
            kind="secondary"
            label={t('recovery.saveRaw')}
            onPress={() => runAsOwner(() => run(shareRescueFile))}
          />
          <Button
            kind="danger"
            label={t('recovery.reset.title')}
            onPress={() => runAsOwner(confirmReset)}
          />
        </EmptyState>
        {!knownState && <Note>{t('recovery.switchOnAgain')}</Note>}
        <RollbackList
          snapshots={snapshots}
          showsItemNames={false}
          onRestore={(snapshot) => runAsOwner(() => restoreSnapshot(snapshot))}
        />
        <BackupList
          backups={backups}
          onRestore={(backup) => runAsOwner(() => restoreBackup(backup))}
        />
      </Scroll>
    </Screen>
  );
}
