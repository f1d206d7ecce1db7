import { getFirstDay, getLastDay } from './calendar';
import { groupBy } from './collections';
import { listPayments, type Payment } from './payments';
import type { Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

function compareWithinDay(first: Payment, second: Payment): number {
  if (first.item.kind !== second.item.kind) return first.item.kind === 'income' ? -1 : 1;
  return second.amountCents - first.amountCents;
}

/** Sorts by due date. Within a day, income precedes bills, and larger amounts precede smaller. */
export function sortPayments(payments: readonly Payment[]): Payment[] {
  const paymentsByDay = groupBy(payments, ({ dueDate }) => dueDate);
  return [...paymentsByDay.keys()]
    .sort()
    .flatMap((day) => paymentsByDay.get(day)?.sort(compareWithinDay) ?? []);
}

/** Lists every payment that is due in `month`, in full whatever its booking mode. */
export function listMonthPayments(items: readonly RecurringItem[], month: Month): Payment[] {
  const range = { from: getFirstDay(month), to: getLastDay(month) };
  return items.flatMap((item) => listPayments(item, range));
}
