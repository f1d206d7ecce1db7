import type { AppThunk } from '..';
import { listMonthsFrom } from '../../budget/calendar';
import { translatorFor } from '../../i18n';
import { withErrorCode } from '../../services/OperationError';
import { buildItemRows } from '../../services/spreadsheet/exportItems';
import { buildYearRows } from '../../services/spreadsheet/exportYear';
import type { Additions } from '../../services/spreadsheet/preview';
import { spreadsheetImported } from '../events';
import { selectFormat } from '../selectors/household';
import { selectMonth } from '../selectors/months';
import { selectExportSource } from '../selectors/spreadsheet';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';

/** Also ends the first launch. `currency` is set if an empty household adopts that of the list. */
export const importSpreadsheet =
  (additions: Additions, currency?: string): AppThunk =>
  (dispatch) => {
    if (currency) dispatch(settingsChanged({ currency }));
    dispatch(spreadsheetImported(additions));
    dispatch(deviceSettingsChanged({ onboarded: true }));
  };

const shareCsv =
  (nameKey: 'itemsName' | 'yearName', suffix: string, rows: string[][]): AppThunk<Promise<void>> =>
  async (_, getState, { files }) => {
    const { language, region } = selectFormat(getState());
    const name = translatorFor(language)(`spreadsheetFile.${nameKey}`);
    const { encodeCsv } = await import('../../services/spreadsheet/csv');
    const bytes = encodeCsv(rows, region.listSeparator);
    await withErrorCode('shareFailed', () => files.share(`monthroom-${name}-${suffix}.csv`, bytes));
  };

export const exportItemsAsCsv = (): AppThunk<Promise<void>> => (dispatch, getState) => {
  const source = selectExportSource(getState());
  return dispatch(shareCsv('itemsName', source.today, buildItemRows(source)));
};

export const exportYearAsCsv =
  (year: number): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const state = getState();
    const months = listMonthsFrom(`${year}-01`, 12).map((month) => selectMonth(state, month));
    return dispatch(
      shareCsv('yearName', String(year), buildYearRows(months, selectExportSource(state))),
    );
  };
