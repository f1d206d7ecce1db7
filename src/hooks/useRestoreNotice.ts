import { useEffect, useEffectEvent } from 'react';

import { useRootSelector, useRootStore } from './store';
import { useSavedNotice } from './useSavedNotice';
import { useTranslation } from '../i18n/useTranslation';
import { selectHasReminders } from '../store/selectors/reminders';
import { restoreAnnounced } from '../store/slices/sessionSlice';
import { askToRemind, syncReminders } from '../store/thunks/reminders';

/** After an import or a recovery restore, requests notification permission and shows a notice. */
export function useRestoreNotice(): void {
  const { t } = useTranslation();
  const store = useRootStore();
  const showSavedNotice = useSavedNotice();
  const hasUnannouncedRestore = useRootSelector((state) => state.session.hasUnannouncedRestore);

  async function requestPermission(): Promise<boolean> {
    // Android shows the prompt only once the channel exists, which `syncReminders` creates.
    await Promise.allSettled([store.dispatch(syncReminders())]);
    return store.dispatch(askToRemind());
  }

  const announceRestore = useEffectEvent(async () => {
    store.dispatch(restoreAnnounced());
    const hasReminders = selectHasReminders(store.getState());
    const areRemindersBlocked = hasReminders && !(await requestPermission());
    showSavedNotice(t(areRemindersBlocked ? 'importing.doneWithoutReminders' : 'importing.done'));
  });

  useEffect(() => {
    if (hasUnannouncedRestore) void announceRestore();
  }, [hasUnannouncedRestore]);
}
