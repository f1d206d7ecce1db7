import { View } from 'react-native';

import { useTimestampFormat } from './useTimestampFormat';
import { useTranslation } from '../../i18n/useTranslation';
import type { RollbackSnapshot } from '../../services/storage/rollbackRepository';
import { IconButton } from '../common/IconButton';
import { getRowPosition, ListRow } from '../common/ListRow';
import { Note } from '../common/Note';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  snapshots: RollbackSnapshot[];
  /** False where the list is shown outside the app lock. */
  showsItemNames: boolean;
  onRestore(snapshot: RollbackSnapshot): void;
  onDelete?(snapshot: RollbackSnapshot): void;
}

function joinItemNames({ firstItemNames, itemCount = 0 }: RollbackSnapshot): string {
  return firstItemNames.join(', ') + (itemCount > firstItemNames.length ? ', …' : '');
}

/** The households that were replaced. It renders nothing if there are none. */
export function RollbackList({ snapshots, showsItemNames, onRestore, onDelete }: Props) {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormat();
  if (snapshots.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('data.rollback.title')} />
      <Note>{t('data.rollback.about')}</Note>
      <View>
        {snapshots.map((snapshot, index) => {
          const time = formatTimestamp(snapshot.replacedAt);
          const count = snapshot.itemCount;
          const deleteButton = onDelete && (
            <IconButton
              icon="trash-outline"
              label={t('data.rollback.deleteNamed', { time })}
              tone="expense"
              testID="rollback-delete"
              onPress={() => onDelete(snapshot)}
            />
          );
          return (
            <ListRow
              key={snapshot.slot}
              position={getRowPosition(index, snapshots.length)}
              title={time}
              detail={
                count === undefined
                  ? t('data.rollback.needsUpdate')
                  : t('common.itemCount', { count })
              }
              footnote={showsItemNames ? joinItemNames(snapshot) : undefined}
              accessory={deleteButton}
              hasChevron={!onDelete}
              testID="rollback-row"
              onPress={() => onRestore(snapshot)}
            />
          );
        })}
      </View>
    </>
  );
}
