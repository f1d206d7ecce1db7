import type { Timestamp } from '../types/calendar';
import type { PaymentKey } from '../types/item';

/** What a tap on a reminder opens: a payment, or without `paymentKey` the item's contract. */
export interface ReminderTarget {
  itemId: string;
  paymentKey?: PaymentKey;
}

export interface Reminder {
  id: string;
  at: Timestamp;
  title: string;
  body: string;
  target?: ReminderTarget;
}

/** `denied` means that only the system's settings can still allow notifications. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

/** Local notifications. */
export interface Notifier {
  /** Names the notification channel. Android needs it before the permission prompt. */
  prepare(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** The reminders that are scheduled and not yet delivered. */
  listPending(): Promise<Reminder[]>;
  /** Replaces a pending reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Reports each tap once, also one that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}

interface ReconcileOptions {
  /** Pending reminders that are not cancelled although `plan` lacks them. */
  keptIds: readonly string[];
  /** Also schedules the reminders that are already pending. */
  reschedulesAll: boolean;
}

const serializeReminder = ({ id, at, title, body }: Reminder) =>
  JSON.stringify([id, at, title, body]);

/** Makes the pending reminders equal to `plan`. */
export async function reconcileReminders(
  notifier: Notifier,
  pending: readonly Reminder[],
  plan: readonly Reminder[],
  { keptIds, reschedulesAll }: ReconcileOptions,
): Promise<void> {
  const validIds = new Set([...plan.map(({ id }) => id), ...keptIds]);
  const scheduled = new Set(reschedulesAll ? [] : pending.map(serializeReminder));
  for (const { id } of pending) {
    if (!validIds.has(id)) await notifier.cancel(id);
  }
  for (const reminder of plan) {
    if (!scheduled.has(serializeReminder(reminder))) await notifier.schedule(reminder);
  }
}
