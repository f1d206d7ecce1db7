import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';

import { firstDayOf, getLastDay, localDate, localDay, monthOf, monthsFrom } from './calendar';
import type { ItemSummary } from './itemList';
import { median } from './money';
import type { Ledger } from './month';
import { listPayments, type Payment } from './payments';
import { MAX_REMINDER_DAYS } from '../constants/limits';

/** iOS keeps 64 pending notifications. */
const MAX_PLANNED = 60;
const MONTHS_PLANNED = 25;

interface PlannedReminder {
  payment: Payment;
  at: Date;
}

/** The nearest reminders that are still to come, soonest first. */
export function planReminders(ledger: Ledger, now: Date, hour: number): PlannedReminder[] {
  const reminded = ledger.items.filter((item) => item.remind);
  let plan: PlannedReminder[] = [];

  for (const month of monthsFrom(monthOf(localDay(now)), MONTHS_PLANNED)) {
    const last = plan[MAX_PLANNED - 1];
    if (last && last.at < subDays(localDate(month), MAX_REMINDER_DAYS)) break;

    const range = { from: firstDayOf(month), to: getLastDay(month) };
    for (const payment of reminded.flatMap((item) => listPayments(item, range))) {
      const day = subDays(localDate(payment.dueDate), payment.item.remindDaysBefore);
      const at = setHours(day, hour);
      if (at > now) plan.push({ payment, at });
    }
    plan = plan.sort((a, b) => a.at.getTime() - b.at.getTime()).slice(0, MAX_PLANNED);
  }
  return plan;
}

/** The amount from which a new expense gets a reminder: 1.5 times the median expense. */
export function calculateReminderThreshold(summaries: readonly ItemSummary[]): number {
  const amounts = summaries
    .filter(({ item, status }) => item.kind === 'expense' && status !== 'ended')
    .map(({ terms }) => terms.amountCents);
  return (median(amounts) ?? Infinity) * 1.5;
}
