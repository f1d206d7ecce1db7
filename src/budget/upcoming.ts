import { compareText, pickLater } from './collections';
import { type CancelDeadline, listCancelDeadlines } from './contracts';
import { sortPayments } from './monthPayments';
import type { Payment } from './payments';
import type { PayPeriod, PayPeriods } from './payPeriods';
import type { Day } from '../types/calendar';
import type { RecurringItem } from '../types/item';

export type UpcomingEvent =
  | { type: 'payment'; date: Day; payment: Payment }
  | { type: 'deadline'; date: Day; deadline: CancelDeadline };

export interface UpcomingSection {
  period: PayPeriod;
  /** Ascending by date. */
  events: UpcomingEvent[];
}

interface UpcomingSource {
  items: readonly RecurringItem[];
  today: Day;
  periods: PayPeriods;
  /** Listed in place of the current period's payments, so that it includes overdue ones. */
  pendingPayments: readonly Payment[];
}

function listEvents(source: UpcomingSource, period: PayPeriod): UpcomingEvent[] {
  const { items, today, pendingPayments } = source;
  const from = pickLater(period.from, today);
  const payments = sortPayments(period.index === 0 ? pendingPayments : period.payments).map(
    (payment): UpcomingEvent => ({ type: 'payment', date: payment.dueDate, payment }),
  );
  const deadlines = items
    .flatMap((item) => listCancelDeadlines(item, from, period.to))
    .map((deadline): UpcomingEvent => ({ type: 'deadline', date: deadline.date, deadline }));
  return [...payments, ...deadlines].sort((a, b) => compareText(a.date, b.date));
}

/** Lists whole pay periods from `firstIndex` until their headings and events fill `minRowCount` rows. */
export function listUpcomingSections(
  source: UpcomingSource,
  firstIndex: number,
  minRowCount: number,
) {
  const sections: UpcomingSection[] = [];
  let rowCount = 0;
  while (rowCount < minRowCount) {
    const period = source.periods.getPeriod(firstIndex + sections.length);
    if (!period) return { sections, isComplete: true };
    const events = listEvents(source, period);
    sections.push({ period, events });
    rowCount += 1 + events.length;
  }
  return { sections, isComplete: false };
}
