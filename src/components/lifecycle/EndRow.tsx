import { useEndSheet } from './useEndSheet';
import { useLifecycleTexts } from './useLifecycleTexts';
import { removeOpenPause } from '../../budget/pauses';
import { findLastPayment } from '../../budget/payments';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { ListRow, type RowPosition } from '../common/ListRow';

/** Shows the end of an item, or offers to set one. */
export function EndRow({ item, position }: { item: RecurringItem; position?: RowPosition }) {
  const { t } = useTranslation();
  const format = useFormat();
  const showEndSheet = useEndSheet();
  const { describeEnd } = useLifecycleTexts();

  function describeLastPayment() {
    const last = findLastPayment(item);
    const hasPausedInstalments =
      item.end?.paymentCount && last?.key !== findLastPayment(removeOpenPause(item))?.key;
    if (hasPausedInstalments) return t('lifecycle.restAfterPause');
    return last
      ? t('lifecycle.lastPayment', { day: format.day(last.dueDate) })
      : t('lifecycle.beforeFirstPayment');
  }

  return (
    <ListRow
      position={position}
      plainIcon="stop-circle-outline"
      title={item.end ? describeEnd(item) : t('lifecycle.addEnd')}
      detail={item.end ? describeLastPayment() : t('lifecycle.addEndDetail')}
      hasChevron
      testID="end-row"
      onPress={() => showEndSheet(item)}
    />
  );
}
