import { useTranslation } from 'react-i18next';

import { restoreEntry } from '../../budget/edits/overrides';
import type { Entry } from '../../budget/entries';
import { Icon } from '../../components/common/Icon';
import { Note } from '../../components/common/Note';
import { PressGuard } from '../../components/common/PressGuard';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { NoEntries } from '../../components/entries/NoEntries';
import { ItemCardRow } from '../../components/items/ItemCardRow';
import { useFormat, useRootDispatch } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { saveItem } from '../../store/thunks/items';
import type { ScreenProps } from '../../types/routes';

export function DeletedEntriesScreen({ route, navigation }: ScreenProps<'DeletedEntries'>) {
  const { month } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useRootDispatch();
  const { deleted } = useMonth(month);

  function saveRestoredEntry(entry: Entry) {
    dispatch(saveItem(restoreEntry(entry)));
    if (deleted.length === 1) navigation.goBack();
  }

  return (
    <StackedScreen title={t('entries.deletedTitle')}>
      <List
        data={deleted}
        ListHeaderComponent={
          <Note>{t('entries.deletedNote', { month: format.month(month) })}</Note>
        }
        ListEmptyComponent={NoEntries}
        renderItem={({ item: entry }) => (
          <ItemCardRow
            item={entry.item}
            detail={entry.sources ? format.month(month) : format.day(entry.payment.dueDate)}
            value={format.flow(entry.item.kind, entry.amountCents)}
            valueDetail={t('entries.bringBack')}
            trailing={<Icon name="arrow-undo" tone="primary" />}
            onPress={() => saveRestoredEntry(entry)}
          />
        )}
      />
      <PressGuard key={deleted.length} />
    </StackedScreen>
  );
}
