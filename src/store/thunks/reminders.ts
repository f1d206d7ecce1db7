import { shallowEqual } from 'react-redux';

import type { AppThunk } from '..';
import { getLocalDay, shiftDay } from '../../budget/calendar';
import { planReminders } from '../../budget/reminderPlan';
import { translatorFor } from '../../i18n';
import { reconcileReminders, type Reminder } from '../../services/notifier';
import { createQueue } from '../../services/queue';
import { loadReminderLog, type ReminderLog, saveReminderLog } from '../../services/reminderLog';
import { createExpiryReminder, createReminder, getReminderTime } from '../reminderContent';
import type { RootState } from '../rootReducer';
import { remindersScheduled } from '../slices/sessionSlice';

/** Android's alarms are inexact. A reminder that is still pending after this long is lost. */
const MAX_DELIVERY_DELAY_MS = 3 * 60 * 60 * 1000;

/** The ids of the reminders that were delivered, or are about to be. */
function listSentIds(log: ReminderLog, pending: readonly Reminder[], now: Date): Set<string> {
  const sent = Object.entries(log).filter(([id, timestamp]) => {
    const delayMs = now.getTime() - Date.parse(timestamp);
    const isLost = delayMs > MAX_DELIVERY_DELAY_MS && pending.some((other) => other.id === id);
    return delayMs >= 0 && !isLost;
  });
  return new Set(sent.map(([id]) => id));
}

function createPlan(state: RootState, now: Date, sentIds: Set<string>) {
  const today = getLocalDay(now);
  const firstDay = now < getReminderTime(state, today) ? today : shiftDay(today, 1);
  const { reminders, expiryDay, openSentIds } = planReminders(state.recurringItems, {
    today,
    firstDay,
    sentIds,
  });
  const plan = reminders.map((planned) => createReminder(state, planned));
  if (expiryDay) plan.push(createExpiryReminder(state, expiryDay));
  return { plan, keptIds: openSentIds };
}

/** Two concurrent runs could restore a reminder that the later one has cancelled. */
const syncQueue = createQueue();

export const syncReminders =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { notifier, clock, storage, queue }) =>
    syncQueue(async () => {
      await notifier.prepare(translatorFor(getState().settings.language)('reminders.channel'));
      const isAllowed = (await notifier.getPermission()) === 'granted';
      const pending = await notifier.listPending();
      const log = await loadReminderLog(storage);
      const now = clock.now();
      const { plan, keptIds } = isAllowed
        ? createPlan(getState(), now, listSentIds(log, pending, now))
        : { plan: [], keptIds: [] as string[] };

      // A force-stop on Android clears the alarms but not the pending list, and ends the process.
      const reschedulesAll = !getState().session.areRemindersScheduled;
      await reconcileReminders(notifier, pending, plan, { keptIds, reschedulesAll });
      if (reschedulesAll) dispatch(remindersScheduled());

      const nextLog: ReminderLog = Object.fromEntries([
        ...Object.entries(log).filter(([id]) => keptIds.includes(id)),
        ...plan.map(({ id, at }) => [id, at] as const),
      ]);
      if (!shallowEqual(log, nextLog)) await queue(() => saveReminderLog(storage, nextLog));
    });

/** Requests the permission if the system still allows that. Resolves to whether it is granted. */
export const askToRemind =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { notifier }) => {
    try {
      const known = await notifier.getPermission();
      const permission = known === 'askable' ? await notifier.requestPermission() : known;
      await dispatch(syncReminders());
      return permission === 'granted';
    } catch {
      return false;
    }
  };
