import { couple, THIS_MONTH } from '../../../test/builders';
import { fakeServices } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { selectCouple } from '../selectors/split';
import { alignBackupSchedule, catchUpOnBackups, startAutoBackups } from '../thunks/backups';
import { askStore } from '../thunks/pro';

const storeThat = (answer) => ({ getProStatus: answer, purchasePro: answer, restore: answer });
const appWith = (billing, proOwned) =>
  runAppWith(couple(), { proOwned }, fakeServices({ billing }));

test.each([
  ['unreachable', storeThat(() => Promise.reject(new Error('offline')))],
  ['absent', undefined],
])('a store that is %s neither gives Pro nor takes it away', async (_, billing) => {
  for (const proOwned of [true, false]) {
    const app = await appWith(billing, proOwned);
    for (const question of ['getProStatus', 'purchasePro', 'restore'])
      expect(await app.dispatch(askStore(question))).toBe('unavailable');
    expect(app.state().device.proOwned).toBe(proOwned);
  }
});

test('a refund hides the split and stops automatic backups, and changes no data and no total', async () => {
  const app = await appWith(
    storeThat(async () => 'notOwned'),
    true,
  );
  await app.dispatch(startAutoBackups('a long passphrase'));
  const totals = app.month(THIS_MONTH);

  expect(await app.dispatch(askStore('getProStatus'))).toBe('refunded');
  await app.dispatch(alignBackupSchedule());
  expect(selectCouple(app.state())).toBeUndefined();
  expect([app.state().device.autoBackup, await app.services.passphrase.get()]).toEqual([
    false,
    null,
  ]);
  expect(app.household()).toEqual(couple());
  expect(app.month(THIS_MONTH)).toBe(totals);
});

test('a slow "not owned" does not undo a purchase made in the meantime', async () => {
  let answerCheck;
  const app = await appWith(
    {
      getProStatus: () => new Promise((resolve) => (answerCheck = resolve)),
      purchasePro: async () => 'owned',
    },
    false,
  );
  const check = app.dispatch(askStore('getProStatus'));
  await app.dispatch(askStore('purchasePro'));
  answerCheck('notOwned');
  await check;
  expect(app.state().device.proOwned).toBe(true);
});

test('a failed automatic backup shows until one succeeds, and only that counts as the last', async () => {
  const app = await runAppWith(couple(), { proOwned: true, autoBackup: true });
  const status = () => [app.state().session.hasAutoBackupFailed, app.state().device.lastBackupAt];
  await app.dispatch(catchUpOnBackups());
  expect(status()).toEqual([true, undefined]);

  await app.services.passphrase.set('a long passphrase');
  expect(await app.dispatch(catchUpOnBackups())).toMatchObject({ kind: 'automatic' });
  expect(status()).toEqual([false, app.services.clock.now().toISOString()]);
  expect(await app.dispatch(catchUpOnBackups())).toBeUndefined();
});
