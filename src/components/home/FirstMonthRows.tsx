import { memo } from 'react';

import { shiftMonth } from '../../budget/calendar';
import { MONTH_REACH } from '../../constants/limits';
import { useFormat, useRootSelector, useThisMonth } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstMonth } from '../../store/selectors/household';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { usePickers } from '../calendar/usePickers';
import { ListRow, type RowPosition } from '../common/ListRow';

function useFirstMonthPicker() {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useThisMonth();
  const firstMonth = useRootSelector(selectFirstMonth);
  const dispatchUndoable = useUndoable();
  const { pickMonth } = usePickers();

  async function openPicker() {
    const range = { min: shiftMonth(thisMonth, -MONTH_REACH), max: thisMonth };
    const pickedMonth = await pickMonth(t('home.firstMonth.title'), firstMonth, range);
    if (!pickedMonth || pickedMonth === firstMonth) return;
    dispatchUndoable(
      settingsChanged({ firstMonth: pickedMonth }),
      t('home.firstMonth.moved', { month: format.month(pickedMonth) }),
    );
  }

  return { monthLabel: format.month(firstMonth), openPicker };
}

/** For Home, in a month before the household's first. */
export const IncompleteMonthRow = memo(function IncompleteMonthRow() {
  const { t } = useTranslation();
  const { monthLabel, openPicker } = useFirstMonthPicker();
  return (
    <ListRow
      plainIcon="information-circle-outline"
      title={t('home.firstMonth.incomplete')}
      detail={t('home.firstMonth.incompleteDetail', { month: monthLabel })}
      hasChevron
      testID="incomplete-month"
      onPress={openPicker}
    />
  );
});

/** For the More menu. */
export function FirstMonthMenuRow({ position }: { position?: RowPosition }) {
  const { t } = useTranslation();
  const { monthLabel, openPicker } = useFirstMonthPicker();
  return (
    <ListRow
      position={position}
      icon="calendar"
      title={t('home.firstMonth.title')}
      detail={monthLabel}
      hasChevron
      testID="more-firstMonth"
      onPress={openPicker}
    />
  );
}
