import { useTranslation } from 'react-i18next';

import { describeFailure } from './describeFailure';
import { NewPassphraseSheet } from './NewPassphraseSheet';
import { useHouseholdImport } from './useHouseholdImport';
import { usePresent } from '../common/OverlayHost';
import { useProgress } from '../common/useProgress';

/** What the sections of Backup & data share: progress, the passphrase sheet and one problem. */
export function useDataTasks() {
  const { t } = useTranslation();
  const present = usePresent();
  const withProgress = useProgress();
  const { setProblem, ...importing } = useHouseholdImport();

  async function run(task: () => Promise<unknown>): Promise<void> {
    setProblem(undefined);
    try {
      await withProgress(t('data.working'), task);
    } catch (error) {
      setProblem(describeFailure(t, error, t('data.failed')));
    }
  }

  async function runWithPassphrase(
    submitLabel: string,
    task: (passphrase: string) => Promise<unknown>,
  ) {
    const passphrase = await present<string>((close) => (
      <NewPassphraseSheet submitLabel={submitLabel} onClose={close} />
    ));
    if (passphrase) await run(() => task(passphrase));
  }

  return { ...importing, run, runWithPassphrase };
}

export interface DataSectionProps {
  tasks: ReturnType<typeof useDataTasks>;
}
