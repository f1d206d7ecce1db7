import { countDaysBetween } from './calendar';
import { findFirstCreationDay } from './creationDates';
import type { Day } from '../types/calendar';
import type { DeviceSettings } from '../types/device';
import type { RecurringItem } from '../types/item';

const FIRST_COPY_DAYS = 7;
const UNCOPIED_CHANGE_DAYS = 90;
const SNOOZE_DAYS = 30;

export type BackupReminder = 'noCopy' | 'outdatedCopy';

/** Returns why the user should make a copy outside the app, or `undefined` if none is due. */
export function getBackupReminder(
  items: readonly RecurringItem[],
  { externalCopyAt, uncopiedSince, backupReminderSnoozedOn }: DeviceSettings,
  today: Day,
): BackupReminder | undefined {
  // The absolute value stops a day that a wrong clock recorded from suppressing the reminder.
  const hasElapsed = (day: Day, dayCount: number) =>
    Math.abs(countDaysBetween(day, today)) >= dayCount;

  if (items.length === 0) return undefined;
  if (backupReminderSnoozedOn && !hasElapsed(backupReminderSnoozedOn, SNOOZE_DAYS))
    return undefined;
  if (!externalCopyAt) {
    const firstDay = uncopiedSince ?? findFirstCreationDay(items);
    return firstDay && hasElapsed(firstDay, FIRST_COPY_DAYS) ? 'noCopy' : undefined;
  }
  return uncopiedSince && hasElapsed(uncopiedSince, UNCOPIED_CHANGE_DAYS)
    ? 'outdatedCopy'
    : undefined;
}
