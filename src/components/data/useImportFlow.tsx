import { useState } from 'react';

import { DecryptSheet } from './DecryptSheet';
import { describeError } from './describeError';
import { ImportPreviewSheet, type Replacement } from './ImportPreviewSheet';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { openBackup } from '../../services/backup/backupFile';
import type { DeviceBackup } from '../../services/backup/deviceBackups';
import type { Bytes } from '../../services/cryptography';
import type { ReadableFile } from '../../services/files';
import { withErrorCode } from '../../services/OperationError';
import { DataError } from '../../services/schema/DataError';
import {
  createRollbackRepository,
  MAX_ROLLBACK_SNAPSHOTS,
  type RollbackSnapshot,
} from '../../services/storage/rollbackRepository';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';
import { usePresent } from '../common/OverlayHost';
import { useProgress } from '../common/useProgress';

interface ImportFlowOptions {
  settings: Settings;
  /** Whether there is a household for the replacement to keep. */
  hasCurrentData: boolean;
  replace(household: Household, restoredSlot?: string): Promise<void>;
  /** Receives a picked file that is not a backup, and resolves to whether it has handled it. */
  openOtherFile?(bytes: Bytes): Promise<boolean>;
}

const isOtherFileType = (error: unknown) =>
  error instanceof DataError && (error.problem === 'foreign' || error.problem === 'notText');

/** Reads, previews and applies a replacement. It needs no store, so recovery can use it too. */
export function useImportFlow({
  settings,
  hasCurrentData,
  replace,
  openOtherFile,
}: ImportFlowOptions) {
  const { t } = useTranslation();
  const services = useServices();
  const present = usePresent();
  const withProgress = useProgress();
  const [problem, setProblem] = useState<string>();
  const [replacementCount, setReplacementCount] = useState(0);

  async function readFile(file: ReadableFile): Promise<Replacement | undefined> {
    const opened = await withProgress(t('importing.checking'), () =>
      openBackup(services.crypto, file, settings),
    );
    const { savedAt, unlock } = opened;
    const household = unlock
      ? await present<Household>((close) => <DecryptSheet unlock={unlock} onClose={close} />)
      : opened.household;
    return household && { source: 'file', household, savedAt };
  }

  async function readPickedFile(): Promise<Replacement | undefined> {
    const file = await withErrorCode('fileUnreadable', () => services.files.pick());
    if (!file) return undefined;
    // A picked file can be read only once, so its bytes are kept for `openOtherFile`.
    let bytes: Bytes | undefined;
    try {
      return await readFile({ size: file.size, read: async () => (bytes = await file.read()) });
    } catch (error) {
      if (bytes && isOtherFileType(error) && (await openOtherFile?.(bytes))) return undefined;
      throw error;
    }
  }

  async function readDeviceBackup(backup: DeviceBackup): Promise<Replacement | undefined> {
    const file = await withErrorCode('fileUnreadable', () =>
      services.backupFolder.open(backup.name),
    );
    const replacement = await readFile(file);
    return replacement && { ...replacement, source: 'backup', savedAt: backup.createdAt };
  }

  async function readRollbackSnapshot({
    slot,
    replacedAt,
  }: RollbackSnapshot): Promise<Replacement> {
    const { state } = await withProgress(t('data.working'), () =>
      createRollbackRepository(services).read(slot),
    );
    return { source: 'rollback', household: state, savedAt: replacedAt, slot };
  }

  async function confirmReplacement(replacement: Replacement) {
    const addsSnapshot = hasCurrentData && replacement.source !== 'rollback';
    const snapshots = addsSnapshot ? await createRollbackRepository(services).list() : [];
    return present<true>((close) => (
      <ImportPreviewSheet
        replacement={replacement}
        currentSettings={settings}
        hasCurrentData={hasCurrentData}
        evictedSnapshot={snapshots[MAX_ROLLBACK_SNAPSHOTS - 1]}
        onClose={close}
      />
    ));
  }

  async function runFlow(readReplacement: () => Promise<Replacement | undefined>): Promise<void> {
    setProblem(undefined);
    try {
      const replacement = await readReplacement();
      if (!replacement || !(await confirmReplacement(replacement))) return;
      await withProgress(t('importing.restoring'), () =>
        replace(replacement.household, replacement.slot),
      );
      setReplacementCount((count) => count + 1);
    } catch (error) {
      setProblem(describeError(t, error));
    }
  }

  return {
    problem,
    setProblem,
    replacementCount,
    importPicked: () => runFlow(readPickedFile),
    restoreBackup: (backup: DeviceBackup) => runFlow(() => readDeviceBackup(backup)),
    restoreSnapshot: (snapshot: RollbackSnapshot) => runFlow(() => readRollbackSnapshot(snapshot)),
  };
}
