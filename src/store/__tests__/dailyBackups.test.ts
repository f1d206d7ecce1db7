import { cost, couple, household } from '../../../test/builders';
import { createFastCrypto, fakeServices } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { DEFAULT_SETTINGS } from '../../constants/defaults';
import { runBackgroundBackup } from '../../services/backup/automaticBackups';
import { openBackup } from '../../services/backup/backupFile';
import { listBackups } from '../../services/backup/deviceBackups';
import { selectDailyBackupError } from '../selectors/backups';
import { runDailyBackup, setDailyBackupPassphrase } from '../thunks/dailyBackups';
import { saveItem } from '../thunks/items';

const PASSPHRASE = 'a long passphrase';
const TO_FOLDER = { backupTarget: 'folder', backupFolder: { uri: 'documents', name: 'Documents' } };
const rejectCall = () => Promise.reject(new Error('I/O error'));
const getBackupName = (kind, day) => `monthroom-${kind}-${day}T08-00-00-000Z.json`;

async function startApp(device = {}, data = couple()) {
  const services = fakeServices({ crypto: createFastCrypto() });
  await services.passphrase.set(PASSPHRASE);
  return runAppWith(data, { proOwned: true, autoBackup: true, ...device }, services);
}

/** Adds automatic backups for the 10th to the 23rd of `month`. */
function addFourteenBackups(folder, month) {
  for (let day = 10; day < 24; day += 1) {
    folder.contents.set(getBackupName('automatic', `${month}-${day}`), []);
  }
}

const listBackupDays = async (services) =>
  (await listBackups(services)).map(({ createdAt }) => createdAt.slice(0, 10));

async function decryptNewestBackup(services, passphrase) {
  const [{ name }] = await listBackups(services);
  const file = await services.backupFolder.open(name);
  return (await openBackup(services.crypto, file, DEFAULT_SETTINGS)).unlock(passphrase);
}

describe('the background task', () => {
  test('creates one backup a day', async () => {
    const { services } = await startApp();
    await Promise.all([runBackgroundBackup(services), runBackgroundBackup(services)]);
    services.clock.time = '2027-01-08T00:05';
    await runBackgroundBackup(services);
    expect(await listBackups(services)).toHaveLength(2);
    expect(await decryptNewestBackup(services, PASSPHRASE)).toEqual(couple());
  });

  test('does not write to storage', async () => {
    const { services } = await startApp(TO_FOLDER);
    const { writes } = services.storage;
    await runBackgroundBackup(services);
    expect(services.storage.writes).toBe(writes);
  });

  test.each([
    ['daily backups are off', () => startApp({ autoBackup: false })],
    ['the household is empty', () => startApp({}, household())],
  ])('does nothing if %s', async (_, start) => {
    const { services } = await start();
    await runBackgroundBackup(services);
    expect(await listBackups(services)).toEqual([]);
  });

  test('does nothing if the data does not open', async () => {
    const { services } = await startApp();
    services.storage.rows.clear();
    await runBackgroundBackup(services);
    expect(await listBackups(services)).toEqual([]);
  });

  test('copies the backup to the destination folder', async () => {
    const { services } = await startApp(TO_FOLDER);
    await runBackgroundBackup(services);
    expect(await services.folders.open().list()).toEqual([(await listBackups(services))[0].name]);
  });
});

