import { useCallback, useEffect, useState } from 'react';

import { useOnResume } from './useOnResume';
import { useServices } from './useServices';
import type { NotificationPermission } from '../services/notifier';

/** Whether reminders may show. It is read again on resume, as the user may have been to Settings. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();
  const refresh = useCallback(() => {
    notifier.getPermission().then(setPermission, () => setPermission('denied'));
  }, [notifier]);

  useEffect(refresh, [refresh]);
  useOnResume(refresh);
  return { permission, refresh };
}
