import { type CalendarMonth, calendarMonth, monthIndex } from './calendar';
import type { EntryEdits } from './edits';
import { type BookedEntry, itemEntriesIn } from './entries';
import { pauseIn } from './pauses';
import { nextDueMonth } from './schedule';
import { termsIn } from './terms';
import { LAST_MONTH } from '../constants/limits';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

/** Money that really moves on a day, however the item is booked. */
export interface Payment {
  entry: BookedEntry;
  dueDate: Day;
  amountCents: number;
}

/** An override of a share changes that month's share, and leaves the bill as it is. */
export function paymentsOf(entry: BookedEntry): Payment[] {
  if (entry.deleted) return [];
  const amountCents = entry.spread ? entry.terms.amountCents : entry.amountCents;
  return entry.paymentDates.map((dueDate) => ({ entry, dueDate, amountCents }));
}

/** The index of the first month, `from` included, that is worth looking at for a payment. */
function nextCandidate(item: RecurringItem, from: CalendarMonth): number {
  const pause = pauseIn(item, from.month);
  if (pause) return pause.to ? monthIndex(pause.to) + 1 : Infinity;
  const due = nextDueMonth(termsIn(item, from.month), from);
  const change = item.changes.find((candidate) => candidate.from > from.month);
  return change ? Math.min(due, monthIndex(change.from)) : due;
}

/** An item's next payments, `from` included. Fewer than `count` come back when it ends. */
export function upcomingPayments(
  item: RecurringItem,
  edits: EntryEdits,
  from: Day,
  count: number,
): Payment[] {
  const payments: Payment[] = [];
  const last = monthIndex(item.endDate ?? LAST_MONTH);
  let index = monthIndex(from);
  while (index <= last && payments.length < count) {
    const calendar = calendarMonth(index);
    const candidate = nextCandidate(item, calendar);
    if (candidate === index) {
      for (const entry of itemEntriesIn(item, calendar, edits)) {
        payments.push(...paymentsOf(entry).filter(({ dueDate }) => dueDate >= from));
      }
    }
    index = Math.max(candidate, index + 1);
  }
  return payments.slice(0, count);
}

export function nextPayment(item: RecurringItem, edits: EntryEdits, from: Day) {
  return upcomingPayments(item, edits, from, 1)[0];
}
