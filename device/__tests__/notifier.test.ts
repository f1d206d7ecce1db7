import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { tapNotification } from '../../test/phone/fakes/notifications';
import { notifier } from '../notifier';

const date = new Date(2027, 2, 12, 9);
const reminder = {
  id: 'insurance@2027-03-15',
  at: date.toISOString(),
  title: 'Insurance',
  body: 'Due in 3 days',
  target: { itemId: 'insurance', paymentKey: '2027-03' },
};

test('reminders show while the app is open, and Android gets its channel', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  await notifier.prepare('Payment reminders');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'askable'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(answer);
  expect([await notifier.getPermission(), await notifier.requestPermission()]).toEqual([
    permission,
    permission,
  ]);
});

test("a reminder gets the system's kind of trigger, and reads back as it was planned", async () => {
  await notifier.schedule(reminder);
  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request.trigger).toMatchObject(
    Platform.select({
      android: { type: 'date', date, channelId: 'reminders' },
      ios: { type: 'calendar', year: 2027, month: 3, day: 12, hour: 9, minute: 0, repeats: false },
    }),
  );
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);
  expect(await notifier.listPending()).toEqual([reminder]);
});

test('a refusal to schedule is passed on', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('too many alarms'));
  await expect(notifier.schedule(reminder)).rejects.toThrow('too many alarms');
});

describe('subscribeToTaps', () => {
  const request = { content: { data: reminder.target } };

  test('reports the tap that launched the app to the first subscriber only', () => {
    const listener = jest.fn();
    tapNotification(request);
    const unsubscribers = [notifier.subscribeToTaps(listener), notifier.subscribeToTaps(listener)];
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    expect(listener.mock.calls).toEqual([[reminder.target]]);
  });

  test('reports a tap while the app is running', () => {
    const listener = jest.fn();
    const unsubscribe = notifier.subscribeToTaps(listener);
    tapNotification(request);
    unsubscribe();
    expect(listener.mock.calls).toEqual([[reminder.target]]);
  });
});
