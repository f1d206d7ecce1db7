import { weakMapMemoize } from '@reduxjs/toolkit';

import { createSelector } from './createSelector';
import { selectFirstMonth, selectItems, selectToday } from './household';
import { selectMonthPaymentLookup } from './months';
import { shiftDay } from '../../budget/calendar';
import { compareText } from '../../budget/collections';
import { listCancelDeadlines } from '../../budget/contracts';
import type { Entry } from '../../budget/entries';
import { listSections } from '../../budget/itemMonths';
import { memoizeByIdentity } from '../../budget/memoize';
import type { Payment } from '../../budget/payments';
import {
  filterUnpaidBills,
  getPaymentId,
  getPaymentStatus,
  listPastManualPayments,
} from '../../budget/paymentStatus';
import { createPayPeriods, findFirstShortfall } from '../../budget/payPeriods';
import { listUpcomingSections } from '../../budget/upcoming';
import type { RootState } from '../rootReducer';

const DEADLINE_WARNING_DAYS = 30;

/** Memoised by item, so that a tick scans the history of one item only. */
const getPastManualPayments = weakMapMemoize(listPastManualPayments);

export const selectPayPeriods = createSelector(
  [selectItems, selectToday, selectFirstMonth, selectMonthPaymentLookup],
  createPayPeriods,
);

/**
 * Returns a predicate for the payments that are listed as still to come: those due from today on,
 * and overdue ones. One that was ticked today still matches, so that a tick never moves its row.
 */
export const selectPendingPredicate = createSelector(
  [selectToday, (state: RootState) => state.session.tickedPaymentIds],
  (today, tickedPaymentIds) =>
    (payment: Payment): boolean => {
      if (payment.dueDate >= today || getPaymentStatus(payment, today) === 'overdue') return true;
      return !!payment.override?.isPaid && tickedPaymentIds.includes(getPaymentId(payment));
    },
);

/** Returns a `listSections` that is cached for each list of entries. */
export const selectSectionLister = createSelector([selectPendingPredicate], (isPending) =>
  memoizeByIdentity((entries: readonly Entry[]) => listSections(entries, isPending)),
);

/** The pending payments up to the end of the current pay period, unsorted. */
export const selectPendingPayments = createSelector(
  [selectItems, selectToday, selectPayPeriods, selectPendingPredicate],
  (items, today, { current }, isPending) => [
    ...items
      .filter(({ paidManuallyFrom }) => paidManuallyFrom)
      .flatMap((item) => getPastManualPayments(item, today).filter(isPending)),
    ...current.payments.filter(({ dueDate }) => dueDate >= today),
  ],
);

export const selectUnpaidBills = createSelector(
  [selectPendingPayments, selectToday],
  filterUnpaidBills,
);

export const selectUpcomingSections = createSelector(
  [
    selectItems,
    selectToday,
    selectPayPeriods,
    selectPendingPayments,
    (_: RootState, firstIndex: number) => firstIndex,
    (_: RootState, _firstIndex: number, minRowCount: number) => minRowCount,
  ],
  (items, today, periods, pendingPayments, firstIndex, minRowCount) =>
    listUpcomingSections({ items, today, periods, pendingPayments }, firstIndex, minRowCount),
);

export const selectFirstShortfall = createSelector(
  [selectPayPeriods, selectToday],
  findFirstShortfall,
);

/** The nearest last day to cancel, if there is one within 30 days. */
export const selectNextCancelDeadline = createSelector(
  [selectItems, selectToday],
  (items, today) => {
    const to = shiftDay(today, DEADLINE_WARNING_DAYS);
    return items
      .flatMap((item) => listCancelDeadlines(item, today, to))
      .sort((a, b) => compareText(a.date, b.date))[0];
  },
);
