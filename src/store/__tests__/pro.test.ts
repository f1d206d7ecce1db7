import { couple, THIS_MONTH } from '../../../test/builders';
import { fakeServices } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { selectCouple } from '../selectors/split';
import { setDailyBackupPassphrase, syncBackupSchedule } from '../thunks/dailyBackups';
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
  await app.dispatch(setDailyBackupPassphrase('a long passphrase'));
  const totals = app.month(THIS_MONTH);

  expect(await app.dispatch(askStore('getProStatus'))).toBe('refunded');
  await app.dispatch(syncBackupSchedule());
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
