import { useRootSelector } from '../../hooks/store';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { selectHasReminders } from '../../store/selectors/reminders';
import { PermissionHint } from '../items/PermissionHint';

/** Shown while the household has reminders that the system does not allow. */
export function ReminderHint() {
  const hasReminders = useRootSelector(selectHasReminders);
  const permissionState = useNotificationPermission();
  return hasReminders ? <PermissionHint {...permissionState} /> : null;
}
