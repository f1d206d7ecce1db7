import type { AppThunk } from '..';
import { firstDayOf, listMonths, shiftMonth } from '../../budget/calendar';
import { monthsSettled } from '../events';
import { selectThisMonth } from '../selectors/household';
import { type BookedSettlement, selectSplitter } from '../selectors/split';

/** Books a settlement for each month that has ended since the last time, once. */
export const settleEndedMonths =
  (): AppThunk =>
  (dispatch, getState, { newId }) => {
    const state = getState();
    const split = selectSplitter(state);
    const thisMonth = selectThisMonth(state);
    const { openMonth } = state.splitSettings;
    if (!split || (openMonth && openMonth >= thisMonth)) return;

    const ended = openMonth ? listMonths(openMonth, thisMonth) : [];
    const booked = ended.flatMap((month): BookedSettlement[] => {
      const { transfer } = split(month);
      if (!transfer || state.settlements.some((settled) => settled.month === month)) return [];
      const entryId = newId();
      const bookedIn = shiftMonth(month, 1);
      return [
        {
          settlement: { id: newId(), month, entryId, ...transfer },
          entry: {
            id: entryId,
            kind: 'settlement',
            month: bookedIn,
            dueDate: firstDayOf(bookedIn),
            amountCents: transfer.amountCents,
            overridden: false,
            deleted: false,
          },
        },
      ];
    });
    dispatch(monthsSettled({ openMonth: thisMonth, booked }));
  };
