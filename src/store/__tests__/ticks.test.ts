import { cost, household, income, THIS_MONTH } from '../../../test/builders';
import { fileOf } from '../../../test/fakes/services';
import { runAppWith } from '../../../test/runningApp';
import { changeAmount } from '../../budget/edits/values';
import { findPayment } from '../../budget/payments';
import { sumPayments } from '../../budget/paymentTotals';
import { encodeBackup, openBackup } from '../../services/backup/backupFile';
import { selectItem } from '../selectors/household';
import { selectPendingPayments, selectUnpaidBills } from '../selectors/upcoming';
import { dayBegan } from '../slices/sessionSlice';
import { saveItem } from '../thunks/items';
import { setPaymentPaid } from '../thunks/payments';

const water = cost('Water', 90, { startDate: '2026-10-05', paidManuallyFrom: '2026-12-01' });
const salary = income('Salary', 3000, { startDate: '2026-10-25' });

const listUnpaidKeys = (app) => selectUnpaidBills(app.state()).map(({ key }) => key);

async function runAppWithTick() {
  const app = await runAppWith(household([salary, water]));
  app.dispatch(setPaymentPaid(findPayment(water, '2027-01'), true));
  return app;
}

test('overdue payments of earlier pay periods are still to pay', async () => {
  const app = await runAppWith(household([salary, water]));
  expect(sumPayments(selectUnpaidBills(app.state()))).toBe(18_000);
});

test('a tick leaves the available amount unchanged', async () => {
  expect((await runAppWithTick()).month(THIS_MONTH).availableCents).toBe(291_000);
});

test('a tick from a stale row keeps the other ticks of its item', async () => {
  const app = await runAppWithTick();
  app.dispatch(setPaymentPaid(findPayment(water, '2026-12'), true));
  expect(listUnpaidKeys(app)).toEqual([]);
});

test('a ticked overdue payment stays listed until the next day', async () => {
  const app = await runAppWithTick();
  expect(selectPendingPayments(app.state())).toHaveLength(2);
  app.dispatch(dayBegan('2027-01-08'));
  expect(selectPendingPayments(app.state())).toHaveLength(1);
});

test('a tick survives a change of price', async () => {
  const app = await runAppWithTick();
  app.dispatch(saveItem(changeAmount(selectItem(app.state(), 'water'), '2027-01', 9500)));
  expect(listUnpaidKeys(app)).toEqual(['2026-12']);
});

test('a tick survives a backup', async () => {
  const { services, household: getHousehold, state } = await runAppWithTick();
  const file = fileOf(await encodeBackup(services.crypto, getHousehold()));
  const restored = await openBackup(services.crypto, file, state().settings);
  expect(listUnpaidKeys(await runAppWith(restored.household))).toEqual(['2026-12']);
});
