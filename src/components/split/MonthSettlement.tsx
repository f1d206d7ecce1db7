import { useTranslation } from 'react-i18next';

import { SettlementRow, TransferRow } from './SettlementRow';
import { shiftMonth } from '../../budget/calendar';
import { useRootSelector } from '../../hooks/store';
import {
  selectBookedSettlements,
  selectSplitSettings,
  selectSplitter,
} from '../../store/selectors/split';
import type { Month } from '../../types/calendar';

/** The settlement that falls on a month's 1st: the booked one, or until then its forecast. */
export function MonthSettlement({ bookedIn }: { bookedIn: Month }) {
  const { t } = useTranslation();
  const split = useRootSelector(selectSplitter);
  const { openMonth } = useRootSelector(selectSplitSettings);
  const month = shiftMonth(bookedIn, -1);
  const booked = useRootSelector(selectBookedSettlements).find(
    ({ settlement }) => settlement.month === month,
  );

  if (!split || booked?.entry.deleted) return null;
  if (booked) return <SettlementRow {...booked} />;
  const transfer = openMonth && month >= openMonth ? split(month).transfer : undefined;
  return transfer ? (
    <TransferRow month={month} transfer={transfer} valueDetail={t('common.forecast')} />
  ) : null;
}
