import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { localDate, localDay, monthOf, monthsFrom } from './calendar';
import { getItemStatus } from './itemList';
import { median } from './money';
import { bookMonth, type Ledger } from './month';
import { type Payment, paymentsOf } from './payments';
import { termsIn } from './terms';
import { MAX_REMINDER_DAYS } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** iOS keeps 64 pending notifications. */
const MAX_PLANNED = 60;
const MONTHS_PLANNED = 25;

interface PlannedReminder {
  payment: Payment;
  at: Date;
}

/** The nearest reminders that are still to come, soonest first. */
export function planReminders(ledger: Ledger, now: Date, hour: number): PlannedReminder[] {
  const reminded = { ...ledger, items: ledger.items.filter((item) => item.remind) };
  let plan: PlannedReminder[] = [];

  for (const month of monthsFrom(monthOf(localDay(now)), MONTHS_PLANNED)) {
    const last = plan[MAX_PLANNED - 1];
    if (last && last.at < subDays(localDate(month), MAX_REMINDER_DAYS)) break;

    const { income, expenses } = bookMonth(reminded, month);
    for (const payment of [...income, ...expenses].flatMap(paymentsOf)) {
      const day = subDays(localDate(payment.dueDate), payment.entry.item.remindDaysBefore);
      const at = setHours(day, hour);
      if (at > now) plan.push({ payment, at });
    }
    plan = plan.sort((a, b) => a.at.getTime() - b.at.getTime()).slice(0, MAX_PLANNED);
  }
  return plan;
}

/** The amount from which a new expense gets a reminder: 1.5 times the median expense. */
export function reminderThreshold(items: readonly RecurringItem[], today: Day): number {
  const amounts = items
    .filter((item) => item.kind === 'expense' && getItemStatus(item, today) !== 'ended')
    .map((item) => termsIn(item, monthOf(today)).amountCents);
  return (median(amounts) ?? Infinity) * 1.5;
}
