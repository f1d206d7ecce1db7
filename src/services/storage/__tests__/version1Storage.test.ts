import { readFileSync } from 'node:fs';

import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { fakeServices } from '../../../../test/fakes/services';
import {
  joinItemNames,
  listRollbackContents,
  restoreRollbackSnapshot,
} from '../../../../test/rollbacks';
import { runApp } from '../../../../test/runningApp';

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
  expect(await listRollbackContents(app.services)).toEqual(['Rent', 'Imported']);
});

test('version 1 device settings are kept', async () => {
  const app = await launchOnFixture('v1-rollback/undone-import');
  expect(app.state().device).toMatchObject({
    onboarded: true,
    lockEnabled: true,
    backupTarget: 'cloud',
  });
});
