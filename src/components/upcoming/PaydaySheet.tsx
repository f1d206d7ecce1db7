import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { findDefaultPayday, listPaydayCandidates } from '../../budget/paydays';
import { useFormat, useRootDispatch, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectItems } from '../../store/selectors/household';
import { setPaydayIncomes } from '../../store/thunks/payments';
import { Button } from '../common/Button';
import { getRowPosition, ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { ItemCardRow } from '../items/ItemCardRow';

interface Props {
  onSaved(): void;
  onClose(): void;
}

/** Selects the incomes whose payments start a pay period. */
export function PaydaySheet({ onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const dispatch = useRootDispatch();
  const items = useRootSelector(selectItems);
  const candidates = useMemo(() => listPaydayCandidates(items, today), [items, today]);
  const [selectedIds, setSelectedIds] = useState(() =>
    candidates.filter(({ item }) => item.isPayday).map(({ item }) => item.id),
  );

  function toggleIncome(itemId: string) {
    setSelectedIds((ids) =>
      ids.includes(itemId) ? ids.filter((id) => id !== itemId) : [...ids, itemId],
    );
  }

  function saveSelection() {
    dispatch(setPaydayIncomes(selectedIds));
    onSaved();
    onClose();
  }

  return (
    <Sheet
      title={t('upcoming.payday.title')}
      footer={<Button label={t('common.save')} testID="sheet-submit" onPress={saveSelection} />}
      onClose={onClose}
    >
      <ListRow
        title={t('upcoming.payday.automatic')}
        detail={
          findDefaultPayday(candidates, today)?.item.name ?? t('upcoming.payday.noRegularIncome')
        }
        isChecked={selectedIds.length === 0}
        testID="payday-automatic"
        onPress={() => setSelectedIds([])}
      />
      {candidates.length > 0 && <Text variant="label">{t('upcoming.payday.manual')}</Text>}
      <View>
        {candidates.map(({ item, schedule, dueDate, amountCents }, index) => (
          <ItemCardRow
            key={item.id}
            item={item}
            position={getRowPosition(index, candidates.length)}
            detail={
              schedule.isUndated
                ? t('schedule.undated')
                : t('upcoming.payday.next', { day: format.shortDay(dueDate, today) })
            }
            value={format.flow(item.kind, amountCents)}
            isChecked={selectedIds.includes(item.id)}
            testID="payday-income"
            onPress={() => toggleIncome(item.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
