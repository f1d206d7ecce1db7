import { Platform } from 'react-native';

import { openDialog } from './system';

const IS_ANDROID = Platform.OS === 'android';

function createInitialState() {
  return {
    /** `granted`, `denied` or `undetermined`. */
    permission: 'granted',
    /** The scheduled requests by identifier. On Android they are a record apart from the alarms. */
    requests: new Map(),
    /** The identifiers of the requests that the system will deliver. */
    alarms: new Set(),
    lastResponse: null,
  };
}

export const notifications = createInitialState();
const responseListeners = new Set();

export function resetNotifications() {
  Object.assign(notifications, createInitialState());
}

/** Reports a tap on the notification of `request`, whether or not the app is running. */
export function tapNotification(request) {
  const response = { notification: { request } };
  notifications.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

function getPermissionResponse() {
  const { permission } = notifications;
  return {
    status: IS_ANDROID && permission === 'undetermined' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
  };
}

export const expoNotifications = {
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),

  getPermissionsAsync: jest.fn(async () => getPermissionResponse()),
  requestPermissionsAsync: jest.fn(async () => {
    if (notifications.permission === 'undetermined') {
      notifications.permission = await openDialog('permissionPrompt');
    }
    return getPermissionResponse();
  }),

  getAllScheduledNotificationsAsync: jest.fn(async () => [...notifications.requests.values()]),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (IS_ANDROID && request.trigger.type === 'calendar') {
      throw new Error('Android does not support trigger.type "calendar".');
    }
    notifications.requests.set(request.identifier, request);
    notifications.alarms.add(request.identifier);
    return request.identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (identifier) => {
    notifications.requests.delete(identifier);
    notifications.alarms.delete(identifier);
  }),

  getLastNotificationResponse: () => notifications.lastResponse,
  clearLastNotificationResponse() {
    notifications.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
