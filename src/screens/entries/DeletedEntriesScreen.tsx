import { restoreEntry } from '../../budget/edits/overrides';
import { calculateRestoredCents } from '../../budget/edits/singlePayments';
import type { Entry } from '../../budget/entries';
import { Icon } from '../../components/common/Icon';
import { getRowPosition } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { PressGuard } from '../../components/common/PressGuard';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { NoEntries } from '../../components/entries/NoEntries';
import { ItemCardRow } from '../../components/items/ItemCardRow';
import { space } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useMonth } from '../../hooks/useMonth';
import { useSaveItem } from '../../hooks/useSaveItem';
import { useTranslation } from '../../i18n/useTranslation';
import { selectRoundingUnit } from '../../store/selectors/household';
import type { ScreenProps } from '../../types/routes';

export function DeletedEntriesScreen({ route, navigation }: ScreenProps<'DeletedEntries'>) {
  const { month } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const saveItem = useSaveItem();
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const { deleted } = useMonth(month);

  function saveRestoredEntry(entry: Entry) {
    saveItem(restoreEntry(entry), t('entries.restored'));
    if (deleted.length === 1) navigation.goBack();
  }

  return (
    <StackedScreen title={t('entries.deletedTitle')}>
      <List
        grouped
        data={deleted}
        ListHeaderComponent={
          <Note>{t('entries.deletedNote', { month: format.month(month) })}</Note>
        }
        ListHeaderComponentStyle={{ marginBottom: space.md }}
        ListEmptyComponent={NoEntries}
        renderItem={({ item: entry, index }) => (
          <ItemCardRow
            position={getRowPosition(index, deleted.length)}
            item={entry.item}
            detail={entry.sources ? format.month(month) : format.day(entry.payment.dueDate)}
            value={format.flow(entry.item.kind, calculateRestoredCents(entry, roundingUnit))}
            valueDetail={t('entries.bringBack')}
            trailing={<Icon name="arrow-undo" tone="primary" />}
            testID="deleted-entry"
            onPress={() => saveRestoredEntry(entry)}
          />
        )}
      />
      <PressGuard key={deleted.length} />
    </StackedScreen>
  );
}
