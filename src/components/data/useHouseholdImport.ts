import { useImportFlow } from './useImportFlow';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { translatorFor } from '../../i18n';
import { selectSettings } from '../../store/selectors/household';
import { importHousehold } from '../../store/thunks/importing';
import { askToRemind } from '../../store/thunks/reminders';
import { showNotice } from '../common/notices';

/** Imports into the running app. */
export function useHouseholdImport() {
  const dispatch = useRootDispatch();
  return useImportFlow(useRootSelector(selectSettings), async (household) => {
    await dispatch(importHousehold(household));
    showNotice(translatorFor(household.settings.language)('importing.done'));
    // A new phone has no notification permission yet.
    if (household.recurringItems.some((item) => item.remind)) void dispatch(askToRemind());
  });
}
