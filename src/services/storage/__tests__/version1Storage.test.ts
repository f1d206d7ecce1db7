import { readFileSync } from 'node:fs';

import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { fakeServices } from '../../../../test/fakes/services';
import {
  joinItemNames,
  listRollbackContents,
  restoreRollbackSnapshot,
} from '../../../../test/rollbacks';
import { runApp } from '../../../../test/runningApp';
import { settingsChanged } from '../../../store/slices/settingsSlice';

/** The fixtures are storage rows that release 1.0.0 wrote. */
function launchOnFixture(name) {
  const rows = Object.entries(JSON.parse(readFileSync(`test/fixtures/${name}.json`, 'utf8')));
  const storage = memoryStorage(new Map(rows.map(([key, text]) => [key, Buffer.from(text)])));
  return runApp(fakeServices({ storage }));
}

test.each([
  ['v1/stored', ['Before the import']],
  ['v1-rollback/undone-import', ['Imported']],
  ['v1-rollback/first-launch-import', []],
])('the rollback snapshots of %s are %j', async (name, expected) => {
  const { services } = await launchOnFixture(name);
  expect(await listRollbackContents(services)).toEqual(expected);
});

test('a version 1 rollback snapshot can be restored', async () => {
  const app = await launchOnFixture('v1-rollback/undone-import');
  await restoreRollbackSnapshot(app, 0);
  expect(joinItemNames((await app.relaunch()).state())).toBe('Imported');
  expect(await listRollbackContents(app.services)).toEqual(['Rent']);
});

test('version 1 device settings are kept', async () => {
  const app = await launchOnFixture('v1-rollback/undone-import');
  expect(app.state().device).toMatchObject({
    onboarded: true,
    lockEnabled: true,
    backupTarget: 'cloud',
  });
});

describe('the first save after the update', () => {
  const readVersions = ({ storage }) =>
    [0, 1].map((slot) => JSON.parse(storage.rows.get(`monthroom/slot-${slot}/0`) ?? '{}').version);

  test('keeps the version 1 generation beside the version 2 one', async () => {
    const app = await launchOnFixture('v1/stored');
    app.dispatch(settingsChanged({ reminderHour: 5 }));
    await app.saver.flush();
    expect(readVersions(app.services)).toEqual([1, 2]);
  });

  test('leaves the version 1 generation current while version 2 does not read back', async () => {
    const app = await launchOnFixture('v1/stored');
    const expected = app.household();
    const { storage } = app.services;
    storage.after = async (operation, key) => {
      if (operation === 'write' && key.endsWith('/0')) storage.rows.get(key).fill('?', 300, 301);
    };
    for (const reminderHour of [3, 4, 5]) {
      app.dispatch(settingsChanged({ reminderHour }));
      expect(await app.saver.flush()).toBe(false);
    }
    expect((await app.relaunch()).household()).toEqual(expected);
  });
});
