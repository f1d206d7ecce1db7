import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifier, ReminderTarget } from '../src/services/notifier';

const CHANNEL = 'reminders';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android says "denied" even before it has asked, so the status itself tells too little. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
}

/** iOS can follow the wall clock across time zones. Android takes only an instant. */
function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { DATE, CALENDAR } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: CHANNEL };
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: 0,
    repeats: false,
  };
}

function readTarget({ data }: Notifications.NotificationContent): ReminderTarget | undefined {
  const { itemId, paymentKey } = data ?? {};
  if (typeof itemId !== 'string') return undefined;
  return typeof paymentKey === 'string' ? { itemId, paymentKey } : { itemId };
}

export const notifier: Notifier = {
  async prepare(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),

  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      at: String(content.data?.at),
      title: content.title ?? '',
      body: content.body ?? '',
      target: readTarget(content),
    }));
  },

  async schedule({ id, at, title, body, target }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { at, ...target } },
      trigger: createTrigger(new Date(at)),
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      // The library would otherwise report this response to every later subscriber.
      Notifications.clearLastNotificationResponse();
      const target = readTarget(notification.request.content);
      if (target) listener(target);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
