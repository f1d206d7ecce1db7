import { EndSheet } from './EndSheet';
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { usePresent } from '../common/OverlayHost';

/** Returns a function that offers to end an item, and resolves to whether a change was saved. */
export function useEndSheet() {
  const present = usePresent();
  return async (item: RecurringItem, offeredDate?: Day): Promise<boolean> => {
    const isSaved = await present<boolean>((close) => (
      <EndSheet item={item} offeredDate={offeredDate} onClose={close} />
    ));
    return isSaved ?? false;
  };
}
