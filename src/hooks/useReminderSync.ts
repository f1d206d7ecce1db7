import { useEffect } from 'react';

import { useRootDispatch, useRootSelector, useToday } from './store';
import { showNotice } from '../components/common/notices';
import { waitForNextPaint } from '../components/common/waitForNextPaint';
import { useTranslation } from '../i18n/useTranslation';
import { selectDevice, selectSettings } from '../store/selectors/household';
import { selectLedger } from '../store/selectors/months';
import { syncReminders } from '../store/thunks/reminders';

export function useReminderSync(resumeCount: number): void {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const today = useToday();
  const ledger = useRootSelector(selectLedger);
  const { reminderHour } = useRootSelector(selectSettings);
  const { lockEnabled } = useRootSelector(selectDevice);
  useEffect(() => {
    waitForNextPaint()
      .then(() => dispatch(syncReminders()))
      .catch(() => showNotice(t('reminders.failed')));
  }, [dispatch, t, resumeCount, today, ledger, reminderHour, lockEnabled]);
}
