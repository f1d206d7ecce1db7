import { cost, endOn, household, yearly } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { overridePayment } from '../../budget/edits/overrides';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { saveItem } from '../thunks/items';
import { askToRemind, syncReminders } from '../thunks/reminders';

/** Its one reminder is on 12 March at 09:00. */
const insurance = cost('Insurance', 1200, {
  ...yearly,
  startDate: '2027-03-15',
  ...endOn('2027-12-31'),
  remind: true,
});

const toTimestamp = (localTime) => new Date(localTime).toISOString();

/** Dispatches `actions`, syncs the reminders and returns the pending ones. */
async function syncAfter(app, ...actions) {
  actions.forEach((action) => app.dispatch(action));
  await app.dispatch(syncReminders());
  return app.services.notifier.listPending();
}

async function launchSynced(items = [insurance]) {
  const app = await runAppWith(household(items));
  await syncAfter(app);
  return app;
}

function relaunchAt(app, localTime) {
  app.services.clock.time = localTime;
  return app.relaunch();
}

async function deliverPending({ services: { notifier } }) {
  for (const { id } of await notifier.listPending()) await notifier.cancel(id);
}

test('a reminder names its item and targets its payment, at the chosen hour', async () => {
  expect(await syncAfter(await launchSynced())).toMatchObject([
    {
      at: toTimestamp('2027-03-12T09:00'),
      title: 'Insurance',
      body: 'Due in 3 days',
      target: { itemId: 'insurance', paymentKey: '2027-03' },
    },
  ]);
});

test('reminders follow the language', async () => {
  const pending = await syncAfter(await launchSynced(), settingsChanged({ language: 'de' }));
  expect(pending).toMatchObject([{ body: 'Ist in 3 Tagen fällig' }]);
});

test('reminders name no item while the lock is on', async () => {
  const enableLock = deviceSettingsChanged({ lockEnabled: true });
  const pending = await syncAfter(await launchSynced(), enableLock);
  expect(pending).toMatchObject([{ title: 'A payment is coming up' }]);
});

test('a contract reminder names the last day to cancel', async () => {
  const contract = { termEndDate: '2027-12-31', noticeCount: 1, noticeUnit: 'month' };
  const [first] = await syncAfter(await launchSynced([cost('Gym', 30, { contract })]));
  expect(first.body).toBe('The last day to cancel is 30 November 2027');
});

test('the 60th notification asks the user to open the app', async () => {
  const weekly = cost('Cleaner', 30, { intervalUnit: 'week', remind: true });
  const pending = await syncAfter(await launchSynced([weekly]));
  expect(pending.slice(59)).toMatchObject([{ title: 'Open Monthroom to keep your reminders' }]);
});

test('a second sync in one process schedules nothing again', async () => {
  const app = await launchSynced();
  const schedule = jest.spyOn(app.services.notifier, 'schedule');
  await syncAfter(app);
  expect(schedule).not.toHaveBeenCalled();
});

test('a new process schedules the pending reminders again', async () => {
  const app = await launchSynced();
  const schedule = jest.spyOn(app.services.notifier, 'schedule');
  await syncAfter(await app.relaunch());
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a reminder that is ten minutes overdue stays pending', async () => {
  const app = await relaunchAt(await launchSynced(), '2027-03-12T09:10');
  expect(await syncAfter(app)).toMatchObject([{ at: toTimestamp('2027-03-12T09:00') }]);
});

test('a tick cancels an overdue reminder', async () => {
  const app = await relaunchAt(await launchSynced(), '2027-03-12T09:10');
  const ticked = overridePayment(insurance, '2027-03', { isPaid: true });
  expect(await syncAfter(app, saveItem(ticked))).toEqual([]);
});

test('a reminder whose alarm was lost moves to the next reminder hour', async () => {
  const app = await relaunchAt(await launchSynced(), '2027-03-12T20:00');
  expect(await syncAfter(app)).toMatchObject([{ at: toTimestamp('2027-03-13T09:00') }]);
});

test('a delivered reminder is not repeated after its item is edited', async () => {
  const app = await relaunchAt(await launchSynced(), '2027-03-12T20:00');
  await deliverPending(app);
  await syncAfter(app);
  expect(await syncAfter(app, saveItem({ ...insurance, name: 'Car' }))).toEqual([]);
});

test('a bill due in two days with a three-day reminder is announced once', async () => {
  const app = await launchSynced([
    cost('Bill', 100, { intervalUnit: 'once', startDate: '2027-01-09', remind: true }),
  ]);
  expect(await syncAfter(app)).toMatchObject([{ at: toTimestamp('2027-01-08T09:00') }]);
  await deliverPending(app);
  expect(await syncAfter(await relaunchAt(app, '2027-01-08T10:00'))).toEqual([]);
});

test.each([
  ['askable', true],
  ['denied', false],
])('with the permission %s, the user is asked: %s', async (initial, isAsked) => {
  const app = await runAppWith(household([insurance]));
  const { notifier } = app.services;
  let permission = initial;
  Object.assign(notifier, {
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
  });
  expect(await app.dispatch(askToRemind())).toBe(isAsked);
  expect(await notifier.listPending()).toHaveLength(isAsked ? 1 : 0);
});
