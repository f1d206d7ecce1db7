import { cost, couple, household } from '../../../test/builders';
import { fileOf } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { openBackup } from '../../services/backup/backupFile';
import { importHousehold, revertImport } from '../thunks/importing';
import { saveItem } from '../thunks/items';

const mine = household([cost('Gym', 30)]);

test('an import can be undone and redone after a relaunch, and neither loses a change', async () => {
  let app = await runAppWith(mine);
  await app.dispatch(importHousehold(couple()));
  app.dispatch(saveItem(cost('Phone', 20)));
  const extended = app.household();

  app = await app.relaunch();
  await app.dispatch(revertImport());
  expect(app.household()).toEqual(mine);
  await app.dispatch(revertImport());
  expect((await app.relaunch()).household()).toEqual(extended);
});

test.each(['shelf', 'slot', 'generation'])(
  'an import whose %s cannot be written changes nothing',
  async (part) => {
    const app = await runAppWith(mine);
    app.services.storage.before = async (operation, key) => {
      if (operation === 'write' && key.includes(part)) throw new Error('disk full');
    };
    await expect(app.dispatch(importHousehold(couple()))).rejects.toThrow();
    expect(app.household()).toEqual(mine);
    expect(app.state().device.lastImport).toBeUndefined();
    expect((await app.relaunch()).household()).toEqual(mine);
  },
);

test('a file never grants Pro, and changes no other device setting', async () => {
  const app = await runAppWith(mine, { lockEnabled: true });
  const device = { proOwned: true, lockEnabled: false, autoBackup: true, backupTarget: 'cloud' };
  const payload = { ...couple(), device, settings: { ...device, language: 'de' } };
  const file = fileOf(
    JSON.stringify({ format: 'fixedcosts-backup', version: 1, encrypted: false, device, payload }),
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
  expect(app.state().settings).toEqual({ ...mine.settings, language: 'de' });
});
