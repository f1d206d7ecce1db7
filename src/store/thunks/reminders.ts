import type { AppThunk } from '..';
import { localDay } from '../../budget/calendar';
import { planReminders } from '../../budget/reminders';
import { translatorFor } from '../../i18n';
import { reconcileReminders, type Reminder } from '../../services/notifier';
import { createQueue } from '../../services/queue';
import type { RootState } from '../rootReducer';
import { selectFormat } from '../selectors/household';
import { selectLedger } from '../selectors/months';

/** Reminders show outside the app lock, so they name no amount, and no item while it is on. */
function remindersFor(state: RootState, now: Date): Reminder[] {
  const t = translatorFor(state.settings.language);
  const format = selectFormat(state);
  return planReminders(selectLedger(state), now, state.settings.reminderHour).map(
    ({ payment, at }) => {
      const { item } = payment;
      const soon = format.soon(payment.dueDate, localDay(at));
      return {
        id: `${item.id}@${payment.key}`,
        at: at.toISOString(),
        title: state.device.lockEnabled ? t('reminders.namelessTitle') : item.name,
        body: soon
          ? t('reminders.dueSoon', { when: soon })
          : t('reminders.dueOn', { day: format.longDay(payment.dueDate) }),
      };
    },
  );
}

/** Two runs at once could bring back a reminder that the later one has cancelled. */
const oneAtATime = createQueue();

export const syncReminders =
  (): AppThunk<Promise<void>> =>
  (_, getState, { notifier, clock }) =>
    oneAtATime(async () => {
      await notifier.prepare(translatorFor(getState().settings.language)('reminders.channel'));
      const isAllowed = (await notifier.getPermission()) === 'granted';
      await reconcileReminders(notifier, isAllowed ? remindersFor(getState(), clock.now()) : []);
    });

/** Asks for permission where the system still allows that. Resolves to whether reminders can show. */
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
