import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { changeShared } from '../../budget/edits/values';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ProGate } from '../../components/pro/ProGate';
import { useFormat, useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { usePersonName } from '../../hooks/usePersonName';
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
          data={costs}
          keyExtractor={({ item }) => item.id}
          ListHeaderComponent={<Note>{t('split.sharedNote')}</Note>}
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
          renderItem={({ item: { item, terms } }) => (
            <SwitchRow
              title={item.name}
              detail={t('split.paidBy', {
                name: getPersonName(terms.personId),
              })}
              value={format.money(terms.amountCents)}
              valueDetail={format.interval(terms.schedule)}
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