describe('pruning', () => {
  test('keeps the newest 14 automatic backups and every manual one', async () => {
    const { services } = await startApp();
    addFourteenBackups(services.backupFolder, '2026-12');
    services.backupFolder.contents.set(getBackupName('manual', '2020-01-01'), []);
    await runBackgroundBackup(services);
    expect((await listBackupDays(services)).slice(13)).toEqual(['2026-12-11', '2020-01-01']);
  });

  test('deletes nothing if the new backup fails', async () => {
    const { services } = await startApp();
    addFourteenBackups(services.backupFolder, '2026-12');
    services.backupFolder.write = rejectCall;
    await expect(runBackgroundBackup(services)).rejects.toMatchObject({ code: 'writeFailed' });
    expect(await listBackups(services)).toHaveLength(14);
  });

  test('does not count future-dated backups', async () => {
    const { services } = await startApp();
    addFourteenBackups(services.backupFolder, '2028-03');
    services.backupFolder.contents.set(getBackupName('automatic', '2027-01-05'), []);
    await runBackgroundBackup(services);
    expect((await listBackupDays(services)).slice(1, 3)).toEqual(['2027-01-05', '2028-03-23']);
  });

  test('removes from the folder only the backups that expire on this device', async () => {
    const { services } = await startApp(TO_FOLDER);
    const folder = services.folders.open();
    addFourteenBackups(services.backupFolder, '2026-12');
    const [otherName, expiredName] = ['2025-05-01', '2026-12-10'].map((day) =>
      getBackupName('automatic', day),
    );
    folder.contents.set(otherName, []).set(expiredName, []);
    await runBackgroundBackup(services);
    expect(await folder.list()).toEqual([otherName, expect.stringContaining('2027-01')]);
  });
});

describe('a key derivation that hangs', () => {
  async function startHangingBackup() {
    const app = await startApp();
    let backup;
    await new Promise((onDeriving) => {
      app.services.crypto.subtle.deriveBits = () => new Promise(() => onDeriving());
      backup = app.dispatch(runDailyBackup());
    });
    return { app, backup };
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('does not delay a save', async () => {
    const { app } = await startHangingBackup();
    app.dispatch(saveItem(cost('Gym', 30)));
    expect(await app.saver.flush()).toBe(true);
  });

  test('times out after 60 seconds', async () => {
    const { app, backup } = await startHangingBackup();
    await Promise.all([backup, jest.advanceTimersByTimeAsync(60_000)]);
    expect(selectDailyBackupError(app.state())).toBe('timeout');
  });
});

test('a missing passphrase is reported until a backup succeeds', async () => {
  const app = await startApp();
  await app.services.passphrase.clear();
  await app.dispatch(runDailyBackup());
  expect(selectDailyBackupError(app.state())).toBe('passphraseUnavailable');

  await app.dispatch(setDailyBackupPassphrase(PASSPHRASE));
  expect(selectDailyBackupError(app.state())).toBeUndefined();
});

test('a revoked folder is reported, and the backup stays on the device', async () => {
  const app = await startApp(TO_FOLDER);
  app.services.folders.open().list = rejectCall;
  await app.dispatch(runDailyBackup());
  expect(selectDailyBackupError(app.state())).toBe('folderUnavailable');
  expect(await listBackups(app.services)).toHaveLength(1);
});

test('a folder that does not list names gets each daily backup once', async () => {
  let app = await startApp(TO_FOLDER);
  const folder = Object.assign(app.services.folders.open(), {
    list: async () => [],
    write: jest.fn(),
  });
  await app.dispatch(runDailyBackup());
  app = await app.relaunch();
  app.services.clock.time = '2027-01-07T23:00';
  await app.dispatch(runDailyBackup());
  await runBackgroundBackup(app.services);
  expect(folder.write).toHaveBeenCalledTimes(1);
});

test('the newest backup opens with a passphrase that was changed on the same day', async () => {
  const app = await startApp();
  await app.dispatch(runDailyBackup());
  app.services.clock.time = '2027-01-07T18:05';
  await app.dispatch(setDailyBackupPassphrase('a new passphrase'));
  expect(await decryptNewestBackup(app.services, 'a new passphrase')).toEqual(app.household());
});

test('the passphrase stays unchanged if its first backup fails', async () => {
  const app = await startApp();
  app.services.backupFolder.write = rejectCall;
  await expect(app.dispatch(setDailyBackupPassphrase('a new passphrase'))).rejects.toThrow();
  expect(await app.services.passphrase.get()).toBe(PASSPHRASE);
});
