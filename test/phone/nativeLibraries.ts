// The native libraries, and nothing of the app's own, as a phone on which all goes well.

const mockAnswers = (answers) =>
  Object.fromEntries(
    Object.entries(answers).map(([name, answer]) => [name, jest.fn(async () => answer)]),
  );
const mockCalls = (...names) =>
  mockAnswers(Object.fromEntries(names.map((name) => [name, undefined])));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-quick-crypto', () => ({
  subtle: jest.requireActual('node:crypto').subtle,
}));
jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock('expo-network', () => mockAnswers({ getNetworkStateAsync: { isConnected: true } }));
jest.mock('expo-sharing', () => mockCalls('shareAsync'));
jest.mock('expo-document-picker', () =>
  mockAnswers({ getDocumentAsync: { canceled: true, assets: null } }),
);
jest.mock('expo-splash-screen', () => mockCalls('hide', 'preventAutoHideAsync'));
jest.mock('expo-system-ui', () => mockCalls('setBackgroundColorAsync'));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  ...mockCalls('selectionAsync', 'impactAsync', 'performAndroidHapticsAsync'),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// React Native's mock lacks this method. With this result, fields follow in the order of mounting.
jest.requireActual('react-native').TextInput.prototype.compareDocumentPosition = () => 0;
jest.mock('expo-task-manager', () => mockCalls('defineTask'));

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  ...mockCalls('registerTaskAsync', 'unregisterTaskAsync'),
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication/src/LocalAuthentication.types')
    .SecurityLevel,
  ...mockAnswers({ getEnrolledLevelAsync: 3, authenticateAsync: { success: true } }),
}));

jest.mock('expo-screen-capture', () =>
  mockCalls(
    'preventScreenCaptureAsync',
    'allowScreenCaptureAsync',
    'enableAppSwitcherProtectionAsync',
    'disableAppSwitcherProtectionAsync',
  ),
);

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  ...mockCalls('setItemAsync', 'deleteItemAsync'),
  ...mockAnswers({ getItemAsync: null }),
}));

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  ...mockCalls(
    'setNotificationHandler',
    'setNotificationChannelAsync',
    'scheduleNotificationAsync',
    'cancelScheduledNotificationAsync',
    'clearLastNotificationResponse',
  ),
  getLastNotificationResponse: jest.fn(() => null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  ...mockAnswers({
    getPermissionsAsync: { granted: true },
    requestPermissionsAsync: { granted: true },
    getAllScheduledNotificationsAsync: [],
  }),
}));

// With Node's Buffer present, the library would take Expo's UTF-8-only TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
  return library;
});
