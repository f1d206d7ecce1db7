// How the app responds to the system's dialogs, services and failures.
import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { Platform } from 'react-native';

import * as app from './driver';
import { cost, household, income, yearly } from '../builders';
import { asyncStorage } from './fakes/asyncStorage';
import { disk } from './fakes/fileSystem';
import { notifications, tapNotification } from './fakes/notifications';
import { delayResponse, system } from './fakes/system';

const PASSPHRASE = 'a long passphrase';
const SALARY_AND_RENT = household([income('Salary', 3000), cost('Rent', 1000)]);
const WITH_REMINDER = household([
  cost('Insurance', 1200, { ...yearly, anchorDate: '2027-03-15', remind: true }),
]);
/** A German household with reminders. */
const BACKUP_FILE = readFileSync('test/fixtures/v1/plain.json');

const listFiles = (folderUri) => [...disk.files.keys()].filter((uri) => uri.startsWith(folderUri));

async function launchOnDataScreen(options?) {
  await app.launchWith(SALARY_AND_RENT, options);
  await app.tapEach('tab-more', 'more-data');
}

describe('a cancelled', () => {
  beforeEach(() => launchOnDataScreen());

  test('file picker returns to the screen without an error', async () => {
    await app.tap('data-import');
    expect(system.dialogLog).toEqual(['documentPicker']);
    expect(app.get('data-import')).toBeOnTheScreen();
    expect(app.queryAll('import-error')).toHaveLength(0);
  });

  test('share sheet leaves the backup on the device', async () => {
    system.responses.shareSheet = 'cancel';
    await app.tapEach('destination-cloud', 'data-backup');
    await app.submitNewPassphrase(PASSPHRASE);
    expect(system.dialogLog).toEqual(['shareSheet']);
    expect(app.queryAll('backup-row')).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test('folder picker keeps the destination', async () => {
      await app.tap('destination-folder');
      expect(system.dialogLog).toEqual(['folderPicker']);
      expect(app.get('destination-device')).toBeChecked();
    });
  }
});

test('the copy of a plain export is deleted by the next launch', async () => {
  await launchOnDataScreen();
  await app.tap('data-export');
  expect(listFiles('cache')).toHaveLength(1);
  await app.killAndRelaunch();
  expect(listFiles('cache')).toHaveLength(0);
});

describe('an item added on a full disk', () => {
  beforeEach(async () => {
    await app.launchWith(SALARY_AND_RENT);
    disk.isFull = true;
    await app.addCost('Gym', '30');
  });

  test('is reported as not saved', () => {
    expect(app.get('not-saved')).toHaveTextContent(/free some storage/);
    expect(app.queryAll('notice')).toHaveLength(0);
  });

  test('is saved once there is space', async () => {
    disk.isFull = false;
    await app.resumeAfter(30_000);
    await app.killAndRelaunch();
    expect(app.get('available-amount')).toHaveTextContent('€1,970.00');
  });

  test('leaves the last save intact', async () => {
    await app.killAndRelaunch();
    expect(app.get('available-amount')).toHaveTextContent('€2,000.00');
  });
});

test('a backup on a full disk names the cause and leaves no file', async () => {
  await launchOnDataScreen();
  disk.isFull = true;
  await app.tap('data-backup');
  await app.submitNewPassphrase(PASSPHRASE);
  expect(app.get('import-error')).toHaveTextContent(/Free some storage/);
  expect(listFiles('documents/backups')).toEqual([]);
});

describe('reminders', () => {
  beforeEach(() => app.launchWith(WITH_REMINDER));

  test('are scheduled again after a force-stop has cleared their alarms', async () => {
    await app.killProcess();
    notifications.alarms.clear();
    await app.launch();
    expect(notifications.alarms.size).toBeGreaterThan(0);
    expect(notifications.alarms).toEqual(new Set(notifications.requests.keys()));
  });

  test('open their payment when a tap launches the app', async () => {
    await app.killProcess();
    const [firstRequest] = notifications.requests.values();
    tapNotification(firstRequest);
    await app.launch();
    expect(app.get('entry-date')).toHaveTextContent('15 Mar 2027');
  });
});

describe('the notification permission', () => {
  beforeEach(() => {
    notifications.permission = 'undetermined';
  });

  test('is requested by an import with reminders', async () => {
    system.responses.documentPicker = BACKUP_FILE;
    await app.launch();
    await app.tapEach('onboarding-import', 'import-confirm');
    expect(notifications.alarms.size).toBeGreaterThan(0);
  });

  test('is requested by a restore with reminders in recovery', async () => {
    system.responses.documentPicker = BACKUP_FILE;
    await app.launchWith(SALARY_AND_RENT);
    asyncStorage.rows.clear();
    await app.killAndRelaunch();
    await app.tapEach('recovery-import', 'import-confirm');
    expect(notifications.alarms.size).toBeGreaterThan(0);
  });

  test("is requested by setting a contract's term", async () => {
    await app.launchWith(SALARY_AND_RENT);
    await app.openItem('Rent');
    await app.tapEach('item-contract', 'contract-term', 'contract-end');
    await app.selectOption('1 December 2027');
    await app.tap('sheet-submit');
    expect(system.dialogLog).toEqual(['permissionPrompt']);
  });

  test('is offered by the editor of an item with a reminder', async () => {
    await app.launchWith(WITH_REMINDER);
    await app.openItem('Insurance');
    await app.tap('reminder-allow');
    expect(notifications.alarms.size).toBeGreaterThan(0);
  });

  test('takes effect on resume once it is granted in the system settings', async () => {
    await app.launchWith(WITH_REMINDER);
    expect(notifications.alarms.size).toBe(0);
    notifications.permission = 'granted';
    await app.resumeAfter(10_000);
    expect(notifications.alarms.size).toBeGreaterThan(0);
  });

  test('shows a hint when it is denied', async () => {
    system.responses.permissionPrompt = 'denied';
    await app.launchWith(SALARY_AND_RENT);
    await app.tapEach('add-item', 'item-extras', 'item-remind');
    expect(app.get('reminder-hint')).toHaveTextContent(/Allow them in the system settings/);
  });

  test('does not delay saving an item while its prompt is unanswered', async () => {
    delayResponse('permissionPrompt');
    await app.launchWith(household([cost('Gym', 30), cost('Phone', 20), cost('Water', 40)]));
    await app.addCost('Rent', '1000');
    expect(system.dialogLog).toEqual(['permissionPrompt']);
    await app.killAndRelaunch();
    expect(app.get('expense-total')).toHaveTextContent('€1,090.00');
  });
});

describe('the app lock', () => {
  const launchLocked = () => app.launchWith(SALARY_AND_RENT, { lockEnabled: true });

  test.each(['authentication_failed', 'lockout', 'user_cancel'])(
    'mounts no figures after the error %s',
    async (errorCode) => {
      system.responses.authenticationPrompt = errorCode;
      await launchLocked();
      expect(system.dialogLog).toEqual(['authenticationPrompt']);
      expect(screen.queryByTestId('available-amount', { includeHiddenElements: true })).toBeNull();
    },
  );

  test('opens on a second attempt', async () => {
    system.responses.authenticationPrompt = 'authentication_failed';
    await launchLocked();
    system.responses.authenticationPrompt = 'success';
    await app.tap('lock-unlock');
    expect(app.get('available-amount')).toBeOnTheScreen();
  });

  test('can be switched off once the phone has no passcode', async () => {
    system.hasPasscode = false;
    await launchLocked();
    await app.pressButton('Continue without the lock');
    expect(app.get('available-amount')).toBeOnTheScreen();
  });

  test('does not prompt again after 59 seconds in the background', async () => {
    await launchLocked();
    await app.resumeAfter(59_000);
    expect(system.dialogLog).toEqual(['authenticationPrompt']);
  });

  test('hides an open sheet until it is unlocked', async () => {
    await launchLocked();
    await app.tap('month-title');
    const respond = delayResponse('authenticationPrompt');
    await app.resumeAfter(120_000);
    expect(app.queryAll('picker-year')).toHaveLength(0);
    await app.emitEvent(() => respond('success'));
    expect(app.get('picker-year')).toBeOnTheScreen();
  });
});

describe('the background task', () => {
  beforeEach(async () => {
    await launchOnDataScreen({ proOwned: true });
    await app.tap('data-automatic');
    await app.submitNewPassphrase(PASSPHRASE);
    await app.killProcess();
    jest.setSystemTime(new Date('2027-01-08T03:00'));
  });

  test('creates a backup that opens with the stored passphrase', async () => {
    expect(await app.runBackgroundTasks()).toEqual([BackgroundTaskResult.Success]);
    jest.setSystemTime(new Date('2027-01-08T09:00'));
    await app.launch();
    await app.tapEach('tab-more', 'more-data');
    await app.tap('backup-row', /8 Jan 2027, 0?3:00/);
    await app.typeText('passphrase', PASSPHRASE);
    await app.tap('sheet-submit');
    expect(app.get('import-confirm')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('copies its backup to the picked folder', async () => {
      system.responses.folderPicker = 'content://documents/tree/primary:Backups';
      await app.launch();
      await app.tapEach('tab-more', 'more-data', 'destination-folder');
      await app.killProcess();
      jest.setSystemTime(new Date('2027-01-09T03:00'));
      await app.runBackgroundTasks();
      expect(listFiles(system.responses.folderPicker)).toHaveLength(2);
    });
  }

  test('fails on a full disk and keeps the previous backup', async () => {
    const expectedUris = listFiles('documents/backups');
    disk.isFull = true;
    expect(await app.runBackgroundTasks()).toEqual([BackgroundTaskResult.Failed]);
    expect(listFiles('documents/backups')).toEqual(expectedUris);
  });
});

describe('Pro', () => {
  const createBilling = (methods) => ({ getProStatus: async () => 'notOwned', ...methods });

  async function startPurchase(purchasePro) {
    await app.launchWith(SALARY_AND_RENT, { billing: createBilling({ purchasePro }) });
    await app.tapEach('tab-analytics', 'pro-buy');
  }

  test('cannot be bought in the production entry, which has no store', async () => {
    await app.launchWith(SALARY_AND_RENT);
    await app.tap('tab-analytics');
    expect(app.get('unlock-offer')).toHaveTextContent(/not connected to a store/);
    expect(app.queryAll('pro-buy')).toHaveLength(0);
  });

  test('stays locked after a cancelled purchase', async () => {
    await startPurchase(async () => 'notOwned');
    expect(app.get('notice')).toHaveTextContent('The purchase was not completed.');
    expect(app.get('pro-buy')).toBeEnabled();
  });

  test('is unlocked by a pending purchase that completes after the timeout', async () => {
    await startPurchase(() => new Promise((resolve) => setTimeout(resolve, 40_000, 'owned')));
    await app.advanceTime(30_000, 10_000);
    expect(app.get('notice')).toHaveTextContent(/The store has not answered/);
    await app.advanceTime(10_000, 5000);
    expect(app.get('average-expenses')).toHaveTextContent('€1,000.00');
  });

  test('is unlocked by the next launch if a pending purchase completes after a kill', async () => {
    await startPurchase(() => new Promise(() => undefined));
    await app.killProcess();
    await app.launch({ billing: createBilling({ getProStatus: async () => 'owned' }) });
    await app.tap('tab-analytics');
    expect(app.get('average-expenses')).toHaveTextContent('€1,000.00');
  });

  test('is locked on resume after a refund', async () => {
    const billing = createBilling({ getProStatus: jest.fn(async () => 'owned') });
    await app.launchWith(SALARY_AND_RENT, { billing });
    await app.tap('tab-analytics');
    billing.getProStatus.mockResolvedValue('notOwned');
    await app.resumeAfter(3_600_000);
    expect(app.get('notice')).toHaveTextContent(/Pro is no longer unlocked/);
    expect(app.get('unlock-offer')).toBeOnTheScreen();
  });
});
