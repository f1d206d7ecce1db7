// Applies the entry screen's form as overrides.
import { setDueDate } from './anchors';
import { changeSchedule } from './schedules';
import { correctAmount } from './values';
import { isRepeating } from '../terms';
import { deleteEntry, overridePayment, restoreEntry } from './overrides';
import type { Day } from '../../types/calendar';
import type { RecurringItem } from '../../types/item';
import { getCalendarMonth, getMonthIndex } from '../calendar';
import { applyWeekendShift } from '../dayRules';
import { type Entry, getEntryId, listEntries, listEntryPayments } from '../entries';
import { findScheduledPayment, isCounted, type Payment } from '../payments';

/** The due date without a manual move. */
export function getPlannedDueDate({ scheduledDate, schedule: { weekendShift } }: Payment): Day {
  return weekendShift ? applyWeekendShift(scheduledDate, weekendShift) : scheduledDate;
}

interface PaymentValues {
  amountCents: number;
  dueDate: Day;
  isPaid: boolean;
}

/** A one-off's payment is the whole item, so its terms change. Only 0 needs an override. */
function changeOneOff(payment: Payment, { amountCents, dueDate, isPaid }: PaymentValues) {
  const { item, key, schedule } = payment;
  // An end or a pause that remains from a repeating schedule must not hide the new date.
  const overridden = overridePayment({ ...item, end: undefined, pauses: [] }, key, {
    amountCents: amountCents === 0 ? 0 : undefined,
    dueDate: undefined,
    isPaid,
  });
  const repriced = amountCents === 0 ? overridden : correctAmount(overridden, key, amountCents);
  return changeSchedule(repriced, payment, setDueDate(schedule, dueDate));
}

/** Sets the values of `payment` alone. A value that equals the planned one removes its override. */
export function changePayment(payment: Payment, values: PaymentValues): RecurringItem {
  if (!isRepeating(payment.item)) return changeOneOff(payment, values);
  const { amountCents, dueDate, isPaid } = values;
  return overridePayment(payment.item, payment.key, {
    amountCents: amountCents === payment.plannedCents ? undefined : amountCents,
    dueDate: dueDate === getPlannedDueDate(payment) ? undefined : dueDate,
    isPaid,
  });
}

/** Skips every payment of an average's month. Deletes the average if the month has no payment. */
export function skipEntryPayments(entry: Entry): RecurringItem {
  const payments = listEntryPayments(entry);
  if (payments.length === 0) return deleteEntry(entry);
  return payments.reduce(
    (item, { key }) => overridePayment(item, key, { isSkipped: true }),
    entry.item,
  );
}

/** What a deleted `entry` books once it is restored. While its payments are skipped, it holds 0. */
export function calculateRestoredCents(entry: Entry, roundingUnit: number): number {
  const entries = listEntries(
    restoreEntry(entry),
    getCalendarMonth(getMonthIndex(entry.month)),
    roundingUnit,
  );
  const entryId = getEntryId(entry.payment);
  return (entries.find(({ payment }) => getEntryId(payment) === entryId) ?? entry).amountCents;
}

/** The bills that a share's entry offers: those due in its month, or else its source and the next. */
export function listRelatedBills(entry: Entry): Payment[] {
  const dueBills = listEntryPayments(entry);
  if (dueBills.length > 0) return dueBills;
  const next = findScheduledPayment(entry.item, entry.month);
  return [entry.payment, ...(next ? [next] : [])].filter(isCounted);
}
