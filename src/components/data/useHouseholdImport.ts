import { useImportFlow } from './useImportFlow';
import { isEmptyHousehold } from '../../budget/emptyHousehold';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { selectSettings } from '../../store/selectors/household';
import { importHousehold } from '../../store/thunks/importing';
import { useSpreadsheetImport } from '../spreadsheet/useSpreadsheetImport';

/** The import flow of the running app. A picked spreadsheet opens its preview instead. */
export function useHouseholdImport() {
  const { openOtherFile } = useSpreadsheetImport();
  const dispatch = useRootDispatch();
  return useImportFlow({
    settings: useRootSelector(selectSettings),
    hasCurrentData: !useRootSelector(isEmptyHousehold),
    replace: (household, restoredSlot) => dispatch(importHousehold(household, restoredSlot)),
    openOtherFile,
  });
}
