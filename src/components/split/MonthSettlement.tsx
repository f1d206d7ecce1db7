import { shallowEqual } from 'react-redux';

import { SettlementRow } from './SettlementRow';
import { shiftMonth } from '../../budget/calendar';
import { useRootSelector } from '../../hooks/store';
import { selectSettlementFinder } from '../../store/selectors/split';
import type { Month } from '../../types/calendar';

/** The settlement that falls on the 1st of `bookedIn`, unless it is deleted or was always zero. */
export function MonthSettlement({ bookedIn }: { bookedIn: Month }) {
  const settlement = useRootSelector(
    (state) => selectSettlementFinder(state)(shiftMonth(bookedIn, -1)),
    shallowEqual,
  );
  if (!settlement || settlement.record?.isDeleted) return null;
  if (settlement.amountCents === 0 && !settlement.record?.calculatedCents) return null;
  return <SettlementRow settlement={settlement} />;
}
