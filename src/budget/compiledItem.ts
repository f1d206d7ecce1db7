import { getMonthIndex } from './calendar';
import { memoizeByIdentity } from './memoize';
import { listPeriods, type SchedulePeriod } from './occurrences';
import type { Payment } from './payments';
import type { Day, Month } from '../types/calendar';
import type {
  History,
  PaymentKey,
  PaymentOverride,
  RecurringItem,
  ShareOverride,
} from '../types/item';

/**
 * What generating a month reads of an item. Stored items differ in their optional fields, and an
 * interpreter reads objects of one shape faster.
 */
export interface CompiledItem {
  item: RecurringItem;
  periods: SchedulePeriod[];
  amounts: History<number>;
  /** Undefined if the payer changes. */
  constantPayerId: string | undefined;
  startDate: Day;
  /** The index of the month of `startDate`. */
  startIndex: number;
  isSpread: boolean;
  hasEndOrPause: boolean;
  hasMovedPayment: boolean;
  paymentOverrides: Map<PaymentKey, PaymentOverride> | undefined;
  shareOverrides: Map<Month, ShareOverride> | undefined;
  /** The bills that were last divided into shares. Every month of their cycle needs them. */
  cachedBills: { period: SchedulePeriod; dueIndex: number; payments: Payment[] } | undefined;
}

export const compileItem = memoizeByIdentity((item: RecurringItem): CompiledItem => {
  const { payers, paymentOverrides, shareOverrides } = item;
  return {
    item,
    periods: listPeriods(item.schedules),
    amounts: item.amounts,
    constantPayerId: payers.length === 1 ? payers[0].value : undefined,
    startDate: item.startDate,
    startIndex: getMonthIndex(item.startDate),
    isSpread: item.bookingMode === 'spread',
    hasEndOrPause: item.end !== undefined || item.pauses.length > 0,
    hasMovedPayment:
      !!paymentOverrides && Object.values(paymentOverrides).some(({ dueDate }) => dueDate),
    paymentOverrides: paymentOverrides && new Map(Object.entries(paymentOverrides)),
    shareOverrides: shareOverrides && new Map(Object.entries(shareOverrides)),
    cachedBills: undefined,
  };
});

export const compileItems = memoizeByIdentity((items: readonly RecurringItem[]) =>
  items.map(compileItem),
);
