import { ContractSheet } from './ContractSheet';
import type { ContractFields } from './contractValues';
import { useRootDispatch } from '../../hooks/store';
import { askToRemind } from '../../store/thunks/reminders';
import type { RecurringItem } from '../../types/item';
import { usePresent } from '../common/OverlayHost';

/**
 * Returns a function that edits the contract and note of an item, stored or not, and saves nothing.
 * It resolves to the new fields, or to `undefined` if they are unchanged.
 */
export function useContractSheet(onPermissionAnswer?: () => void) {
  const present = usePresent();
  const dispatch = useRootDispatch();

  return async (item: RecurringItem, onlyField?: keyof ContractFields) => {
    const fields = await present<ContractFields>((close) => (
      <ContractSheet item={item} onlyField={onlyField} onClose={close} />
    ));
    // The reminders of a term need the notification permission.
    if (fields?.contract && !item.contract) void dispatch(askToRemind()).then(onPermissionAnswer);
    return fields;
  };
}
