import { getFirstDay, getMonth, shiftDay, shiftMonth } from './calendar';
import { compareText } from './collections';
import { listCancelDeadlines } from './contracts';
import { listPayments } from './payments';
import { getPaymentStatus } from './paymentStatus';
import type { Day } from '../types/calendar';
import type { PaymentKey, RecurringItem } from '../types/item';

/** iOS keeps 64 pending notifications. The count includes the one on `expiryDay`. */
const MAX_NOTIFICATION_COUNT = 60;
const PLANNED_MONTH_COUNT = 25;
/** A year beyond the plan, to find the first reminder that it omits. */
const SEARCHED_MONTH_COUNT = PLANNED_MONTH_COUNT + 12;

const FIRST_DEADLINE_LEAD_DAYS = 30;
const LAST_DEADLINE_LEAD_DAYS = 7;

export interface PlannedReminder {
  id: string;
  item: RecurringItem;
  type: 'payment' | 'contract' | 'trial';
  /** The due date, or the last day to cancel. */
  eventDate: Day;
  /** The day on which the reminder shows. */
  day: Day;
  paymentKey?: PaymentKey;
}

interface PlanOptions {
  today: Day;
  /** The day of the next reminder hour: today or tomorrow. */
  firstDay: Day;
  /** The reminders whose time came while they were scheduled. */
  sentIds: ReadonlySet<string>;
}

interface ReminderPlan {
  /** Ascending by `day`. */
  reminders: PlannedReminder[];
  /** The day of the first reminder that the plan omits. The user is then asked to open the app. */
  expiryDay?: Day;
  /** Those of `sentIds` whose payment or deadline is still open. */
  openSentIds: string[];
}

/** `canBeLate` lets a reminder whose day has passed show on `firstDay` instead. */
type Candidate = PlannedReminder & { canBeLate: boolean };

function listPaymentCandidates(item: RecurringItem, today: Day, lastDay: Day): Candidate[] {
  if (!item.remind) return [];
  const to = shiftDay(lastDay, item.remindDaysBefore);
  return listPayments(item, { from: today, to })
    .filter((payment) => getPaymentStatus(payment, today) !== 'made')
    .map(({ key, dueDate }, index) => ({
      id: `${item.id}@${key}@${dueDate}`,
      item,
      type: 'payment',
      eventDate: dueDate,
      day: shiftDay(dueDate, -item.remindDaysBefore),
      paymentKey: key,
      canBeLate: index === 0,
    }));
}

function listDeadlineCandidates(item: RecurringItem, today: Day, lastDay: Day): Candidate[] {
  if (!item.contract && !item.trialEndDate) return [];
  const deadlines = listCancelDeadlines(item, today, shiftDay(lastDay, FIRST_DEADLINE_LEAD_DAYS));
  return deadlines.flatMap(({ date, isTrial }) => {
    const type = isTrial ? 'trial' : 'contract';
    return [FIRST_DEADLINE_LEAD_DAYS, LAST_DEADLINE_LEAD_DAYS].map((leadDays) => ({
      id: `${item.id}@${type}-${leadDays}@${date}`,
      item,
      type,
      eventDate: date,
      day: shiftDay(date, -leadDays),
      canBeLate: leadDays === LAST_DEADLINE_LEAD_DAYS,
    }));
  });
}

/** Plans the nearest reminders. The time is linear in `items`, and the memory does not grow. */
export function planReminders(items: readonly RecurringItem[], options: PlanOptions): ReminderPlan {
  const { today, firstDay, sentIds } = options;
  const openSentIds: string[] = [];
  let nearest: PlannedReminder[] = [];
  let lastDay = getFirstDay(shiftMonth(getMonth(today), SEARCHED_MONTH_COUNT));
  const sortNearest = () => nearest.sort((a, b) => compareText(a.day, b.day));

  for (const item of items) {
    const candidates = listPaymentCandidates(item, today, lastDay).concat(
      listDeadlineCandidates(item, today, lastDay),
    );
    for (const candidate of candidates) {
      if (candidate.day >= firstDay) nearest.push(candidate);
      else if (sentIds.has(candidate.id)) openSentIds.push(candidate.id);
      else if (candidate.canBeLate && candidate.eventDate >= firstDay) {
        nearest.push({ ...candidate, day: firstDay });
      }
    }
    if (nearest.length > 2 * MAX_NOTIFICATION_COUNT) {
      nearest = sortNearest().slice(0, MAX_NOTIFICATION_COUNT);
      lastDay = nearest.at(-1)?.day ?? lastDay;
    }
  }

  const endDay = getFirstDay(shiftMonth(getMonth(today), PLANNED_MONTH_COUNT));
  const reminders = sortNearest()
    .slice(0, MAX_NOTIFICATION_COUNT - 1)
    .filter(({ day }) => day < endDay);
  return { reminders, expiryDay: nearest[reminders.length]?.day, openSentIds };
}
