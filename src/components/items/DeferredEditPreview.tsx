import { memo, useDeferredValue } from 'react';

import type { RecurringItem } from '../../types/item';
import { EditPreviewTable } from '../editor/EditPreviewTable';

const MemoizedTable = memo(EditPreviewTable);

/** Shows the effect of an edit after the keystroke that made it has painted. */
export function DeferredEditPreview({ item, edited }: Record<'item' | 'edited', RecurringItem>) {
  const before = useDeferredValue(item);
  const after = useDeferredValue(edited);
  return before === after ? null : <MemoizedTable before={before} after={after} />;
}
