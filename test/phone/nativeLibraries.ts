// Replaces the native libraries, and nothing of the app's own. The fakes keep their state in fakes/.
import { AppState, InteractionManager, TextInput } from 'react-native';

import { asyncStorage } from './fakes/asyncStorage';
import { quickCrypto } from './fakes/crypto';
import { Directory, File, Paths } from './fakes/fileSystem';
import { expoNotifications } from './fakes/notifications';
import { appStateListeners, openDialog, system } from './fakes/system';

const createAsyncStubs = (...names) =>
  Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));

AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

// React Native's mock lacks this method. With this result, fields follow in the order of mounting.
TextInput.prototype.compareDocumentPosition = () => 0;

// React Navigation's stack reads this deprecated export on import. Only the first read warns.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
void InteractionManager;
warnSpy.mockRestore();

jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
jest.doMock('expo-file-system', () => ({ Directory, File, Paths }));
jest.doMock('expo-notifications', () => expoNotifications);
jest.doMock('react-native-quick-crypto', () => quickCrypto);

jest.doMock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async ({ copyToCacheDirectory }) => {
    const content = await openDialog('documentPicker');
    if (content === undefined) return { canceled: true, assets: null };
    // iOS puts its own copy into the app's temporary folder.
    const copy = new File(copyToCacheDirectory ? `${Paths.cache}/DocumentPicker` : 'tmp', 'copy');
    copy.create({ intermediates: true, overwrite: true });
    copy.write(new Uint8Array(content));
    return { canceled: false, assets: [{ uri: copy.uri }] };
  }),
}));

jest.doMock('expo-sharing', () => ({
  // On both systems it resolves to the same value whether the user shares or cancels.
  shareAsync: jest.fn(async (uri) => {
    const content = await new File(uri).bytes();
    if ((await openDialog('shareSheet')) === 'share') system.sharedFiles.push(content);
  }),
}));

jest.doMock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: !system.isAirplaneModeOn })),
  isAirplaneModeEnabledAsync: async () => system.isAirplaneModeOn,
}));

jest.doMock('expo-local-authentication', () => {
  const { SecurityLevel } = jest.requireActual(
    'expo-local-authentication/src/LocalAuthentication.types',
  );
  return {
    SecurityLevel,
    getEnrolledLevelAsync: jest.fn(async () =>
      system.hasPasscode ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.NONE,
    ),
    authenticateAsync: jest.fn(async () => {
      const result = system.hasPasscode ? await openDialog('authenticationPrompt') : 'not_enrolled';
      return result === 'success' ? { success: true } : { success: false, error: result };
    }),
  };
});

jest.doMock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(async (key) => system.secureStore.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void system.secureStore.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void system.secureStore.delete(key)),
}));

jest.doMock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.doMock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async (name) => void system.registeredTaskNames.add(name)),
  unregisterTaskAsync: jest.fn(async (name) => void system.registeredTaskNames.delete(name)),
}));

jest.doMock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.doMock('expo-splash-screen', () => createAsyncStubs('hide', 'preventAutoHideAsync'));
jest.doMock('expo-system-ui', () => createAsyncStubs('setBackgroundColorAsync'));
jest.doMock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.doMock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  ...createAsyncStubs('selectionAsync', 'impactAsync', 'performAndroidHapticsAsync'),
}));
jest.doMock('expo-screen-capture', () =>
  createAsyncStubs(
    'preventScreenCaptureAsync',
    'allowScreenCaptureAsync',
    'enableAppSwitcherProtectionAsync',
    'disableAppSwitcherProtectionAsync',
  ),
);

jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.doMock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// With Node's Buffer present, the library would take Expo's UTF-8-only TextDecoder for a full one.
jest.doMock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
