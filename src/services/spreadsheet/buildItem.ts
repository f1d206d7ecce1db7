import { buildSchedule, hasKnownCycle, isDayKnown } from './buildSchedule';
import type { ItemDraft } from './draft';
import { getFirstDay, getMonth } from '../../budget/calendar';
import { pickLater } from '../../budget/collections';
import { canSpread, isOneOff } from '../../budget/interval';
import { countAsRunning, createItem, getDefaultMode } from '../../budget/newItem';
import { findScheduledPayment, listPayments } from '../../budget/payments';
import { markUndated } from '../../budget/scheduleChoices';
import { MAX_PAYMENT_COUNT } from '../../constants/limits';
import type { Day, Timestamp } from '../../types/calendar';
import type { ItemEnd, RecurringItem } from '../../types/item';

interface ItemReferences {
  id: string;
  categoryId: string;
  personId: string;
  isShared: boolean;
}

/** `item` starts on its anchor. A row without a stated start describes a running item. */
function findStartDate(item: RecurringItem, draft: ItemDraft, today: Day): Day {
  const { value: schedule } = item.schedules[0];
  if (isOneOff(schedule)) return schedule.anchorDate;
  if (draft.startDate) return draft.startDate;
  if (draft.paymentCount && !draft.paymentsLeft) return schedule.anchorDate;
  // A date in the past is a list that was not kept up to date, and not the first payment.
  const monthStart = getFirstDay(getMonth(today));
  return schedule.anchorDate < monthStart ? monthStart : countAsRunning(item, today).startDate;
}

/** The end after `paymentsLeft` payments from the anchor, or from `today` if that is later. */
function convertPaymentsLeft(item: RecurringItem, paymentsLeft: number, today: Day): ItemEnd {
  const { anchorDate } = item.schedules[0].value;
  const startDate = pickLater(anchorDate, item.startDate);
  const last = listPayments({ ...item, startDate }, { from: today, limit: paymentsLeft }).at(-1);
  const payments = listPayments(item, { to: last?.dueDate, limit: MAX_PAYMENT_COUNT });
  const paymentCount = payments.findIndex(({ key }) => key === last?.key) + 1;
  // The count is 0 if it would exceed `MAX_PAYMENT_COUNT`.
  return paymentCount > 0
    ? { paymentCount }
    : { date: last?.scheduledDate ?? startDate, isRefunded: false };
}

function findEnd(item: RecurringItem, draft: ItemDraft, today: Day): ItemEnd | undefined {
  if (isOneOff(item.schedules[0].value)) return undefined;
  if (draft.paymentsLeft) return convertPaymentsLeft(item, draft.paymentsLeft, today);
  if (draft.endDate) return { date: draft.endDate, isRefunded: false };
  return draft.paymentCount ? { paymentCount: draft.paymentCount } : undefined;
}

/** Returns `undefined` if `draft` has no amount, or no payment from the month of `today` on. */
export function buildItem(
  draft: ItemDraft,
  { id, categoryId, personId, isShared }: ItemReferences,
  { today, now }: { today: Day; now: Timestamp },
): RecurringItem | undefined {
  const { name, kind, amountCents, note } = draft;
  const schedule = buildSchedule(draft, today);
  if (!schedule || !amountCents) return undefined;

  // An income's assumed day must not become a payday.
  const isUndated = kind === 'income' && !isDayKnown(draft);
  const terms = {
    amountCents,
    schedule: isUndated ? markUndated(schedule) : schedule,
    personId,
    isShared,
  };
  const anchored = createItem({ id, kind, name, categoryId }, terms, now);
  const started = { ...anchored, startDate: findStartDate(anchored, draft, today) };
  const end = findEnd(started, draft, today);
  // Without a date, the due mode would book a whole bill in a month that was only assumed.
  const defaultMode =
    canSpread(schedule) && !hasKnownCycle(draft) ? 'spread' : getDefaultMode(kind, schedule, end);

  const item = {
    ...started,
    bookingMode: draft.bookingMode ?? defaultMode,
    ...(end && { end }),
    ...(note && { note }),
  };
  // The previous month is included for a payment that a weekend moves into this one.
  const isCurrent =
    findScheduledPayment(item, getMonth(today)) ?? listPayments(item, { from: today, limit: 1 })[0];
  return isCurrent ? item : undefined;
}
