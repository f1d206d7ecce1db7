import { readdirSync, readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { authenticateAsync } from 'expo-local-authentication';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState, BackHandler, Platform } from 'react-native';

import { disk } from './memoryFileSystem';
import * as legend from '../../src/budget/legend';

const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const Root = registered.mock.lastCall[1]();
const [[, backgroundTask]] = defineTask.mock.calls;

const QUERY_OPTIONS = { timeout: 60_000 };
const readFixture = (name) => readFileSync(`test/fixtures/v1/${name}.json`);
const findElement = async (testID) => (await screen.findAllByTestId(testID, {}, QUERY_OPTIONS))[0];
const flushTimers = () => act(() => jest.advanceTimersByTimeAsync(1500));

async function tap(testID) {
  fireEvent.press(await findElement(testID));
  await flushTimers();
}

function emitAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener(status));
}

async function launchOnStoredData() {
  await AsyncStorage.multiSet(Object.entries(JSON.parse(readFixture('stored').toString())));
  render(<Root />);
}

async function importFixture(buttonID = 'onboarding-import') {
  disk.files.set('cache/picked', new Uint8Array(readFixture('plain')));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/picked' }] });
  render(<Root />);
  for (const testID of [buttonID, 'import-confirm']) await tap(testID);
  await findElement('notice');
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
  await findElement('onboarding-skip');
  noteScreens();
  disk.files.set('cache/picked', new Uint8Array(Buffer.from('Müllabfuhr;12,50', 'latin1')));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/picked' }] });
  await visit('onboarding-import', () => findElement('spreadsheet-row').then(noteScreens));
  screen.unmount();

  disk.files.set('documents/has-data', new Uint8Array());
  render(<Root />);
  await findElement('recovery-screen');
  await flushTimers();
  noteScreens();
  screen.unmount();

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await launchOnStoredData();
  await findElement('lock-screen');
  await flushTimers();
  noteScreens();
  expect(screen.queryByTestId('available-amount', { includeHiddenElements: true })).toBeNull();
  await tap('lock-unlock');
  expect(await findElement('available-amount')).toHaveTextContent('2.720,00 CHF');

  await visit('before-payday');
  await visit('set-aside');
  await visit('settlement-row');
  await visit('legend-row', () => visit('entry-row'));
  fireEvent.press(screen.getByText('Hay'));
  await flushTimers();
  noteScreens();
  for (const testID of ['back', 'month-next', 'month-next']) await tap(testID);
  await visit('deleted-entries');

  await tap('tab-items');
  await visit('item-row', async () => {
    for (const testID of ['item-history', 'item-contract', 'item-lifecycle']) await visit(testID);
  });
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
  for (const testID of ['more-people', 'more-data', 'more-themes', 'more-currency'])
    await visit(testID);

  const screens = readdirSync('src/screens', { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile(),
  );
  expect(screens.map(({ name }) => name).filter((name) => !seen.has(name))).toEqual([]);
});

test('a picked file is imported and stored, and without a store nothing unlocks', async () => {
  await importFixture();
  screen.unmount();

  render(<Root />);
  expect(await findElement('available-amount')).toHaveTextContent('2.720,00 CHF');
  await tap('tab-analytics');
  expect(await findElement('unlock-offer')).toHaveTextContent(/mit keinem Store verbunden/);
  expect(screen.queryByTestId('pro-buy')).toBeNull();
});

describe('before the notification permission is granted', () => {
  const ASKABLE = { granted: false, canAskAgain: true };
  beforeEach(() => {
    getPermissionsAsync.mockResolvedValue(ASKABLE);
    requestPermissionsAsync.mockClear();
  });
  afterEach(() => getPermissionsAsync.mockResolvedValue({ granted: true }));

  test('importing items with reminders requests it', async () => {
    await importFixture();
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('restoring items with reminders in recovery requests it', async () => {
    disk.files.set('documents/has-data', new Uint8Array());
    await importFixture('recovery-import');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('the editor of an item with a reminder offers to request it', async () => {
    await launchOnStoredData();
    await tap('tab-items');
    fireEvent.press(screen.getByText('Insurance'));
    await tap('reminder-allow');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test("setting a contract's term requests it", async () => {
    await launchOnStoredData();
    await tap('tab-items');
    fireEvent.press(screen.getByText('Insurance'));
    for (const testID of ['item-contract', 'contract-term', 'contract-end']) await tap(testID);
    fireEvent.press(screen.getByRole('radio', { checked: true }));
    await flushTimers();
    await tap('sheet-submit');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

test("Android's back button closes a sheet, and the lock hides one", async () => {
  const backHandlers = jest.spyOn(BackHandler, 'addEventListener');
  AppState.addEventListener.mockClear();
  await launchOnStoredData();
  await tap('month-title');
  const pressBack = backHandlers.mock.lastCall[1];

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  for (const status of ['background', 'active']) {
    await act(async () => emitAppState(status));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
  }
  expect(screen.queryByTestId('picker-year')).toBeNull();
  await tap('lock-unlock');
  await findElement('picker-year');

  if (Platform.OS !== 'android') return;
  act(() => void pressBack());
  await waitFor(() => expect(screen.queryByTestId('picker-year')).toBeNull());
});

test('a render crash offers the way out, and trying again finds the data whole', async () => {
  errors.mockImplementation(() => undefined);
  const broken = jest.spyOn(legend, 'buildLegend').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await launchOnStoredData();
  expect(await findElement('recovery-screen')).toHaveTextContent(/Etwas ist schiefgelaufen/);
  broken.mockRestore();
  await tap('recovery-retry');
  expect(await findElement('available-amount')).toHaveTextContent('2.720,00 CHF');
  errors.mockClear();
});

test('the background task of the production entry backs up with no screen mounted', async () => {
  await AsyncStorage.multiSet(Object.entries(JSON.parse(readFixture('stored').toString())));
  getItemAsync.mockResolvedValueOnce('a long passphrase');
  await backgroundTask();
  expect([...disk.files.keys()]).toEqual([
    expect.stringMatching(/^documents\/backups\/monthroom-automatic-2027-04/),
  ]);
});
