import type { ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { useConfirmDiscard } from '../common/useChoiceDialog';

interface Props {
  title: string;
  isDirty(): boolean;
  submitLabel?: string;
  submitID?: string;
  children: ReactNode;
  onSubmit(): void;
  onClose(): void;
}

/** A short form in a sheet, which asks before it drops what was typed. */
export function FormSheet({
  title,
  isDirty,
  submitLabel,
  submitID = 'sheet-submit',
  children,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const close = async () => {
    if (!isDirty() || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <Button
          label={submitLabel ?? t('common.save')}
          testID={submitID}
          onPress={() => onSubmit()}
        />
      }
    >
      {children}
    </Sheet>
  );
}
