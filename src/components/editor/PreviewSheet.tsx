import type { ReactNode } from 'react';

import { EditPreviewTable } from './EditPreviewTable';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface Props {
  title: string;
  before: RecurringItem;
  after: RecurringItem;
  children?: ReactNode;
  /** Receives `after` on Save, so that what is saved is what was shown. */
  onClose(confirmed?: RecurringItem): void;
}

export function PreviewSheet({ title, before, after, children, onClose }: Props) {
  const { t } = useTranslation();
  const footer = (
    <Button label={t('common.save')} testID="sheet-submit" onPress={() => onClose(after)} />
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {children}
      <EditPreviewTable before={before} after={after} />
    </Sheet>
  );
}
