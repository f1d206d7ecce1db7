import { cost, household, yearly } from '../../../test/builders';
import { runAppWith } from '../../../test/runningApp';
import { deviceSettingsChanged } from '../slices/deviceSlice';
import { settingsChanged } from '../slices/settingsSlice';
import { saveItem } from '../thunks/items';
import { askToRemind, syncReminders } from '../thunks/reminders';

const insurance = cost('Insurance', 1200, {
  ...yearly,
  startDate: '2027-03-15',
  end: { date: '2027-12-31', isRefunded: false },
  remind: true,
});

async function reminding() {
  const app = await runAppWith(household([insurance]));
  const { notifier } = app.services;
  async function after(...actions) {
    actions.forEach((action) => app.dispatch(action));
    await app.dispatch(syncReminders());
    return (await notifier.pending()).map(({ title, body }) => `${title}: ${body}`);
  }
  return { app, notifier, after };
}

test('reminders follow the language, and name no item while the lock is on', async () => {
  const { after } = await reminding();
  expect(await after()).toEqual(['Insurance: Due in 3 days']);
  expect(
    await after(
      settingsChanged({ language: 'de' }),
      saveItem({ ...insurance, remindDaysBefore: 20 }),
    ),
  ).toEqual(['Insurance: Ist am 15. März 2027 fällig']);
  expect(await after(deviceSettingsChanged({ lockEnabled: true }))).toEqual([
    'Eine Zahlung steht an: Ist am 15. März 2027 fällig',
  ]);
});

test("the system's list is made equal to the plan, touching only what differs", async () => {
  const { notifier, after } = await reminding();
  await after();
  await notifier.schedule({ id: 'left over', at: '', title: 'Old', body: '' });
  jest.spyOn(notifier, 'schedule');
  expect(await after()).toHaveLength(1);
  expect(notifier.schedule).not.toHaveBeenCalled();
  expect(await after(saveItem({ ...insurance, remind: false }))).toEqual([]);
});

test.each([
  ['askable', true],
  ['denied', false],
])('with the permission %s, the user is asked: %s', async (initial, isAsked) => {
  const { app, notifier } = await reminding();
  let permission = initial;
  Object.assign(notifier, {
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
  });
  expect(await app.dispatch(askToRemind())).toBe(isAsked);
  expect(await notifier.pending()).toHaveLength(isAsked ? 1 : 0);
});
