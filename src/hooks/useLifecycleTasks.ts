import { useEffect, useEffectEvent, useReducer } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootDispatch, useRootSelector, useToday } from './store';
import { useDayChange } from './useDayChange';
import { useOnResume } from './useOnResume';
import { useServices } from './useServices';
import { showNotice } from '../components/common/notices';
import { waitForNextPaint } from '../components/common/waitForNextPaint';
import { offerToCloud } from '../services/backup/deviceBackups';
import { selectDevice, selectSettings } from '../store/selectors/household';
import { selectLedger } from '../store/selectors/months';
import { selectCouple, selectSplitSettings } from '../store/selectors/split';
import { alignBackupSchedule, catchUpOnBackups } from '../store/thunks/backups';
import { askStore } from '../store/thunks/pro';
import { syncReminders } from '../store/thunks/reminders';
import { settleEndedMonths } from '../store/thunks/settle';

/** What the app does unasked: on launch, on each resume, and when what a job depends on changes. */
export function useLifecycleTasks(): void {
  const [resumes, countResume] = useReducer((count: number) => count + 1, 0);
  useOnResume(countResume);
  useDayChange();
  useSettlementBooking();
  useReminderSync(resumes);
  useProStatusCheck(resumes);
  useAutomaticBackups(resumes);
}

function useSettlementBooking(): void {
  const dispatch = useRootDispatch();
  const today = useToday();
  const couple = useRootSelector(selectCouple);
  const { openMonth } = useRootSelector(selectSplitSettings);
  useEffect(() => dispatch(settleEndedMonths()), [dispatch, today, couple, openMonth]);
}

function useReminderSync(resumes: number): void {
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
  }, [dispatch, t, resumes, today, ledger, reminderHour, lockEnabled]);
}

function useProStatusCheck(resumes: number): void {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const check = useEffectEvent(async () => {
    if ((await dispatch(askStore('getProStatus'))) === 'refunded')
      showNotice(t('pro.answer.refunded'));
  });
  useEffect(() => void check(), [resumes]);
}

function useAutomaticBackups(resumes: number): void {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useRootDispatch();
  const today = useToday();
  const { autoBackup, backupTarget } = useRootSelector(selectDevice);

  const catchUp = useEffectEvent(async () => {
    const fresh = await dispatch(catchUpOnBackups());
    if (!fresh || backupTarget === 'device') return;
    const send = async () =>
      (await offerToCloud(services, fresh.name)) || showNotice(t('data.outcome.cloudUnavailable'));
    showNotice(t('data.automatic.onDevice'), { label: t('data.automatic.send'), onPress: send });
  });

  useEffect(() => void dispatch(alignBackupSchedule()), [dispatch, autoBackup]);
  useEffect(() => void catchUp(), [resumes, today, autoBackup]);
}
