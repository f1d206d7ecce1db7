// The system forgets a reminder once it is delivered. This log keeps it from being sent again.
import { dictionary } from './schema/readers';
import { id, timestamp } from './schema/values';
import type { KeyValueStorage } from './storage/interfaces';
import type { Timestamp } from '../types/calendar';

const LOG_KEY = 'monthroom/reminders';

/** The time for which each reminder was scheduled, by its id. */
export type ReminderLog = Record<string, Timestamp>;

const readLog = dictionary(id, timestamp);

/** An unreadable log counts as empty, which at worst repeats a reminder. */
export async function loadReminderLog(storage: KeyValueStorage): Promise<ReminderLog> {
  try {
    return readLog(JSON.parse((await storage.getItem(LOG_KEY)) ?? '{}'));
  } catch {
    return {};
  }
}

/** A failed write is ignored for the same reason. The next sync repeats it. */
export function saveReminderLog(storage: KeyValueStorage, log: ReminderLog): Promise<void> {
  return storage.setItem(LOG_KEY, JSON.stringify(log)).catch(() => undefined);
}
