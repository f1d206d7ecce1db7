import type { Day } from '../../types/calendar';
import type { History, PaymentKey, RecurringItem } from '../../types/item';
import type { Schedule } from '../../types/schedule';
import {
  getCalendarMonth,
  countDaysBetween,
  getMonthIndex,
  getMonth,
  countMonthsBetween,
  shiftDay,
  shiftMonth,
} from '../calendar';
import { buildHistory } from '../history';
import { getCycleLength, isDayBased, isOneOff } from '../interval';
import { getSecondKey, isDayKey, listOccurrences, type Occurrence } from '../occurrences';
import { overridePayment } from './overrides';

/**
 * Moving the payment `first` to `date` moves every payment from it up to `endKey`, which can change
 * their keys. This updates the references to them, so that each keeps its price, payer and override.
 */
export function shiftPaymentKeys(
  item: RecurringItem,
  first: Occurrence,
  date: Day,
  endKey: PaymentKey | undefined,
): RecurringItem {
  if (date === first.scheduledDate) return item;
  // Whole cycles add or remove payments. Only the remainder moves the existing ones.
  const cycleLength = isOneOff(first.schedule) ? Infinity : getCycleLength(first.schedule);
  const dayCount = countDaysBetween(first.scheduledDate, date) % cycleLength;
  const monthCount = countMonthsBetween(getMonth(first.key), getMonth(date)) % cycleLength;
  const isMoved = (key: PaymentKey) => key >= first.key && (!endKey || key < endKey);

  function shiftKey(key: PaymentKey): PaymentKey {
    if (!isMoved(key)) return key;
    if (isDayBased(first.schedule)) return isDayKey(key) ? shiftDay(key, dayCount) : key;
    if (monthCount === 0) return key;
    const month = shiftMonth(getMonth(key), monthCount);
    return key === getSecondKey(getMonth(key)) ? getSecondKey(month) : month;
  }

  const shiftHistory = <Value>([initial, ...later]: History<Value>) =>
    buildHistory(
      initial,
      later.map(({ from, value }) => ({ from: shiftKey(from), value })),
    );

  // The typed date supersedes a manual move of the same payment.
  const { paymentOverrides } = overridePayment(item, first.key, { dueDate: undefined });
  return {
    ...item,
    amounts: shiftHistory(item.amounts),
    payers: shiftHistory(item.payers),
    paymentOverrides:
      paymentOverrides &&
      Object.fromEntries(
        Object.entries(paymentOverrides).map(([key, override]) => [shiftKey(key), override]),
      ),
  };
}

/**
 * Another frequency can give a date another key. This moves each override to the key that its date
 * has under `schedules`. If its date is gone, it keeps its key, unless another payment takes that.
 */
export function rekeyOverridesByDate(
  item: RecurringItem,
  schedules: History<Schedule>,
): RecurringItem {
  if (!item.paymentOverrides) return item;

  function findNewKey(key: PaymentKey): PaymentKey | undefined {
    const calendar = getCalendarMonth(getMonthIndex(key));
    const occurrences = listOccurrences(schedules, calendar);
    const newKeys = new Map(
      listOccurrences(item.schedules, calendar).map((previous) => {
        const onSameDate = occurrences.filter(
          (next) => next.scheduledDate === previous.scheduledDate,
        );
        const match = onSameDate.find((next) => next.key === previous.key) ?? onSameDate[0];
        return [previous.key, match?.key];
      }),
    );
    return newKeys.get(key) ?? ([...newKeys.values()].includes(key) ? undefined : key);
  }

  const entries = Object.entries(item.paymentOverrides).flatMap(([key, override]) => {
    const newKey = findNewKey(key);
    return newKey ? [[newKey, override] as const] : [];
  });
  return { ...item, paymentOverrides: Object.fromEntries(entries) };
}
