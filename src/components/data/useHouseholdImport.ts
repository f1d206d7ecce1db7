import { type ImportFlowOptions, useImportFlow } from './useImportFlow';
import { isEmptyHousehold } from '../../budget/emptyHousehold';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { selectSettings } from '../../store/selectors/household';
import { importHousehold } from '../../store/thunks/importing';

/** The import flow of the running app. */
export function useHouseholdImport({
  openOtherFile,
}: Pick<ImportFlowOptions, 'openOtherFile'> = {}) {
  const dispatch = useRootDispatch();
  return useImportFlow({
    settings: useRootSelector(selectSettings),
    hasCurrentData: !useRootSelector(isEmptyHousehold),
    replace: (household, restoredSlot) => dispatch(importHousehold(household, restoredSlot)),
    openOtherFile,
  });
}
