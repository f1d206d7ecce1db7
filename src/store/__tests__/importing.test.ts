import { cost, couple, household } from '../../../test/builders';
import { failOn } from '../../../test/fakes/memoryStorage';
import { fileOf } from '../../../test/fakes/services';
import { listRollbackContents, restoreRollbackSnapshot } from '../../../test/rollbacks';
import { runAppWith } from '../../../test/runningApp';
import { openBackup } from '../../services/backup/backupFile';
import { createRollbackRepository } from '../../services/storage/rollbackRepository';
import { importHousehold } from '../thunks/importing';
import { saveItem } from '../thunks/items';

const mine = household([cost('Gym', 30)]);

async function importFiles(app, ...itemNames) {
  for (const name of itemNames) await app.dispatch(importHousehold(household([cost(name, 1)])));
}

test('the own household can be restored after two wrong imports and a relaunch', async () => {
  let app = await runAppWith(mine);
  await importFiles(app, 'A', 'B');
  app = await app.relaunch();
  await restoreRollbackSnapshot(app, 1);
  expect((await app.relaunch()).household()).toEqual(mine);
});

test('going back keeps the household that it replaces, with its pending changes', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A');
  app.dispatch(saveItem(cost('Phone', 20)));
  await restoreRollbackSnapshot(app, 0);
  expect(await listRollbackContents(app.services)).toEqual(['A,Phone']);
});

test('going back and forth stores no household twice', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A', 'B');
  for (let count = 0; count < 4; count += 1) await restoreRollbackSnapshot(app, 0);
  await importFiles(app, 'C');
  expect(await listRollbackContents(app.services)).toEqual(['B', 'A', 'Gym']);
});

test('the last five households are kept', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A', 'B', 'C', 'D', 'E', 'F', 'G');
  expect(await listRollbackContents(app.services)).toEqual(['F', 'E', 'D', 'C', 'B']);
});

test('going back in a full list evicts no other household', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A', 'B', 'C', 'D', 'E');
  await restoreRollbackSnapshot(app, 1);
  expect(await listRollbackContents(app.services)).toEqual(['E', 'D', 'B', 'A', 'Gym']);
});

test('the order of the list does not depend on the clock', async () => {
  const app = await runAppWith(mine);
  app.services.clock.time = '2028-06-01T12:00';
  await importFiles(app, 'A');
  app.services.clock.time = '2027-01-08T12:00';
  await importFiles(app, 'B');
  expect(await listRollbackContents(app.services)).toEqual(['A', 'Gym']);
});

test('an empty household takes no slot', async () => {
  const app = await runAppWith(household());
  await importFiles(app, 'A');
  expect(await listRollbackContents(app.services)).toEqual([]);
});

test('importing the same file again takes no slot', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A', 'A');
  expect(await listRollbackContents(app.services)).toEqual(['Gym']);
});

test('a deleted snapshot leaves no row', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A');
  const rollbacks = createRollbackRepository(app.services);
  await rollbacks.remove((await rollbacks.list())[0].slot);
  expect([...app.services.storage.rows.keys()].join()).not.toContain('shelf');
});

test('a corrupt snapshot is reported as damaged', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A');
  app.services.storage.rows.get('monthroom/shelf-a/0').fill('?', 300, 301);
  await expect(restoreRollbackSnapshot(app, 0)).rejects.toMatchObject({ code: 'snapshotDamaged' });
});

test('an import writes one generation', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A');
  await app.saver.flush();
  expect(await app.services.storage.getItem('monthroom/generation')).toBe('2');
});

test.each(['shelf-a/0', 'shelf-a/summary', 'slot-2/0', 'generation'])(
  'an import that fails to write %s changes neither the store nor storage',
  async (keyPart) => {
    const app = await runAppWith(mine);
    const { storage } = app.services;
    const expectedRows = new Map(storage.rows);
    storage.before = failOn('write', keyPart);
    await expect(importFiles(app, 'A')).rejects.toMatchObject({ code: 'writeFailed' });
    expect(app.household()).toEqual(mine);
    expect(storage.rows).toEqual(expectedRows);
  },
);

test('a failed import evicts no snapshot from a full list', async () => {
  const app = await runAppWith(mine);
  await importFiles(app, 'A', 'B', 'C', 'D', 'E');
  app.services.storage.before = failOn('write', 'generation');
  await expect(importFiles(app, 'F')).rejects.toThrow();
  expect(await listRollbackContents(app.services)).toEqual(['D', 'C', 'B', 'A', 'Gym']);
});

test('saves still succeed after an import has failed on a nearly full disk', async () => {
  const app = await runAppWith(mine);
  const { storage } = app.services;
  storage.capacity = storage.bytes() * 2.6;
  await expect(app.dispatch(importHousehold(couple()))).rejects.toThrow();
  app.dispatch(saveItem(cost('Phone', 20)));
  expect(await app.saver.flush()).toBe(true);
});

test('a failed save frees the chunks of an import that was interrupted', async () => {
  const app = await runAppWith(mine);
  const { storage } = app.services;
  storage.capacity = storage.bytes() * 2.6;
  storage.rows.set('monthroom/shelf-a/0', Buffer.alloc(storage.bytes(), 'x'));
  app.dispatch(saveItem(cost('Phone', 20)));
  expect((await app.relaunch()).state().recurringItems).toHaveLength(2);
});

test('a file never grants Pro, and changes no other device setting', async () => {
  const app = await runAppWith(mine, { lockEnabled: true });
  const device = { proOwned: true, lockEnabled: false, autoBackup: true, backupTarget: 'cloud' };
  const payload = { ...couple(), device, settings: { ...device, language: 'de' } };
  const file = fileOf(
    JSON.stringify({ format: 'fixedcosts-backup', version: 2, encrypted: false, device, payload }),
  );
  await app.dispatch(
    importHousehold((await openBackup(app.services.crypto, file, mine.settings)).household),
  );

  expect(app.state().device).toMatchObject({
    proOwned: false,
    lockEnabled: true,
    autoBackup: false,
    backupTarget: 'device',
  });
  expect(app.state().settings).toEqual({ ...household().settings, language: 'de' });
});
