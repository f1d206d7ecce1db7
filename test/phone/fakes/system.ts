import { AppState, Platform } from 'react-native';

function createInitialState() {
  return {
    /** The user's response to each system dialog. A promise delays it. */
    responses: {
      /** The content of the picked file, or `undefined` to cancel. */
      documentPicker: undefined,
      /** The URI of the picked folder, or `undefined` to cancel. */
      folderPicker: undefined,
      shareSheet: 'share',
      permissionPrompt: 'granted',
      /** `success`, or an error code of expo-local-authentication. */
      authenticationPrompt: 'success',
    },
    /** The names of the dialogs that have been opened, in order. */
    dialogLog: [],
    /** The content of each file that the share sheet has passed on. */
    sharedFiles: [],
    isAirplaneModeOn: false,
    hasPasscode: true,
    secureStore: new Map(),
    registeredTaskNames: new Set(),
  };
}

/** The state of the operating system. It outlasts the app's process. */
export const system = createInitialState();

export const appStateListeners = new Set();

export function resetSystem() {
  Object.assign(system, createInitialState());
  AppState.currentState = 'active';
}

export function setAppState(status) {
  if (AppState.currentState === status) return;
  AppState.currentState = status;
  [...appStateListeners].forEach((listener) => listener(status));
}

/** Keeps the dialog `name` open until the returned function is called with the response. */
export function delayResponse(name) {
  let respond;
  system.responses[name] = new Promise((resolve) => (respond = resolve));
  return respond;
}

/** Android's dialogs are activities, which pause the app's. iOS's alerts deactivate the app. */
const APP_STATE_BY_DIALOG = Platform.select({
  android: {
    documentPicker: 'background',
    folderPicker: 'background',
    shareSheet: 'background',
    permissionPrompt: 'background',
  },
  ios: { permissionPrompt: 'inactive', authenticationPrompt: 'inactive' },
});

/** Resolves to the user's response. The app becomes active only after it has received that. */
export async function openDialog(name) {
  system.dialogLog.push(name);
  setAppState(APP_STATE_BY_DIALOG[name] ?? 'active');
  const response = await system.responses[name];
  const isAppRunning = appStateListeners.size > 0;
  if (isAppRunning) setTimeout(() => setAppState('active'));
  return response;
}
