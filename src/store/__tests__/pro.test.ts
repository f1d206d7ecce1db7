import { couple, THIS_MONTH } from '../../../test/builders';
import { fakeServices } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { selectCouple } from '../selectors/split';
import { setDailyBackupPassphrase, syncBackupSchedule } from '../thunks/dailyBackups';
import { callBilling } from '../thunks/pro';

const createBilling = (respond) => ({
  getProStatus: respond,
  purchasePro: respond,
  restore: respond,
});
const launchWithBilling = (billing, proOwned) =>
  runAppWith(couple(), { proOwned }, fakeServices({ billing }));

test.each([
  ['unreachable', createBilling(() => Promise.reject(new Error('offline')))],
  ['absent', undefined],
])('a store that is %s neither gives Pro nor takes it away', async (_, billing) => {
  for (const proOwned of [true, false]) {
    const app = await launchWithBilling(billing, proOwned);
    for (const method of ['getProStatus', 'purchasePro', 'restore'])
      expect(await app.dispatch(callBilling(method))).toBe('unavailable');
    expect(app.state().device.proOwned).toBe(proOwned);
  }
});

test('a refund hides the split and stops automatic backups, and changes no data and no total', async () => {
  const app = await launchWithBilling(
    createBilling(async () => 'notOwned'),
    true,
  );
  await app.dispatch(setDailyBackupPassphrase('a long passphrase'));
  const expected = app.household();
  const totals = app.month(THIS_MONTH);

  expect(await app.dispatch(callBilling('getProStatus'))).toBe('refunded');
  await app.dispatch(syncBackupSchedule());
  expect(selectCouple(app.state())).toBeUndefined();
  expect([app.state().device.autoBackup, await app.services.passphrase.get()]).toEqual([
    false,
    null,
  ]);
  expect(app.household()).toEqual(expected);
  expect(app.month(THIS_MONTH)).toBe(totals);
});

test('a slow "not owned" does not undo a purchase made in the meantime', async () => {
  let resolveStatus;
  const app = await launchWithBilling(
    {
      getProStatus: () => new Promise((resolve) => (resolveStatus = resolve)),
      purchasePro: async () => 'owned',
    },
    false,
  );
  const check = app.dispatch(callBilling('getProStatus'));
  await app.dispatch(callBilling('purchasePro'));
  resolveStatus('notOwned');
  await check;
  expect(app.state().device.proOwned).toBe(true);
});

describe('a store that does not answer', () => {
  afterEach(() => jest.useRealTimers());

  async function waitForTimeout() {
    let resolvePurchase;
    const billing = createBilling(() => new Promise((resolve) => (resolvePurchase = resolve)));
    const app = await launchWithBilling(billing, false);
    jest.useFakeTimers();
    const request = app.dispatch(callBilling('purchasePro'));
    await jest.advanceTimersByTimeAsync(30_000);
    return { app, result: await request, resolvePurchase };
  }

  test('times out after 30 seconds', async () => {
    expect((await waitForTimeout()).result).toBe('timeout');
  });

  test('still unlocks Pro if the purchase completes later', async () => {
    const { app, resolvePurchase } = await waitForTimeout();
    resolvePurchase('owned');
    await jest.advanceTimersByTimeAsync(0);
    expect(app.state().device.proOwned).toBe(true);
  });
});
