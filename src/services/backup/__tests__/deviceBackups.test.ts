import { couple } from '../../../../test/builders';
import { runAppWith } from '../../../../test/runningApp';
import { DEFAULT_SETTINGS } from '../../../constants/defaults';
import { openBackup } from '../backupFile';
import { backUpInBackground, listBackups } from '../deviceBackups';

async function phone(device = { proOwned: true, autoBackup: true }) {
  const { services } = await runAppWith(couple(), device);
  await services.passphrase.set('a long passphrase');
  return services;
}

function addOldBackups({ backupFolder }) {
  for (let day = 10; day < 24; day += 1)
    backupFolder.contents.set(`monthroom-automatic-2026-12-${day}T08-00-00-000Z.json`, []);
  backupFolder.contents.set('monthroom-manual-2020-01-01T08-00-00-000Z.json', []);
}

test('the background task backs up once a day with no screen mounted, and writes nothing else', async () => {
  const services = await phone();
  const { writes } = services.storage;
  await Promise.all([backUpInBackground(services), backUpInBackground(services)]);
  services.clock.time = '2027-01-08T00:05';
  await backUpInBackground(services);

  const backups = await listBackups(services);
  expect(backups.map(({ kind }) => kind)).toEqual(['automatic', 'automatic']);
  const { unlock } = await openBackup(
    services.crypto,
    await services.backupFolder.open(backups[0].name),
    DEFAULT_SETTINGS,
  );
  expect(await unlock('a long passphrase')).toEqual(couple());
  expect(services.storage.writes).toBe(writes);
});

test('it does nothing while automatic backups are off, or the data does not open', async () => {
  const [switchedOff, wiped] = [await phone({ proOwned: true }), await phone()];
  wiped.storage.rows.clear();
  for (const services of [switchedOff, wiped]) {
    await backUpInBackground(services);
    expect(await listBackups(services)).toEqual([]);
  }
});

test('it keeps the newest 14 automatic backups, and every manual one', async () => {
  const services = await phone();
  addOldBackups(services);
  await backUpInBackground(services);
  const days = (await listBackups(services)).map(({ madeAt }) => madeAt.slice(0, 10));
  expect(days).toHaveLength(15);
  expect(days.slice(-2)).toEqual(['2026-12-11', '2020-01-01']);
});

test('it prunes nothing when the new backup fails', async () => {
  const services = await phone();
  addOldBackups(services);
  services.backupFolder.write = () => Promise.reject(new Error('disk full'));
  await expect(backUpInBackground(services)).rejects.toThrow('disk full');
  expect(await listBackups(services)).toHaveLength(15);
});
