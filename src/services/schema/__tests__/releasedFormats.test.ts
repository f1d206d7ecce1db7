import { readFileSync } from 'node:fs';

import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { fakeServices, fileOf } from '../../../../test/fakes/services';
import { runApp } from '../../../../test/runningApp';
import { DEFAULT_SETTINGS } from '../../../constants/defaults';
import { openBackup } from '../../backup/backupFile';
import { migrate } from '../migrations';

// The fixtures are what each version wrote. They never change: a later version must still open them.
const readFixture = (name) => readFileSync(`test/fixtures/${name}.json`, 'utf8');
const openFile = (name) =>
  openBackup(fakeServices().crypto, fileOf(readFixture(name)), DEFAULT_SETTINGS);

function launchOnStorage(name) {
  const rows = Object.entries(JSON.parse(readFixture(name))).map(([key, value]) => [
    key,
    Buffer.from(value),
  ]);
  return runApp(fakeServices({ storage: memoryStorage(new Map(rows)) }));
}

describe('version 2', () => {
  const expected = migrate(JSON.parse(readFixture('v2/plain')).payload, 2);

  test('a plain file opens whole', async () => {
    expect((await openFile('v2/plain')).household).toEqual(expected);
  });

  test('an encrypted file opens whole', async () => {
    expect(await (await openFile('v2/encrypted')).unlock('fixture passphrase')).toEqual(expected);
  });

  test('stored data opens whole', async () => {
    expect((await launchOnStorage('v2/stored')).household()).toEqual(expected);
  });

  test('stored data gives the same figures', async () => {
    const app = await launchOnStorage('v2/stored');
    expect(
      ['2027-01', '2027-04', '2027-06'].map((month) => app.month(month).availableCents),
    ).toEqual([285_200, 257_000, 391_000]);
  });
});

describe('version 1', () => {
  const { payload } = JSON.parse(readFixture('v1/plain'));
  const expected = migrate(payload, 1);

  test('a plain file opens whole', async () => {
    expect(Object.values(payload).filter((table) => table.length === 0)).toEqual([]);
    expect((await openFile('v1/plain')).household).toEqual(expected);
  });

  test.each(['people', 'categories', 'scenarios', 'settings'])(
    'the migration keeps %s',
    (table) => {
      expect(expected[table]).toMatchObject(payload[table]);
    },
  );

  test('the migration keeps every scenario adjustment', () => {
    expect(expected.scenarioAdjustments).toMatchObject(
      payload.scenarioAdjustments.map(({ ownItem, ...adjustment }) =>
        ownItem
          ? {
              ...adjustment,
              ownItem: { name: ownItem.name, amounts: [{ value: ownItem.amountCents }] },
            }
          : adjustment,
      ),
    );
  });

  test("a scenario's override gets the schedule of its item", () => {
    const override = expected.scenarioAdjustments.find(({ itemId }) => itemId === 'rent');
    expect(override.overrideSchedule).toMatchObject({ intervalUnit: 'month', intervalCount: 1 });
  });

  test('the first month is that of the earliest createdAt', () => {
    expect(expected.settings.firstMonth).toBe('2027-01');
  });

  test('an encrypted file opens whole', async () => {
    expect(await (await openFile('v1/encrypted')).unlock('fixture passphrase')).toEqual(expected);
  });

  test('stored data opens whole, with the same figures', async () => {
    const app = await launchOnStorage('v1/stored');
    expect(app.household()).toEqual(expected);
    expect(app.state().device).toMatchObject({
      lockEnabled: true,
      proOwned: true,
      autoBackup: true,
      backupTarget: 'cloud',
    });
    expect(
      ['2027-01', '2027-04', '2027-06'].map((month) => app.month(month).availableCents),
    ).toEqual([273_000, 272_000, 380_000]);
  });
});

test('data runs through the migrations from its version on, and newer data through none', () => {
  const chain = [(tables) => `${tables} to 2`, (tables) => `${tables} to 3`];
  expect([1, 2, 3].map((version) => migrate('from', version, chain))).toEqual([
    'from to 2 to 3',
    'from to 3',
    'from',
  ]);
  expect(() => migrate('from', 4, chain)).toThrow('newer');
});
