import type { ReactNode } from 'react';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { Button } from '../common/Button';
import { PressGuard } from '../common/PressGuard';
import { StackedScreen } from '../common/Screen';
import { Scroll } from '../common/scrolling';

export interface EntryScreenProps {
  title: string;
  /** Renders what is above the fields. `isDirty` returns whether they hold unsaved input. */
  renderHeader(isDirty: () => boolean): ReactNode;
}

interface Props extends EntryScreenProps {
  isDirty(): boolean;
  savedMessage: string;
  removal: { label: string; savedMessage: string; item: RecurringItem };
  children: ReactNode;
  /** Validates the fields, and passes the edited item to `onValid`. */
  onSubmit(onValid: (edited: RecurringItem) => void): void;
}

/** The frame of the entry screen's forms. Saving and removing both leave it, and can be undone. */
export function EntryFormScreen(props: Props) {
  const { title, renderHeader, isDirty, savedMessage, removal, children, onSubmit } = props;
  const { t } = useTranslation();
  const saveItem = useSaveItem();
  const leave = useLeaveGuard(isDirty);

  function saveAndLeave(item: RecurringItem, message: string) {
    saveItem(item, message);
    leave();
  }

  const submitForm = () => onSubmit((edited) => saveAndLeave(edited, savedMessage));
  return (
    <StackedScreen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          testID="entry-save"
          onPress={() => (isDirty() ? submitForm() : leave())}
        />
      }
    >
      <Scroll form>
        {renderHeader(isDirty)}
        {children}
        <Button
          kind="danger"
          label={removal.label}
          testID="entry-delete"
          onPress={() => saveAndLeave(removal.item, removal.savedMessage)}
        />
      </Scroll>
      <PressGuard />
    </StackedScreen>
  );
}
