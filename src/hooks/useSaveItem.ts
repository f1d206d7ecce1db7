import { useUndoable } from './useUndoable';
import { saveItem } from '../store/thunks/items';
import type { RecurringItem } from '../types/item';

/** Returns a function that saves an edited item, and shows `message` with Undo. */
export function useSaveItem() {
  const dispatchWithUndo = useUndoable();
  return (item: RecurringItem, message: string) => dispatchWithUndo(saveItem(item), message);
}
