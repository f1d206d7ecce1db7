import { setHours } from 'date-fns/setHours';

import type { RootState } from './rootReducer';
import { selectFormat } from './selectors/household';
import { toLocalDate } from '../budget/calendar';
import type { PlannedReminder } from '../budget/reminderPlan';
import { translatorFor } from '../i18n';
import type { Reminder } from '../services/notifier';
import type { Day } from '../types/calendar';

export const getReminderTime = ({ settings }: RootState, day: Day): Date =>
  setHours(toLocalDate(day), settings.reminderHour);

/** Reminders show outside the app lock, so they name no amount, and no item while it is on. */
export function createReminder(state: RootState, planned: PlannedReminder): Reminder {
  const { id, item, type, eventDate, day, paymentKey } = planned;
  const t = translatorFor(state.settings.language);
  const format = selectFormat(state);
  const when = type === 'payment' ? format.soon(eventDate, day) : undefined;
  return {
    id,
    at: getReminderTime(state, day).toISOString(),
    title: state.device.lockEnabled ? t(`reminders.${type}.namelessTitle`) : item.name,
    body: when
      ? t('reminders.dueSoon', { when })
      : t(`reminders.${type}.body`, { day: format.longDay(eventDate) }),
    target: paymentKey ? { itemId: item.id, paymentKey } : { itemId: item.id },
  };
}

/** Asks the user to open the app, which is when further reminders are scheduled. */
export function createExpiryReminder(state: RootState, day: Day): Reminder {
  const t = translatorFor(state.settings.language);
  return {
    id: 'expiry',
    at: getReminderTime(state, day).toISOString(),
    title: t('reminders.expiry.title'),
    body: t('reminders.expiry.body'),
  };
}
