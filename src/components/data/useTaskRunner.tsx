import { describeError } from './describeError';
import { NewPassphraseSheet } from './NewPassphraseSheet';
import { useTranslation } from '../../i18n/useTranslation';
import { usePresent } from '../common/OverlayHost';
import { useProgress } from '../common/useProgress';
import { usePresentProSheet } from '../pro/usePresentProSheet';

/** Runs tasks behind the progress overlay. `onSettled` gets `undefined` after a success. */
export function useTaskRunner(onSettled: (errorMessage: string | undefined) => void) {
  const { t } = useTranslation();
  const presentSheet = usePresent();
  const presentProSheet = usePresentProSheet();
  const withProgress = useProgress();

  const run = (task: () => Promise<unknown>): Promise<void> =>
    withProgress(t('data.working'), task).then(
      () => onSettled(undefined),
      (error: unknown) => onSettled(describeError(t, error)),
    );

  async function runWithPassphrase(
    submitLabel: string,
    task: (passphrase: string) => Promise<unknown>,
    { requiresPro = false } = {},
  ) {
    const present = requiresPro ? presentProSheet : presentSheet;
    const passphrase = await present<string>((close) => (
      <NewPassphraseSheet submitLabel={submitLabel} onClose={close} />
    ));
    if (passphrase) await run(() => task(passphrase));
  }

  return { run, runWithPassphrase };
}
