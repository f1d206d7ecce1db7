import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { changeShared } from '../../budget/edits/values';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { getRowPosition } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ProGate } from '../../components/pro/ProGate';
import { space } from '../../constants/tokens';
import { useFormat, useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { usePersonName } from '../../hooks/usePersonName';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCurrentSummaries } from '../../store/selectors/items';
import { saveItem } from '../../store/thunks/items';

export function SharedItemsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useRootDispatch();
  const thisMonth = useThisMonth();
  const getPersonName = usePersonName();
  const costs = useRootSelector(selectCurrentSummaries).filter(
    ({ item }) => item.kind === 'expense',
  );

  return (
    <StackedScreen title={t('split.shared')}>
      <ProGate>
        <List
          grouped
          data={costs}
          keyExtractor={({ item }) => item.id}
          ListHeaderComponent={<Note>{t('split.sharedNote')}</Note>}
          ListHeaderComponentStyle={styles.note}
          ListEmptyComponent={
            <EmptyState
              icon="list"
              title={t('items.empty.title')}
              message={t('items.empty.message')}
            >
              <Button
                label={t('items.add')}
                onPress={() => navigation.navigate('ItemEditor', {})}
              />
            </EmptyState>
          }
          renderItem={({ item: { item, terms }, index }) => (
            <SwitchRow
              position={getRowPosition(index, costs.length)}
              title={item.name}
              detail={[
                format.interval(terms.schedule),
                t('split.paidBy', { name: getPersonName(terms.personId) }),
              ].join(' · ')}
              value={format.money(terms.amountCents)}
              isOn={terms.isShared}
              testID="shared-row"
              onChange={(shared) => dispatch(saveItem(changeShared(item, thisMonth, shared)))}
            />
          )}
        />
      </ProGate>
    </StackedScreen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: space.sm },
});
