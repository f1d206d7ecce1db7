import { useState } from 'react';

import { sumBy } from '../../budget/collections';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/layout';
import { ErrorMessage } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { useConfirmDiscard } from '../../components/common/useChoiceDialog';
import { useOptionPicker } from '../../components/common/useOptionPicker';
import { PreviewList } from '../../components/spreadsheet/PreviewList';
import { PreviewSettings } from '../../components/spreadsheet/PreviewSettings';
import { PreviewSummary } from '../../components/spreadsheet/PreviewSummary';
import { usePreview } from '../../components/spreadsheet/usePreview';
import { useRootStore } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useUndoable } from '../../hooks/useUndoable';
import { describeLimit } from '../../i18n/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { findExceededLimit } from '../../store/selectors/spreadsheet';
import { importSpreadsheet } from '../../store/thunks/spreadsheet';
import type { ScreenProps } from '../../types/routes';
import type { Table } from '../../types/spreadsheet';

export function SpreadsheetScreen({ route }: ScreenProps<'Spreadsheet'>) {
  const [table, setTable] = useState(route.params.tables[0]);
  return (
    <TablePreview key={table.sheetName} {...route.params} table={table} onChangeTable={setTable} />
  );
}

interface Props {
  table: Table;
  tables: readonly Table[];
  /** Pasted rows may have been typed, and then exist nowhere else. */
  isPasted?: boolean;
  onChangeTable(table: Table): void;
}

function TablePreview({ table, tables, isPasted = false, onChangeTable }: Props) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const confirmDiscard = useConfirmDiscard();
  const runUndoable = useUndoable();
  const store = useRootStore();
  const [limitMessage, setLimitMessage] = useState<string>();
  const preview = usePreview(table);
  const leave = useLeaveGuard(() => preview.isChanged || isPasted);
  const count = preview.selectedRows.length;

  async function chooseSheet() {
    const options = tables.map(({ sheetName = '', sections }, value) => ({
      value,
      label: sheetName,
      detail: t('spreadsheet.rowCount', { count: sumBy(sections, ({ rows }) => rows.length) }),
    }));
    const index = await pickOption(t('spreadsheet.sheet'), options, tables.indexOf(table));
    const chosen = index === undefined ? undefined : tables[index];
    if (!chosen || chosen === table) return;
    if (!preview.isChanged || (await confirmDiscard())) onChangeTable(chosen);
  }

  function addItems() {
    const limit = findExceededLimit(store.getState(), preview.additions);
    if (limit) return setLimitMessage(describeLimit(t, limit));
    leave();
    runUndoable(
      importSpreadsheet(preview.additions, preview.adoptedCurrency),
      t('spreadsheet.added', { count }),
    );
  }

  return (
    <StackedScreen
      closes
      title={t('spreadsheet.title')}
      footer={
        <>
          {limitMessage && <ErrorMessage testID="import-error">{limitMessage}</ErrorMessage>}
          <Button
            label={count > 0 ? t('spreadsheet.confirm', { count }) : t('spreadsheet.nothingToAdd')}
            disabled={count === 0}
            testID="spreadsheet-confirm"
            onPress={addItems}
          />
        </>
      }
    >
      <PreviewList
        preview={preview}
        header={
          <Column $gap="sm">
            <PreviewSummary preview={preview} />
            <PreviewSettings
              preview={preview}
              onChooseSheet={tables.length > 1 ? chooseSheet : undefined}
            />
          </Column>
        }
      />
    </StackedScreen>
  );
}
