import { useNavigation } from '@react-navigation/native';

import { describeRefusal } from './describeRefusal';
import { PasteSheet } from './PasteSheet';
import type { NonEmpty } from '../../budget/collections';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import type { Bytes } from '../../services/cryptography';
import type { ReadableFile } from '../../services/files';
import { readFileTables } from '../../services/spreadsheet/readTables';
import {
  SpreadsheetError,
  type SpreadsheetProblem,
} from '../../services/spreadsheet/SpreadsheetError';
import type { Table } from '../../types/spreadsheet';
import { ErrorMessage } from '../common/Note';
import { usePresent } from '../common/OverlayHost';
import { Sheet } from '../common/Sheet';
import { useProgress } from '../common/useProgress';

const NOT_A_SPREADSHEET: readonly SpreadsheetProblem[] = [
  'empty',
  'json',
  'unsupported',
  'noTable',
];

/**
 * The ways to reach the preview. `showProblem` receives the message for a refused file, and
 * `undefined` when a new attempt starts. By default, the message appears in a sheet.
 */
export function useSpreadsheetImport(showProblem?: (message: string | undefined) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const present = usePresent();
  const withProgress = useProgress();

  function showRefusal(error: unknown) {
    const message = describeRefusal(t, error);
    if (showProblem) return showProblem(message);
    void present((close) => (
      <Sheet title={t('spreadsheet.refused')} onClose={close}>
        <ErrorMessage testID="import-error">{message}</ErrorMessage>
      </Sheet>
    ));
  }

  async function openFile(file: ReadableFile) {
    const tables = await withProgress(t('spreadsheet.reading'), () => readFileTables(file));
    navigation.navigate('Spreadsheet', { tables });
  }

  async function pickFile() {
    showProblem?.(undefined);
    try {
      const file = await files.pick();
      if (file) await openFile(file);
    } catch (error) {
      showRefusal(error);
    }
  }

  async function pasteRows() {
    showProblem?.(undefined);
    const tables = await present<NonEmpty<Table>>((close) => <PasteSheet onClose={close} />);
    if (tables) navigation.navigate('Spreadsheet', { tables, isPasted: true });
  }

  /** For a file that was picked as a backup. Resolves to false if it is no spreadsheet either. */
  async function openOtherFile(bytes: Bytes): Promise<boolean> {
    try {
      await openFile({ size: bytes.length, read: async () => bytes });
    } catch (error) {
      if (!(error instanceof SpreadsheetError) || NOT_A_SPREADSHEET.includes(error.problem))
        return false;
      showRefusal(error);
    }
    return true;
  }

  return { pickFile, pasteRows, openOtherFile };
}
