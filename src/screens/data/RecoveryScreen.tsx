import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Note, ErrorMessage } from '../../components/common/Note';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { useConfirm } from '../../components/common/useChoiceDialog';
import { BackupList } from '../../components/data/BackupList';
import { useImportFlow } from '../../components/data/useImportFlow';
import type { Launcher } from '../../hooks/useLaunch';
import { useServices } from '../../hooks/useServices';
import { useVerifyOwner } from '../../hooks/useVerifyOwner';
import { createDateFormat } from '../../i18n/dates';
import { toBytes } from '../../services/cryptography';
import type { Snapshot } from '../../services/storage/snapshot';
import type { OpenFailure } from '../../services/storage/snapshotRepository';
import { restoredState } from '../../store/launch';
import type { StoredState } from '../../types/household';
import type { Settings } from '../../types/settings';

export interface Mishap {
  reason: OpenFailure | 'crashed';
  /** The newest state that there is, whose device settings a restore keeps. */
  known?: StoredState;
  /** A whole save to go on with. */
  fallback?: Snapshot;
  retry(): unknown;
}

interface Props extends Mishap {
  settings: Settings;
  launcher: Launcher;
}

/** The way out when the data does not open or a screen crashes. It overwrites nothing unasked. */
export function RecoveryScreen({ reason, known, fallback, retry, settings, launcher }: Props) {
  const { t } = useTranslation();
  const { files } = useServices();
  const confirm = useConfirm();
  const verifyOwner = useVerifyOwner();
  const { problem, setProblem, importFrom, importPicked } = useImportFlow(settings, (household) =>
    launcher.restartWith(restoredState(household, known)),
  );

  // Only a running app knows for sure that its lock is off.
  const isUnlocked = reason === 'crashed' && !known?.device.lockEnabled;
  const asOwner = (task: () => Promise<void>) => async () => {
    if (!isUnlocked && (await verifyOwner()) === 'refused') return;
    await task().catch(() => setProblem(t('data.failed')));
  };

  async function tryAgain() {
    await retry();
    // On success this screen is gone before the message can show.
    setProblem(t('recovery.stillFails'));
  }

  async function saveRawData() {
    const text = await launcher.rawData();
    if (text) await files.share('monthroom-raw-data.json', toBytes(text));
    else setProblem(t('recovery.noRawData'));
  }

  async function startAfresh() {
    if (await confirm(t('recovery.afresh', { returnObjects: true }))) await launcher.startAfresh();
  }

  const message = [
    t(`recovery.${reason}.message`),
    fallback &&
      t('recovery.fallback', {
        savedAt: createDateFormat(settings.language).dayAndTime(fallback.savedAt),
      }),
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
            <Button label={t('recovery.retry')} testID="recovery-retry" onPress={tryAgain} />
          )}
          {fallback && (
            <Button
              kind={reason === 'fellBack' ? 'primary' : 'secondary'}
              label={t('recovery.goOn')}
              onPress={asOwner(() => launcher.restartWith(fallback.state))}
            />
          )}
          <Button
            kind="secondary"
            label={t('recovery.restore')}
            testID="recovery-import"
            onPress={asOwner(importPicked)}
          />
          <Button kind="secondary" label={t('recovery.saveRaw')} onPress={asOwner(saveRawData)} />
          <Button kind="danger" label={t('recovery.afresh.title')} onPress={asOwner(startAfresh)} />
        </EmptyState>
        {!known && <Note>{t('recovery.switchOnAgain')}</Note>}
        <BackupList
          language={settings.language}
          onRestore={(source) => asOwner(() => importFrom(source))()}
        />
      </Scroll>
    </Screen>
  );
}
