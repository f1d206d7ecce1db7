import { cancelContract, type CancelDeadline } from '../../budget/contracts';
import { calculateUnusedCents } from '../../budget/edits/lifecycle';
import { useRootSelector } from '../../hooks/store';
import { useSaveItem } from '../../hooks/useSaveItem';
import { selectRoundingUnit } from '../../store/selectors/household';
import { useEndSheet } from '../lifecycle/useEndSheet';
import { useLifecycleTexts } from '../lifecycle/useLifecycleTexts';

/** Returns a function that ends an item with a term. It asks first if a refund is possible. */
export function useCancellation() {
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const saveItem = useSaveItem();
  const showEndSheet = useEndSheet();
  const { describeEnd } = useLifecycleTexts();

  return (deadline: CancelDeadline) => {
    const { item, termEndDate } = deadline;
    const cancelled = cancelContract(deadline);
    const needsRefundAnswer = calculateUnusedCents(item, termEndDate, roundingUnit) > 0;
    if (needsRefundAnswer) void showEndSheet(item, termEndDate);
    else saveItem(cancelled, `${item.name}: ${describeEnd(cancelled)}`);
  };
}
