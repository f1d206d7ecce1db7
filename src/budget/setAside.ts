import { firstDayOf, localDay, monthOf, monthsBetween, shiftMonth } from './calendar';
import { ascending } from './collections';
import { isLongerThanAMonth } from './interval';
import { firstParts } from './money';
import type { Ledger } from './month';
import { nextPayment, type Payment } from './payments';
import { monthsSincePreviousDue } from './schedule';
import { firstMonthOf } from './terms';
import type { Month } from '../types/calendar';
import type { RecurringItem } from '../types/item';

interface Reserve {
  bill: Payment;
  cents: number;
}

/** An item exists from its first entry or from `createdAt`, whichever is earlier. */
function existsInMonth(item: RecurringItem, month: Month): boolean {
  return firstMonthOf(item) <= month || monthOf(localDay(new Date(item.createdAt))) <= month;
}

/**
 * What should be in reserve at the end of a month for each bill with a longer cycle, so that it is
 * fully saved when its due month begins. The soonest bill comes first.
 */
export function reservesAt({ items, edits }: Ledger, month: Month): Reserve[] {
  const nextMonth = shiftMonth(month, 1);
  const reserves: Reserve[] = [];
  for (const item of items) {
    const isEverLong = isLongerThanAMonth(item) || item.changes.some(isLongerThanAMonth);
    if (item.kind === 'income' || !isEverLong || !existsInMonth(item, month)) continue;
    const bill = nextPayment(item, edits, firstDayOf(nextMonth));
    if (!bill || !isLongerThanAMonth(bill.entry.terms)) continue;

    const cycle = monthsSincePreviousDue(bill.entry.terms, bill.dueDate);
    const monthsSaved = cycle - monthsBetween(nextMonth, monthOf(bill.dueDate));
    if (monthsSaved > 0)
      reserves.push({ bill, cents: firstParts(bill.amountCents, cycle, monthsSaved) });
  }
  return reserves.sort((a, b) => ascending(a.bill.dueDate, b.bill.dueDate));
}
