import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecryptSheet } from './DecryptSheet';
import { describeFailure } from './describeFailure';
import { ImportPreviewSheet } from './ImportPreviewSheet';
import { useServices } from '../../hooks/useServices';
import { openBackup } from '../../services/backup/backupFile';
import type { ReadableFile } from '../../services/files';
import type { Household } from '../../types/household';
import type { Settings } from '../../types/settings';
import { usePresent } from '../common/OverlayHost';
import { useProgress } from '../common/useProgress';

/** Pick, check, preview, confirm, replace. It needs no store, so recovery can use it too. */
export function useImportFlow(
  settings: Settings,
  replace: (household: Household) => Promise<void>,
) {
  const { t } = useTranslation();
  const { crypto, files } = useServices();
  const present = usePresent();
  const withProgress = useProgress();
  const [problem, setProblem] = useState<string>();

  async function read(file: ReadableFile): Promise<Household | undefined> {
    const { household, unlock } = await withProgress(t('importing.checking'), () =>
      openBackup(crypto, file, settings),
    );
    return unlock
      ? present<Household>((close) => <DecryptSheet unlock={unlock} onClose={close} />)
      : household;
  }

  async function importFrom(source: () => Promise<ReadableFile | undefined>): Promise<void> {
    setProblem(undefined);
    try {
      const file = await source();
      const household = file && (await read(file));
      if (!household) return;
      if (
        !(await present<true>((close) => (
          <ImportPreviewSheet household={household} onClose={close} />
        )))
      )
        return;
      await withProgress(t('importing.restoring'), () => replace(household)).catch(() =>
        setProblem(t('importing.notStored')),
      );
    } catch (error) {
      setProblem(describeFailure(t, error, t('importing.unreadable')));
    }
  }

  return { problem, setProblem, importFrom, importPicked: () => importFrom(() => files.pick()) };
}
