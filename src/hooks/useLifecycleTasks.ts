import { useReducer } from 'react';

import { useAutomaticBackups } from './useAutomaticBackups';
import { useDayChange } from './useDayChange';
import { useLimitNotice } from './useLimitNotice';
import { useOnResume } from './useOnResume';
import { useProStatusCheck } from './useProStatusCheck';
import { useReminderSync } from './useReminderSync';
import { useRestoreNotice } from './useRestoreNotice';
import { useStoreWarmUp } from './useStoreWarmUp';

/** Runs the tasks that need no user input: on launch, on resume, and when their inputs change. */
export function useLifecycleTasks(): void {
  const [resumeCount, incrementResumeCount] = useReducer((count: number) => count + 1, 0);
  useOnResume(incrementResumeCount);
  useDayChange();
  useReminderSync(resumeCount);
  useRestoreNotice();
  useLimitNotice();
  useProStatusCheck(resumeCount);
  useAutomaticBackups(resumeCount);
  useStoreWarmUp();
}
