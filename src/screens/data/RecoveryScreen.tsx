import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Invitation } from '../../components/common/Invitation';
import { Problem } from '../../components/common/Note';
import { Screen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { useConfirm } from '../../components/common/useAsk';
import { BackupList } from '../../components/data/BackupList';
import { useImportFlow } from '../../components/data/useImportFlow';
import { useServices } from '../../hooks/useServices';
import { useVerifyOwner } from '../../hooks/useVerifyOwner';
import { toBytes } from '../../services/cryptography';
import type { OpenFailure } from '../../services/storage/vault';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';

export interface Recovery {
  reason: OpenFailure | 'fellBack' | 'crashed';
  /** When the state was saved that `retry` goes on with, as text. */
  savedAt?: string;
  settings: Settings;
  /** Where the data cannot say whether the app lock is on, it counts as on. */
  mayBeLocked: boolean;
  retry(): Promise<void>;
  rawData(): Promise<string>;
  /** Without a household, it starts afresh. */
  replaceWith(household?: Household): Promise<void>;
}

/** The way out when the data does not open or a screen crashes. It overwrites nothing unasked. */
export function RecoveryScreen({
  reason,
  savedAt = '',
  settings,
  mayBeLocked,
  retry,
  rawData,
  replaceWith,
}: Recovery) {
  const { t } = useTranslation();
  const { files } = useServices();
  const confirm = useConfirm();
  const verifyOwner = useVerifyOwner();
  const { problem, setProblem, importFrom, importPicked } = useImportFlow(settings, replaceWith);

  const attempt = (task: () => Promise<void>) => task().catch(() => setProblem(t('data.failed')));
  const asOwner = (task: () => Promise<void>) => async () => {
    if (!mayBeLocked || (await verifyOwner()) !== 'refused') await attempt(task);
  };

  async function tryAgain() {
    await retry();
    // On success this screen is gone before the message can show.
    setProblem(t('recovery.stillFails'));
  }

  async function saveRawData() {
    const text = await rawData();
    if (text === '') setProblem(t('recovery.noRawData'));
    else await files.share('monthroom-raw-data.txt', toBytes(text));
  }

  async function startAfresh() {
    if (await confirm(t('recovery.afresh', { returnObjects: true }))) await replaceWith();
  }

  return (
    <Screen
      title={t('common.appName')}
      footer={problem !== undefined && <Problem testID="import-error">{problem}</Problem>}
    >
      <Scroll testID="recovery-screen">
        <Invitation
          icon="medkit"
          title={t(`recovery.${reason}.title`)}
          message={t(`recovery.${reason}.message`, { savedAt })}
        >
          <Button
            label={t(reason === 'fellBack' ? 'recovery.goOn' : 'recovery.retry')}
            testID="recovery-retry"
            onPress={() => attempt(tryAgain)}
          />
          <Button
            kind="secondary"
            label={t('recovery.restore')}
            testID="recovery-import"
            onPress={asOwner(importPicked)}
          />
          <Button kind="secondary" label={t('recovery.saveRaw')} onPress={asOwner(saveRawData)} />
          <Button kind="danger" label={t('recovery.afresh.title')} onPress={asOwner(startAfresh)} />
        </Invitation>
        <BackupList
          language={settings.language}
          onRestore={(source) => asOwner(() => importFrom(source))()}
        />
      </Scroll>
    </Screen>
  );
}
