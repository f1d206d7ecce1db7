import { readdirSync, readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { authenticateAsync } from 'expo-local-authentication';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState, BackHandler, Platform } from 'react-native';

import { disk } from './memoryFileSystem';
import * as legend from '../../src/budget/legend';

const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const Root = registered.mock.lastCall[1]();
const [[, backgroundTask]] = defineTask.mock.calls;

const PATIENT = { timeout: 60_000 };
const fixture = (name) => readFileSync(`test/fixtures/v1/${name}.json`);
const see = async (testID) => (await screen.findAllByTestId(testID, {}, PATIENT))[0];
const settle = () => act(() => jest.advanceTimersByTimeAsync(1500));

async function tap(testID) {
  fireEvent.press(await see(testID));
  await settle();
}

async function launchOnStoredData() {
  await AsyncStorage.multiSet(Object.entries(JSON.parse(fixture('stored').toString())));
  render(<Root />);
}

let errors;
beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date('2027-04-07T18:00'),
    doNotFake: ['setImmediate', 'nextTick'],
  });
  errors = jest.spyOn(console, 'error');
  await AsyncStorage.clear();
  disk.files.clear();
});

afterEach(() => {
  const { calls } = errors.mock;
  errors.mockRestore();
  expect(calls).toEqual([]);
});

test('every screen renders from the production entry', async () => {
  const seen = new Set();
  const noteScreens = () => screen.UNSAFE_root.findAll(({ type }) => seen.add(`${type.name}.tsx`));
  async function visit(testID, within?) {
    await tap(testID);
    noteScreens();
    await within?.();
    await tap('back');
  }

  render(<Root />);
  await see('onboarding-skip');
  noteScreens();
  screen.unmount();

  disk.files.set('documents/has-data', new Uint8Array());
  render(<Root />);
  await see('recovery-screen');
  await settle();
  noteScreens();
  screen.unmount();

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await launchOnStoredData();
  await see('lock-screen');
  await settle();
  noteScreens();
  expect(screen.queryByTestId('available-amount', { includeHiddenElements: true })).toBeNull();
  await tap('lock-unlock');
  expect(await see('available-amount')).toHaveTextContent('2.720,00 CHF');

  await visit('set-aside');
  await visit('settlement-row');
  await visit('legend-row', () => visit('entry-row'));
  fireEvent.press(screen.getByText('Hay'));
  await settle();
  noteScreens();
  for (const testID of ['back', 'month-next', 'month-next']) await tap(testID);
  await visit('deleted-entries');

  await tap('tab-items');
  await visit('item-row');
  await visit('items-setup');
  await tap('tab-analytics');
  await visit('all-months');
  await tap('tab-more');
  await visit('more-categories', () => visit('category-row').then(() => visit('category-items')));
  await visit('more-fairsplit', () => visit('shared-items'));
  await visit('more-scenarios', () =>
    visit('scenario-row', () => visit('scenario-compare').then(() => visit('add-scenario-item'))),
  );
  await visit('more-licences', () => visit('licence-row'));
  for (const testID of ['more-people', 'more-data', 'more-themes']) await visit(testID);

  const screens = readdirSync('src/screens', { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile(),
  );
  expect(screens.map(({ name }) => name).filter((name) => !seen.has(name))).toEqual([]);
});

test('a picked file is imported and stored, and without a store nothing unlocks', async () => {
  disk.files.set('cache/picked', new Uint8Array(fixture('plain')));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/picked' }] });
  render(<Root />);
  for (const testID of ['onboarding-import', 'import-confirm']) await tap(testID);
  await see('notice');
  screen.unmount();

  render(<Root />);
  expect(await see('available-amount')).toHaveTextContent('2.720,00 CHF');
  await tap('tab-analytics');
  expect(await see('unlock-offer')).toHaveTextContent(/Der Store ist nicht verfügbar/);
  expect(screen.queryByTestId('pro-buy')).toBeNull();
});

test("Android's back button closes a sheet, and the lock hides one", async () => {
  const backHandlers = jest.spyOn(BackHandler, 'addEventListener');
  AppState.addEventListener.mockClear();
  await launchOnStoredData();
  await tap('month-title');
  const pressBack = backHandlers.mock.lastCall[1];

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  for (const status of ['background', 'active']) {
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)),
    );
    await act(() => jest.advanceTimersByTimeAsync(60_000));
  }
  expect(screen.queryByTestId('picker-year')).toBeNull();
  await tap('lock-unlock');
  await see('picker-year');

  if (Platform.OS !== 'android') return;
  act(() => void pressBack());
  await waitFor(() => expect(screen.queryByTestId('picker-year')).toBeNull());
});

test('a render crash offers the way out, and trying again finds the data whole', async () => {
  errors.mockImplementation(() => undefined);
  const broken = jest.spyOn(legend, 'legendOf').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await launchOnStoredData();
  expect(await see('recovery-screen')).toHaveTextContent(/Etwas ist schiefgelaufen/);
  broken.mockRestore();
  await tap('recovery-retry');
  expect(await see('available-amount')).toHaveTextContent('2.720,00 CHF');
  errors.mockClear();
});

test('the background task of the production entry backs up with no screen mounted', async () => {
  await AsyncStorage.multiSet(Object.entries(JSON.parse(fixture('stored').toString())));
  getItemAsync.mockResolvedValueOnce('a long passphrase');
  await backgroundTask();
  expect([...disk.files.keys()]).toEqual([
    expect.stringMatching(/^documents\/backups\/monthroom-automatic-2027-04/),
  ]);
});
