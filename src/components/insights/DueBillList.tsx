import { InsightHeader } from './InsightHeader';
import { sortPayments } from '../../budget/monthPayments';
import { filterUnpaidBills, getPaymentId } from '../../budget/paymentStatus';
import { sumPayments } from '../../budget/paymentTotals';
import { useFormat, useRootSelector, useToday } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectDueBills } from '../../store/selectors/months';
import type { Month } from '../../types/calendar';
import { getRowPosition } from '../common/ListRow';
import { Note } from '../common/Note';
import { List } from '../common/scrolling';
import { PaymentListRow } from '../entries/PaymentListRow';

export function DueBillList({ month }: { month: Month }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bills = sortPayments(useRootSelector((state) => selectDueBills(state, month)));
  const unpaidBills = filterUnpaidBills(bills, useToday());

  function describeUnpaidBills() {
    if (bills.length === 0) return t('insights.due.none');
    if (unpaidBills.length === 0) return t('insights.due.allPaid');
    return t('insights.due.unpaid', { amount: format.money(sumPayments(unpaidBills)) });
  }

  return (
    <List
      grouped
      data={bills}
      keyExtractor={getPaymentId}
      ListHeaderComponent={
        <InsightHeader
          label={format.month(month)}
          value={format.money(sumPayments(bills))}
          note={describeUnpaidBills()}
        >
          <Note>{t('insights.due.explanation', { month: format.monthName(month) })}</Note>
        </InsightHeader>
      }
      renderItem={({ item: payment, index }) => (
        <PaymentListRow
          payment={payment}
          position={getRowPosition(index, bills.length)}
          testID="insight-row"
        />
      )}
    />
  );
}
