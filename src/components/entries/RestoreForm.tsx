import type { EntryScreenProps } from './EntryFormScreen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { Button } from '../common/Button';
import { Panel } from '../common/layout';
import { StackedScreen } from '../common/Screen';
import { Scroll } from '../common/scrolling';
import { Text } from '../common/Text';

interface Props extends EntryScreenProps {
  note: string;
  restored: RecurringItem;
}

/** Takes the place of the form of a skipped payment or a deleted share. */
export function RestoreForm({ title, renderHeader, note, restored }: Props) {
  const { t } = useTranslation();
  const saveItem = useSaveItem();
  const leave = useLeaveGuard(() => false);

  function restoreAndLeave() {
    saveItem(restored, t('entries.restored'));
    leave();
  }

  return (
    <StackedScreen
      title={title}
      footer={
        <Button label={t('entries.bringBack')} testID="entry-restore" onPress={restoreAndLeave} />
      }
    >
      <Scroll form>
        {renderHeader(() => false)}
        <Panel>
          <Text>{note}</Text>
        </Panel>
      </Scroll>
    </StackedScreen>
  );
}
