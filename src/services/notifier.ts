import type { Timestamp } from '../types/calendar';

export interface Reminder {
  id: string;
  at: Timestamp;
  title: string;
  body: string;
}

/** `denied` means that only the system's settings can still allow notifications. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

/** Local notifications. */
export interface Notifier {
  /** Names the group of notifications in the system's settings. It comes before all else. */
  prepare(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  pending(): Promise<Reminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
}

const signature = ({ id, at, title, body }: Reminder) => JSON.stringify([id, at, title, body]);

/** Makes the system's list equal to the plan, and touches only what differs. */
export async function reconcileReminders(notifier: Notifier, plan: readonly Reminder[]) {
  const pending = await notifier.pending();
  const planned = new Set(plan.map(signature));
  const scheduled = new Set(pending.map(signature));
  for (const reminder of pending) {
    if (!planned.has(signature(reminder))) await notifier.cancel(reminder.id);
  }
  for (const reminder of plan) {
    if (!scheduled.has(signature(reminder))) await notifier.schedule(reminder);
  }
}
