import type { ReactNode } from 'react';

import { DeferredEditPreview } from './DeferredEditPreview';
import { useSaveItem } from '../../hooks/useSaveItem';
import type { RecurringItem } from '../../types/item';
import { FormSheet } from '../forms/FormSheet';

export interface ItemSheetProps {
  item: RecurringItem;
  onClose(isSaved?: boolean): void;
}

interface Props extends ItemSheetProps {
  title: string;
  /** The item as Save stores it. Pass `item` itself while the input is unchanged or invalid. */
  edited: RecurringItem;
  savedMessage: string;
  isDirty: boolean;
  submitLabel?: string;
  children: ReactNode;
  /** The `handleSubmit` of the sheet's text fields, if it shows any. */
  handleSubmit?(onValid: () => void): () => void;
}

/** A sheet that shows the effect of one edit, and saves it with Undo. */
export function ItemEditSheet(props: Props) {
  const { item, edited, savedMessage, isDirty, children, handleSubmit, onClose, ...sheetProps } =
    props;
  const saveItem = useSaveItem();

  function saveEdit() {
    if (edited !== item) saveItem(edited, savedMessage);
    onClose(edited !== item);
  }

  return (
    <FormSheet
      {...sheetProps}
      isDirty={() => isDirty}
      onSubmit={handleSubmit?.(saveEdit) ?? saveEdit}
      onClose={onClose}
    >
      {children}
      <DeferredEditPreview item={item} edited={edited} />
    </FormSheet>
  );
}
