import type { TFunction } from 'i18next';

import {
  MAX_SPREADSHEET_BYTES,
  MAX_SPREADSHEET_COLUMNS,
  MAX_SPREADSHEET_ROWS,
  MAX_UNPACKED_BYTES,
} from '../../services/spreadsheet/limits';
import { SpreadsheetError } from '../../services/spreadsheet/SpreadsheetError';

/** The message for an error from reading a file or a paste. */
export function describeRefusal(t: TFunction, error: unknown): string {
  if (!(error instanceof SpreadsheetError)) return t('spreadsheet.problem.unreadable');
  return t(`spreadsheet.problem.${error.problem}`, {
    number: error.rowNumber ?? 0,
    rows: MAX_SPREADSHEET_ROWS,
    columns: MAX_SPREADSHEET_COLUMNS,
    megabytes: MAX_SPREADSHEET_BYTES / 1e6,
    unpackedMegabytes: MAX_UNPACKED_BYTES / 1e6,
  });
}
