import { View } from 'react-native';

import { SourceRows } from './SourceRows';
import { useSpreadsheetImport } from './useSpreadsheetImport';
import { getYear } from '../../budget/calendar';
import { MONTH_REACH } from '../../constants/limits';
import { useRootDispatch, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectItems } from '../../store/selectors/household';
import { exportItemsAsCsv, exportYearAsCsv } from '../../store/thunks/spreadsheet';
import type { RecurringItem } from '../../types/item';
import { ListRow } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { useOptionPicker } from '../common/useOptionPicker';
import type { DataSectionProps } from '../data/useDataTasks';

/** From next year back to the earliest item's start, as far as Home reaches. */
function listExportYears(items: readonly RecurringItem[], thisYear: number): number[] {
  const earliestYear = Math.min(thisYear, ...items.map(({ startDate }) => getYear(startDate)));
  const pastYearCount = Math.min(thisYear - earliestYear, MONTH_REACH / 12);
  return Array.from({ length: pastYearCount + 2 }, (_, offset) => thisYear + 1 - offset);
}

/** The spreadsheet rows of Backup & data. */
export function SpreadsheetSection({ tasks }: DataSectionProps) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const pickOption = useOptionPicker();
  const { pickFile, pasteRows } = useSpreadsheetImport(tasks.setProblem);
  const items = useRootSelector(selectItems);
  const thisYear = getYear(useToday());

  async function exportYear() {
    const options = listExportYears(items, thisYear).map((value) => ({
      value,
      label: String(value),
    }));
    const year = await pickOption(t('spreadsheet.chooseYear'), options, thisYear);
    if (year) await tasks.run(() => dispatch(exportYearAsCsv(year)));
  }

  return (
    <>
      <SectionTitle title={t('spreadsheet.section')} />
      <SourceRows onPickFile={pickFile} onPasteRows={pasteRows} />
      {items.length > 0 && (
        <View>
          <ListRow
            {...t('spreadsheet.exportItems', { returnObjects: true })}
            position="first"
            plainIcon="list-outline"
            hasChevron
            testID="spreadsheet-export-items"
            onPress={() => tasks.run(() => dispatch(exportItemsAsCsv()))}
          />
          <ListRow
            {...t('spreadsheet.exportYear', { returnObjects: true })}
            position="last"
            plainIcon="calendar-outline"
            hasChevron
            testID="spreadsheet-export-year"
            onPress={exportYear}
          />
        </View>
      )}
    </>
  );
}
